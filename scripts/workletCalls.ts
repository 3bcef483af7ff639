import ts from 'typescript';

/** The Worklets Babel plugin turns the function arguments of these into worklets. */
const WORKLET_APIS =
  /^(useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback|with(Timing|Spring|Decay|Repeat)|scheduleOnUI)$/;
const GESTURE_CALLBACK = /^Gesture\..*\.on[A-Z]\w+$/s;
const UI_THREAD_FUNCTIONS =
  /^(with(Timing|Spring|Decay|Delay|Repeat|Sequence)|interpolate\w*|clamp|cancelAnimation|measure|scrollTo|scheduleOnRN|Number|Boolean|String)$/;

function listDescendants(node: ts.Node): ts.Node[] {
  return node.getChildren().flatMap((child) => [child, ...listDescendants(child)]);
}

function hasWorkletDirective(node: ts.Node): boolean {
  if (!ts.isFunctionDeclaration(node) && !ts.isArrowFunction(node)) return false;
  return /^\{\s*'worklet'/.test(node.body?.getText() ?? '');
}

function isWorklet(node: ts.Node): boolean {
  if (hasWorkletDirective(node)) return true;
  if (!ts.isArrowFunction(node) || !ts.isCallExpression(node.parent)) return false;
  const callee = node.parent.expression.getText();
  return (
    WORKLET_APIS.test(callee) ||
    (GESTURE_CALLBACK.test(callee) && !callee.includes('runOnJS(true)'))
  );
}

function getFunctionName(node: ts.Node): string | undefined {
  return ts.getNameOfDeclaration(node as ts.Declaration)?.getText();
}

/**
 * Lists each call from a worklet to a function that is not one, as `file: function`. Such a call
 * throws on a phone's UI thread, but passes in a browser and in Jest, which have one thread.
 */
export function findInvalidWorkletCalls(sourceByFile: Record<string, string>): string[] {
  const worklets = Object.entries(sourceByFile)
    .map(([file, source]) => ts.createSourceFile(file, source, ts.ScriptTarget.Latest, true))
    .flatMap(listDescendants)
    .filter(isWorklet);
  const workletNames = new Set(worklets.map(getFunctionName));

  return worklets
    .flatMap(listDescendants)
    .filter(ts.isCallExpression)
    .map(({ expression }) => expression)
    .filter(ts.isIdentifier)
    .filter(({ text }) => !workletNames.has(text) && !UI_THREAD_FUNCTIONS.test(text))
    .map((callee) => `${callee.getSourceFile().fileName}: ${callee.text}`);
}

import path from 'node:path';

/** On Android, expo-router's Stack imports this font for its native tabs, with no way to opt out. */
const ROUTER_FONT = 'MaterialSymbols_400Regular';

/** Describes each module that must not be in a phone bundle. `modules` are source map paths. */
export function findBundleViolations(modules: string[], appSource: string): string[] {
  if (!modules.includes('/index.ts')) return ['The source map does not list /index.ts'];

  function isUnusedFont(module: string): boolean {
    const { name, ext } = path.parse(module);
    return ['.ttf', '.otf'].includes(ext) && name !== ROUTER_FONT && !appSource.includes(name);
  }

  return [
    ...modules
      .filter((module) => /^\/(dev|test|server|core\/test)\//.test(module))
      .map((module) => `${module} is development, test or server code`),
    ...modules.filter(isUnusedFont).map((font) => `${font} is a font that src/ never references`),
  ];
}

import path from 'node:path';

/** What is wrong with a phone bundle, given its modules as the source map names them. */
export function faultsIn(modules: string[], appSource: string): string[] {
  if (!modules.includes('/index.ts')) return ['The source map does not list /index.ts'];

  const isUnusedFont = (module: string): boolean =>
    /\.(ttf|otf)$/.test(module) && !appSource.includes(path.parse(module).name);

  return [
    ...modules
      .filter((module) => /^\/(dev|test|server|core\/test)\//.test(module))
      .map((module) => `${module} does not belong on a phone`),
    ...modules.filter(isUnusedFont).map((font) => `${font} is a font that the app never names`),
  ];
}

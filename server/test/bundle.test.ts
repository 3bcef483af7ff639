import { readFileSync, readdirSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { join, relative, resolve } from 'node:path';
import ts from 'typescript';
import { expect, inject, test } from 'vitest';

const buildDirectory = inject('serverBuild');
const repositoryRoot = resolve(import.meta.dirname, '../..');

function readBuiltFiles(extension) {
  return readdirSync(buildDirectory)
    .filter((name) => name.endsWith(extension))
    .map((name) => readFileSync(join(buildDirectory, name), 'utf8'));
}

function listDependencies(workspace) {
  const manifest = readFileSync(join(repositoryRoot, workspace, 'package.json'), 'utf8');
  return Object.keys(JSON.parse(manifest).dependencies);
}

test('the built server imports only Node built-ins and its production dependencies', () => {
  const importedPackages = readBuiltFiles('.js')
    .flatMap((code) => ts.preProcessFile(code, true, true).importedFiles)
    .map(({ fileName }) => fileName)
    .filter((specifier) => !specifier.startsWith('./') && !isBuiltin(specifier))
    .map((specifier) => /^(@[^/]+\/)?[^/]+/.exec(specifier)[0]);
  // Core is TypeScript source, which Node cannot load, so it must be bundled.
  const allowedPackages = listDependencies('server').filter((name) => name !== '@hourwell/core');

  expect(importedPackages).toContain('sequelize');
  expect(importedPackages.filter((name) => !allowedPackages.includes(name))).toEqual([]);
});

test('the built server bundles only server/src, core and the dependencies of core', () => {
  const coreDependencies = listDependencies('core');
  const isAllowed = (path) =>
    path.includes('node_modules/')
      ? coreDependencies.some((name) => path.includes(`node_modules/${name}/`))
      : /^(server\/src|core)\//.test(path) && !/\btest\b/.test(path);
  const sourcePaths = readBuiltFiles('.js.map')
    .flatMap((sourceMap) => JSON.parse(sourceMap).sources)
    .map((source) => relative(repositoryRoot, resolve(buildDirectory, source)));

  expect(sourcePaths).toContain('core/commands/run.ts');
  expect(sourcePaths.filter((path) => !isAllowed(path))).toEqual([]);
});

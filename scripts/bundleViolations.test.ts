import { expect, test } from 'vitest';
import { findBundleViolations } from './bundleViolations';

const appSource = "import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';";
const validModules = [
  '/index.ts',
  '/device/database.ts',
  '/node_modules/some-library/dev/warnings.js',
  '/node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
];

test('a bundle of the app, its libraries and its own fonts has no violations', () => {
  expect(findBundleViolations(validModules, appSource)).toEqual([]);
});

test.each([
  '/dev/sample/logins.ts',
  '/test/fake/FakeServer.ts',
  '/core/test/practice.ts',
  '/node_modules/@expo-google-fonts/inter/900Black/Inter_900Black.ttf',
])('%s is a violation', (module) => {
  expect(findBundleViolations([...validModules, module], appSource)).toEqual([
    expect.stringContaining(module),
  ]);
});

test('a source map that names its modules differently cannot pass unnoticed', () => {
  expect(
    findBundleViolations(['/home/app/index.ts', '/home/app/dev/index.ts'], appSource),
  ).toHaveLength(1);
});

test("expo-router's own icon font is exempt", () => {
  const routerFont =
    '/node_modules/@expo-google-fonts/material-symbols/400Regular/MaterialSymbols_400Regular.ttf';
  expect(findBundleViolations([...validModules, routerFont], appSource)).toEqual([]);
});

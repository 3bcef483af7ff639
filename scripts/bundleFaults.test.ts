import { expect, test } from 'vitest';
import { faultsIn } from './bundleFaults';

const appSource = "import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';";
const sound = [
  '/index.ts',
  '/device/database.ts',
  '/node_modules/some-library/dev/warnings.js',
  '/node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
];

test('a bundle of the app, its libraries and its own fonts has no faults', () => {
  expect(faultsIn(sound, appSource)).toEqual([]);
});

test.each([
  '/dev/sample/logins.ts',
  '/test/fake/FakeServer.ts',
  '/core/test/practice.ts',
  '/node_modules/@expo-google-fonts/inter/900Black/Inter_900Black.ttf',
])('%s is a fault', (module) => {
  expect(faultsIn([...sound, module], appSource)).toEqual([expect.stringContaining(module)]);
});

test('a source map that names its modules differently cannot pass unnoticed', () => {
  expect(faultsIn(['/home/app/index.ts', '/home/app/dev/index.ts'], appSource)).toHaveLength(1);
});

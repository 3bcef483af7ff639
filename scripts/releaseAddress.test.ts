import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

const loadBundlerConfig = (NODE_ENV, EXPO_PUBLIC_API_URL) =>
  spawnSync(process.execPath, ['metro.config.js'], {
    env: { ...process.env, NODE_ENV, EXPO_PUBLIC_API_URL },
    encoding: 'utf8',
  });

test.each([undefined, 'http://clinic.example.test', 'clinic.example.test', 'https://'])(
  'a release build refuses the server address %s',
  (address) => {
    const { status, stderr } = loadBundlerConfig('production', address);
    expect(status).toBe(1);
    expect(stderr).toContain('A release build needs EXPO_PUBLIC_API_URL');
  },
);

test.each([
  ['production', 'https://clinic.example.test'],
  ['development', 'http://localhost:3000'],
])('a %s build takes %s', (mode, address) => {
  expect(loadBundlerConfig(mode, address).status).toBe(0);
});

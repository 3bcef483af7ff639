import { readdirSync } from 'node:fs';
import path from 'node:path';

const folder = path.resolve(__dirname, '../../src/app');

/** What Metro's `require.context` makes of the routes' folder. */
export const routeFiles = Object.assign((file) => jest.requireActual(path.join(folder, file)), {
  keys: () =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.tsx?$/.test(file))
      .map((file) => `./${file.replaceAll(path.sep, '/')}`),
});

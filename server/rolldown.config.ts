import { defineConfig } from 'rolldown';
import manifest from './package.json' with { type: 'json' };

// Core is TypeScript source, so it goes into the bundle. Other packages load from node_modules.
const installed = Object.keys(manifest.dependencies).filter((name) => name !== '@hourwell/core');

export default defineConfig({
  input: ['src/main.ts', 'src/admin.ts', 'src/index.ts'],
  platform: 'node',
  tsconfig: 'tsconfig.json',
  external: installed,
  output: { dir: 'dist', sourcemap: true, cleanDir: true },
});

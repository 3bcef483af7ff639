import { spawnSync } from 'node:child_process';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { findBundleViolations } from './bundleViolations';

const OUTPUT_DIRECTORY = '.cache/bundle';

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string; assets: { path: string }[] }>;
}

function readOutputJson<Content>(file: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8')) as Content;
}

function formatTotalSize(files: string[]): string {
  const byteCount = files
    .map((file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size)
    .reduce((total, size) => total + size, 0);
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

// Hermes ships no compiler for Linux on Arm.
const bytecodeFlag =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

const { status } = spawnSync(
  `expo export --source-maps --output-dir ${OUTPUT_DIRECTORY} ${bytecodeFlag}`,
  {
    shell: true,
    stdio: 'inherit',
    env: {
      ...process.env,
      // These bundles are only inspected, so their server address never resolves.
      EXPO_PUBLIC_API_URL: 'https://hourwell.invalid',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  },
);
if (status !== 0) process.exit(1);

const appSource = readdirSync('src', { recursive: true, encoding: 'utf8' })
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => readFileSync(path.join('src', file), 'utf8'))
  .join('\n');
const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');

for (const platform of ['ios', 'android'] as const) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const codeSize = formatTotalSize([bundle]);
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(
    `${platform}: ${sources.length} modules, ${codeSize} of code, ${assetSize} of assets`,
  );
  for (const violation of findBundleViolations(sources, appSource)) {
    console.error(`  ${violation}`);
    process.exitCode = 1;
  }
}

import { execSync } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { faultsIn } from './bundleFaults';

const OUTPUT = '.cache/bundle';
const platforms = ['ios', 'android'];

function filesIn(folder: string, name: RegExp): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => name.test(file))
    .map((file) => readFileSync(path.join(folder, file), 'utf8'));
}

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

execSync(`expo export --source-maps --output-dir ${OUTPUT} ${bytecode}`, {
  stdio: 'inherit',
  env: {
    ...process.env,
    // These bundles are only inspected, so they get an address that leads nowhere.
    EXPO_PUBLIC_API_URL: 'https://hourwell.invalid',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  },
});

const appSource = filesIn('src', /\.tsx?$/).join('\n');

for (const platform of platforms) {
  const modules = filesIn(path.join(OUTPUT, '_expo/static/js', platform), /\.map$/).flatMap(
    (map) => (JSON.parse(map) as { sources: string[] }).sources,
  );
  const faults = faultsIn(modules, appSource);
  console.log(
    [`${platform}: ${modules.length} modules, ${faults.length} faults`, ...faults].join('\n  '),
  );
  if (faults.length > 0) process.exitCode = 1;
}

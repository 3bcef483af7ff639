import { exec } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { quietExpo, repoRoot } from '../../../dev/runner/expo';
import { copyPreview, previewUrl } from './appSite';
import { appFolder, serverFolder } from './run';

const run = (command: string) =>
  promisify(exec)(command, { cwd: repoRoot, env: { ...process.env, ...quietExpo } });

async function removeBuilds() {
  for (const folder of [appFolder, serverFolder])
    await rm(folder, { recursive: true, force: true });
}

export default async function prepareRun() {
  const builds = await Promise.allSettled([
    run(`npm run build --workspace server -- --dir "${serverFolder}"`),
    previewUrl
      ? copyPreview()
      : run(`npm exec --workspace dev -- expo export --platform web --output-dir "${appFolder}"`),
  ]);
  const failed = builds.find((build) => build.status === 'rejected');
  if (!failed) return removeBuilds;
  await removeBuilds();
  throw failed.reason;
}

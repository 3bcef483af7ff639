import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** The tests run the server as it ships, built once into a folder of their own. */
export default function buildServer(project) {
  const folder = fileURLToPath(new URL(`../../.cache/test-${process.pid}`, import.meta.url));
  execFileSync('npm', ['run', 'build', '--workspace', 'server', '--', '-d', folder]);
  project.provide('serverBuild', folder);
  return () => rmSync(folder, { recursive: true, force: true });
}

import path from 'node:path';
import { repoRoot } from '../../../dev/runner/expo';

export const runName = `browser_${process.env.BROWSER_RUN}`;

// Each build lies inside its workspace: Expo insists, and the server finds its packages there.
export const serverFolder = path.join(repoRoot, 'server/.cache', runName);
export const appFolder = path.join(repoRoot, 'dev/.cache', runName);

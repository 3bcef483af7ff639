import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sirv from 'sirv';
import { WebSocketServer } from 'ws';
import type { Site } from '../../../dev/runner/gateway';
import { appFolder } from './run';

export const previewUrl = process.env.PREVIEW_URL;

/** Fetches a file from the preview once per run, so that later edits cannot reach a test. */
async function copyOf(url: string) {
  const file = path.join(appFolder, createHash('sha1').update(url).digest('hex'));
  if (!existsSync(file)) {
    const reply = await fetch(new URL(url, previewUrl));
    if (!reply.ok) {
      throw new Error(`The preview refused ${url}:\n${(await reply.text()).slice(0, 3000)}`);
    }
    const partial = `${file}.${crypto.randomUUID()}`;
    await mkdir(appFolder, { recursive: true });
    await writeFile(partial, [`${reply.headers.get('content-type')}\n`, await reply.bytes()]);
    await rename(partial, file);
  }
  const stored = await readFile(file);
  const typeEnd = stored.indexOf('\n');
  return { type: stored.toString('utf8', 0, typeEnd), body: stored.subarray(typeEnd + 1) };
}

export async function copyPreview() {
  const { body } = await copyOf('/');
  for (const [, script] of body.toString().matchAll(/<script src="([^"]+)"/g)) await copyOf(script);
}

const serveCopy: Site['serve'] = async (request, response) => {
  const isPage = request.headers['sec-fetch-mode'] === 'navigate';
  try {
    const { type, body } = await copyOf(isPage ? '/' : request.url);
    response.writeHead(200, { 'content-type': type, 'cache-control': 'max-age=3600' }).end(body);
  } catch (error) {
    response.writeHead(502).end(String(error));
  }
};

const unanswered = new WebSocketServer({ noServer: true });

export const appSite: Site = {
  serve: previewUrl ? serveCopy : sirv(appFolder, { single: true, dev: true, dotfiles: true }),
  // A preview's bundle listens for hot reloads. It is let in and told nothing.
  upgrade: (request, socket, head) => unanswered.handleUpgrade(request, socket, head, () => {}),
};

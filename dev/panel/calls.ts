import type { Refusal } from '@hourwell/core';
import type { PlatformAccount } from './panelData';

/** Calls the `npm run dev` process, as in `callRunner('GET /mail')`. */
export async function callRunner<Body>(route: string, body?: object, headers = {}): Promise<Body> {
  const [method, path] = route.split(' ');
  const reply = await fetch(`/panel${path}`, {
    method,
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const answer: unknown = JSON.parse((await reply.text()) || '{}');
  if (!reply.ok) throw new Error((answer as Refusal).message);
  return answer as Body;
}

/** Calls the server's real platform routes. */
export function callAsPlatform<Body>(
  { key }: PlatformAccount,
  route: string,
  body?: object,
): Promise<Body> {
  return callRunner(route.replace(' ', ' /v1/platform'), body, { authorization: `Bearer ${key}` });
}

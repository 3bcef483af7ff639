import { RowStore, requestFor } from '@hourwell/core';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

export function succeeded(reply) {
  if (reply.status !== 200) throw new Error(`${reply.status}: ${JSON.stringify(reply.body)}`);
  return reply.body;
}

/** `409 overlap`, or `200`: what a test usually wants to know of a reply. */
export function verdictOf({ status, body }) {
  return status === 200 ? '200' : `${status} ${body.code}`;
}

/** Talks to a server over HTTP with one token or platform key, or with none. */
export function makeCaller(server, token?) {
  async function request(method, path, body?, headers = {}) {
    const response = await fetch(`${server.url}/v1${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' || body instanceof Uint8Array ? body : JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  const caller = {
    token,
    request,
    get: (path, query = {}) => request('GET', `${path}?${new URLSearchParams(query)}`),
    post: (path, body = {}) => request('POST', path, body),
    put: (path, body) => request('PUT', path, body),
    read: async (path, query?) => succeeded(await caller.get(path, query)),

    attempt(type, input, { key = randomUUID(), madeAt = undefined } = {}) {
      const { method, path, body } = requestFor({ type, input, madeAt });
      return request(method, path, body, { 'idempotency-key': key });
    },
    run: async (type, input, options?) => succeeded(await caller.attempt(type, input, options)),
    verdict: async (type, input, options?) => verdictOf(await caller.attempt(type, input, options)),

    /** What a phone that only pulls would hold. */
    rows: new RowStore(),
    cursor: undefined,
    async pullPage() {
      const page = await caller.read('/sync', caller.cursor && { cursor: caller.cursor });
      if (page.reset) caller.rows = new RowStore();
      caller.rows.merge(page);
      caller.cursor = page.cursor;
      return page;
    },
    async pull() {
      const pages = [await caller.pullPage()];
      while (pages.at(-1).more) pages.push(await caller.pullPage());
      return pages;
    },

    async listen(hello = JSON.stringify({ token })) {
      const socket = new WebSocket(`${server.url}/v1/live`);
      onTestFinished(() => socket.terminate());
      const messages = [];
      const versions = [];
      socket.on('message', (message) => {
        messages.push(JSON.parse(String(message)));
        versions.push(messages.at(-1).version);
      });
      const closed = new Promise((resolve) => socket.once('close', resolve));
      await once(socket, 'open');
      socket.send(hello);
      await Promise.race([once(socket, 'message'), closed]);
      return { messages, versions, closed };
    },
  };
  return caller;
}

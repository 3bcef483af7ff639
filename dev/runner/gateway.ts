import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { setTimeout as wait } from 'node:timers/promises';
import { createProxyServer } from 'httpxy';
import { goodSignal, type Signal } from '../browser/signal';

export const LOOPBACK = '127.0.0.1';

export interface Site {
  serve(request: IncomingMessage, response: ServerResponse): unknown;
  upgrade(request: IncomingMessage, socket: Socket, head: Buffer): unknown;
}

export interface Gateway {
  url: string;
  setSignal(change: Partial<Signal>): void;
  close(): Promise<void>;
}

export function siteAt(target: string, isReplyLost = (): boolean => false): Site {
  const proxy = createProxyServer({ target, agent: false });
  proxy.on('proxyRes', (_reply, _request, response) => {
    if (isReplyLost()) response.destroy();
  });
  return {
    serve: (request, response) => proxy.web(request, response).catch(() => response.destroy()),
    upgrade: (request, socket, head) =>
      proxy.ws(request, socket, {}, head).catch(() => socket.destroy()),
  };
}

/** Puts the app's pages and the server's `/v1` on one origin, with a signal that can be spoilt. */
export async function openGateway(pages: Site, serverUrl: string, port = 0): Promise<Gateway> {
  let signal = goodSignal;
  const isSilent = (): boolean => !signal.connected || signal.losesReplies;
  const isApi = ({ url }: IncomingMessage): boolean => url?.startsWith('/v1/') ?? false;
  const api = siteAt(serverUrl, isSilent);
  const upgraded = new Set<IncomingMessage>();

  const server = createServer(async (request, response) => {
    if (!isApi(request)) return pages.serve(request, response);
    await wait(signal.delayMs);
    return signal.connected ? api.serve(request, response) : response.destroy();
  });
  server.on('upgrade', (request: IncomingMessage, socket: Socket, head: Buffer) => {
    upgraded.add(request);
    socket.on('close', () => upgraded.delete(request)).on('error', () => socket.destroy());
    if (!isApi(request)) return pages.upgrade(request, socket, head);
    return isSilent() ? socket.destroy() : api.upgrade(request, socket, head);
  });
  await once(server.listen(port, LOOPBACK), 'listening');

  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    setSignal(change) {
      signal = { ...signal, ...change };
      if (isSilent()) [...upgraded].filter(isApi).forEach(({ socket }) => socket.destroy());
    },
    async close() {
      upgraded.forEach(({ socket }) => socket.destroy());
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

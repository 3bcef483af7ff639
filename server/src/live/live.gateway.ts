import { LIVE_NOT_SIGNED_IN, Refused, parseOrRefuse, type LiveHello } from '@hourwell/core';
import { Inject, type OnModuleDestroy } from '@nestjs/common';
import { WebSocketGateway, type OnGatewayConnection, type OnGatewayInit } from '@nestjs/websockets';
import type { WebSocket, WebSocketServer } from 'ws';
import { z } from 'zod';
import { Sessions } from '../auth/sessions.service';
import type { Log } from '../log';
import { LOG } from '../tokens';
import { Phones } from './phones.service';

const HELLO_BYTES = 1024;
const HELLO_WITHIN_MS = 10_000;
const HEARTBEAT_MS = 30_000;
const TRY_AGAIN_LATER = 1013;

const helloSchema: z.ZodType<LiveHello> = z.object({ token: z.string() });

/** The first message is the token itself, or a `LiveHello` in JSON. */
function parseToken(message: string): string {
  const text = message.trim();
  return text.startsWith('{') ? parseOrRefuse(helloSchema, JSON.parse(text)).token : text;
}

@WebSocketGateway({ path: '/v1/live', maxPayload: HELLO_BYTES })
export class LiveGateway implements OnGatewayInit, OnGatewayConnection, OnModuleDestroy {
  private readonly owingPong = new WeakSet<WebSocket>();
  private heartbeat?: NodeJS.Timeout;

  constructor(
    private readonly sessions: Sessions,
    private readonly phones: Phones,
    @Inject(LOG) private readonly log: Log,
  ) {}

  afterInit(server: WebSocketServer): void {
    this.heartbeat = setInterval(() => {
      for (const socket of server.clients) this.ping(socket);
      // Nothing announces that a sign-in has expired.
      this.phones.checkAll();
    }, HEARTBEAT_MS);
  }

  handleConnection(socket: WebSocket): void {
    const deadline = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS).unref();
    socket.on('pong', () => this.owingPong.delete(socket));
    socket.once('message', (hello: Buffer) => {
      clearTimeout(deadline);
      void this.authenticateSocket(socket, hello.toString());
    });
  }

  onModuleDestroy(): void {
    clearInterval(this.heartbeat);
  }

  private async authenticateSocket(socket: WebSocket, hello: string): Promise<void> {
    try {
      const caller = await this.sessions.authenticate(parseToken(hello));
      if (socket.readyState === socket.OPEN) this.phones.add(socket, caller);
    } catch (err) {
      const isRefused = err instanceof Refused || err instanceof SyntaxError;
      if (!isRefused) this.log.error({ err }, 'live socket authentication failed');
      socket.close(isRefused ? LIVE_NOT_SIGNED_IN : TRY_AGAIN_LATER);
    }
  }

  private ping(socket: WebSocket): void {
    if (this.owingPong.has(socket)) return socket.terminate();
    this.owingPong.add(socket);
    socket.ping();
  }
}

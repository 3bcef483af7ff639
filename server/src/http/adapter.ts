import { limits, refusal } from '@hourwell/core';
import { HttpStatus } from '@nestjs/common';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { LogController, type FastifyInstance, type FastifyReply } from 'fastify';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { acceptJsonBodies } from './bodies';

const RECEIVE_WITHIN_MS = 60_000;

// Android keeps an HTTP cache on disk, outside the encrypted one.
const ALWAYS_SENT = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

export function createAdapter({ trustProxy = false }: Settings, log: Log): FastifyAdapter {
  const adapter = new FastifyAdapter({
    loggerInstance: log,
    // Fastify's own lines hold the whole address, with whatever a caller put into it.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    bodyLimit: limits.bodyBytes,
    requestTimeout: RECEIVE_WITHIN_MS,
    routerOptions: { maxParamLength: limits.keyLength * '%00%00%00'.length },
    frameworkErrors(_error: Error, _request: unknown, reply: FastifyReply) {
      const refused = refusal('malformed', { problem: 'The address is malformed or too long' });
      void reply.status(HttpStatus.BAD_REQUEST).headers(ALWAYS_SENT).send(refused);
    },
  });
  const fastify = adapter.getInstance<FastifyInstance>();
  acceptJsonBodies(fastify);
  fastify.addHook('onRequest', (_request, reply, done) => {
    void reply.headers(ALWAYS_SENT);
    done();
  });
  fastify.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const ms = Math.round(reply.elapsedTime);
    reply.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });
  return adapter;
}

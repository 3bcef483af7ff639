import { limits, refuse } from '@hourwell/core';
import { UnsupportedMediaTypeException } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Lets a route take more than the usual size of body. */
export function LargeBody(): MethodDecorator {
  return RouteConfig({ largeBody: true });
}

/** Goes level by level, so that no nesting can overflow the stack. */
function requireModestShape(body: unknown): void {
  let level = [body];
  let values = 0;
  for (let depth = 0; level.length > 0; depth++) {
    values += level.length;
    if (values > limits.bodyValues) refuse('tooLarge');
    if (depth > limits.bodyDepth) {
      refuse('malformed', { problem: `The body is nested more than ${limits.bodyDepth} deep` });
    }
    level = level.flatMap((value): unknown[] =>
      value && typeof value === 'object' ? Object.values(value) : [],
    );
  }
}

const utf8 = new TextDecoder('utf-8', { fatal: true });

function parseJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(utf8.decode(bytes));
  } catch {
    return refuse('malformed', { problem: 'The body is not valid JSON in UTF-8' });
  }
}

/** Bodies are JSON within the stated limits. An action without fields may send none. */
export function acceptJsonBodies(fastify: FastifyInstance): void {
  fastify.addHook('onRoute', (route) => {
    const isLarge = route.config && 'largeBody' in route.config;
    route.bodyLimit = isLarge ? limits.largeBodyBytes : limits.bodyBytes;
  });
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    async (_: FastifyRequest, bytes: Buffer) => {
      const body = bytes.length > 0 ? parseJson(bytes) : {};
      requireModestShape(body);
      return body;
    },
  );
  // axios in Node and `curl -d ''` label an empty body as a form.
  fastify.addContentTypeParser(
    '*',
    { parseAs: 'buffer' },
    async ({ is404 }: FastifyRequest, bytes: Buffer) => {
      if (bytes.length > 0 && !is404) throw new UnsupportedMediaTypeException();
      return {};
    },
  );
}

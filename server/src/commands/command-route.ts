import {
  commands,
  limits,
  madeAtField,
  parseOrRefuse,
  type Command,
  type CommandType,
} from '@hourwell/core';
import {
  HttpCode,
  HttpStatus,
  RequestMapping,
  RequestMethod,
  applyDecorators,
  createParamDecorator,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiBody, ApiHeader, ApiParam, type SchemaObject } from '@nestjs/swagger';
import { z } from 'zod';
import type { GuardedRequest } from '../auth/access.guard';
import type { SignedIn } from '../auth/callers';

export interface SentCommand {
  caller: SignedIn;
  command: Command;
}

const KEY_HEADER = 'Idempotency-Key';
const keyHint = `Send this header, with at most ${limits.keyLength} characters`;

const bodySchema = z.looseObject({ madeAt: madeAtField }, 'The body must be a JSON object');
const headerSchema = z.object({
  [KEY_HEADER]: z.string(keyHint).min(1, keyHint).max(limits.keyLength, keyHint),
});

const Carries = Reflector.createDecorator<CommandType>();
const reflector = new Reflector();

function describe(schema: z.ZodType): SchemaObject {
  return z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0' }) as SchemaObject;
}

function documentation(type: CommandType): MethodDecorator[] {
  const { path, schema } = commands[type];
  const { properties = {}, required = [] } = describe(schema);
  const inPath: string[] = path.match(/(?<=:)\w+/g) ?? [];
  const fields = Object.entries({ ...properties, ...describe(bodySchema).properties });
  const body = {
    type: 'object',
    properties: Object.fromEntries(fields.filter(([name]) => !inPath.includes(name))),
  };
  const needed = required.filter((name) => !inPath.includes(name));
  return [
    ApiHeader({ name: KEY_HEADER, required: true }),
    ...inPath.map((name) => ApiParam({ name, type: 'string', format: 'uuid' })),
    needed.length > 0
      ? ApiBody({ schema: { ...body, required: needed } })
      : ApiBody({ schema: body, required: false }),
  ];
}

/** Serves a command at the method and path, and with the schema, that core's catalog gives it. */
export function CommandRoute(type: CommandType): MethodDecorator {
  const { method, path } = commands[type];
  return applyDecorators(
    RequestMapping({ method: RequestMethod[method], path }),
    HttpCode(HttpStatus.OK),
    Carries(type),
    ...documentation(type),
  );
}

/** The command that a request to a `CommandRoute` carries, and who sent it. */
export const Sent = createParamDecorator((_: unknown, context): SentCommand => {
  const {
    caller,
    headers,
    params,
    body = {},
  } = context.switchToHttp().getRequest<GuardedRequest<SignedIn>>();
  const { madeAt, ...fields } = parseOrRefuse(bodySchema, body);
  const key = parseOrRefuse(headerSchema, { [KEY_HEADER]: headers['idempotency-key'] })[KEY_HEADER];
  const type = reflector.get(Carries, context.getHandler());
  const input = { ...fields, ...(params as object) };
  return { caller, command: { type, input, key, madeAt } as Command };
});

import { Refused, httpStatusOf, refusal, type Refusal } from '@hourwell/core';
import {
  Catch,
  HttpException,
  HttpStatus,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ConnectionError } from 'sequelize';

const FAILED = { code: 'serverError', message: 'The server could not answer. Try again shortly.' };

/** What Fastify and Nest turn away by themselves, in the words of every other refusal. */
const byStatus: Partial<Record<number, Refusal>> = {
  [HttpStatus.NOT_FOUND]: refusal('notFound', { thing: 'route' }),
  [HttpStatus.PAYLOAD_TOO_LARGE]: refusal('tooLarge'),
  [HttpStatus.UNSUPPORTED_MEDIA_TYPE]: refusal('malformed', {
    problem: 'Content-Type: Send the body as application/json',
  }),
};

function refusalOf(error: unknown): Refusal | undefined {
  if (error instanceof Refused) return error.refusal;
  if (!(error instanceof HttpException) || error.getStatus() >= 500) return undefined;
  return byStatus[error.getStatus()] ?? refusal('malformed', { problem: error.message });
}

@Catch()
export class FailuresFilter implements ExceptionFilter {
  catch(err: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const refused = refusalOf(err);
    if (refused) {
      void reply.status(httpStatusOf(refused)).send(refused);
      return;
    }
    reply.log.error({ err }, 'request failed');
    const { SERVICE_UNAVAILABLE, INTERNAL_SERVER_ERROR } = HttpStatus;
    const status = err instanceof ConnectionError ? SERVICE_UNAVAILABLE : INTERNAL_SERVER_ERROR;
    void reply.status(status).send(FAILED);
  }
}

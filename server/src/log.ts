import { destination, pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

interface ErrorFacts {
  type: string;
  code?: unknown;
  constraint?: unknown;
  stack?: string[];
}

/** An error without its message and details, which may quote a row, a query or an address. */
export function factsOf(error: unknown): ErrorFacts {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = ('original' in error ? error.original : error) as ErrorFacts;
  const stack = error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm) ?? [];
  return { type: error.name, code, constraint, stack };
}

/** Writing each line by itself would cost a tenth of a light request. */
function batchedOutput(): DestinationStream {
  return destination({ sync: false, minLength: 4096, periodicFlush: 200 });
}

/** JSON lines, to standard output unless another stream is given. */
export function createLog(stream: DestinationStream | false = batchedOutput()): Log {
  return pino({ enabled: stream !== false, serializers: { err: factsOf } }, stream || undefined);
}

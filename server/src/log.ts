import { pino, type DestinationStream, type Logger } from 'pino';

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

/** JSON lines, to standard output unless another destination is given. */
export function createLog(destination?: DestinationStream | false): Log {
  return pino(
    { enabled: destination !== false, serializers: { err: factsOf } },
    destination || undefined,
  );
}

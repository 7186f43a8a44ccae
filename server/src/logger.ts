import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Returns error without the query parameters that Drizzle writes into its message and stack. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(String(error));
  if (!(error instanceof DrizzleQueryError)) return error;
  const redactedError = new Error(`${error.cause?.message} in query: ${error.query}`);
  redactedError.stack = error.stack?.replace(error.message, () => redactedError.message);
  return redactedError;
}

// Other properties are dropped: those of database and mail errors can hold a learner's address.
function serializeError(error: unknown): { message: string; stack?: string } {
  const { message, stack } = redactError(error);
  return { message, stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

import { pino, type DestinationStream, type Logger } from 'pino';

/** Writes JSON lines to `destination`, by default standard output. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

// pino's own serializer copies every property, and those of a PostgreSQL error hold row values.
function serializeError(error: NodeJS.ErrnoException): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

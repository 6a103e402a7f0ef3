import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

// Data exceptions, syntax errors and the errors of PostGIS can quote a value in their message.
const VALUE_QUOTING_SQLSTATE = /^(22...|42601|XX000)$/;

/** Writes JSON lines to `destination`, by default standard output. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

// pino's own serializer copies every property, and those of a PostgreSQL error hold row values.
function serializeError(error: NodeJS.ErrnoException): object {
  const message = getLoggableMessage(error);
  const stack = error.stack?.replace(error.message, () => message);
  return { type: error.name, code: error.code, message, stack };
}

function getLoggableMessage(error: Error): string {
  return error instanceof pg.DatabaseError && VALUE_QUOTING_SQLSTATE.test(error.code ?? '')
    ? `PostgreSQL routine ${error.routine} failed; its own log has the message`
    : error.message;
}

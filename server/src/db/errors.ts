import pg from 'pg';
import { OperatorError } from '../common/operatorError.js';

const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];
// Connection exceptions, shutdown or startup in progress, and too_many_connections.
const UNAVAILABLE_SQLSTATE = /^(0800.|57P0[123]|53300)$/;
// The pg driver gives these errors no code.
const UNAVAILABLE_MESSAGE =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;
const REFUSED_LOGIN_SQLSTATE = /^28/;
const MISSING_DATABASE_SQLSTATE = '3D000';
const MISSING_TABLE_SQLSTATE = '42P01';
const MISSING_PRIVILEGE_SQLSTATE = '42501';

export function isDatabaseUnavailableError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  return (
    syscall === 'connect' ||
    SOCKET_ERROR_CODES.includes(code) ||
    UNAVAILABLE_SQLSTATE.test(code) ||
    UNAVAILABLE_MESSAGE.test(error.message)
  );
}

/** Converts a setup fault to an OperatorError that says how to fix it. Returns others unchanged. */
export function explainDatabaseError(error: unknown, databaseUrl: string): unknown {
  const message = getSetupMessage(error, databaseUrl);
  return message ? new OperatorError(message, { cause: error }) : error;
}

function getSetupMessage(error: unknown, databaseUrl: string): string | undefined {
  if ((error as NodeJS.ErrnoException).code === 'ERR_INVALID_URL') {
    return 'DATABASE_URL is not a valid URL. Percent-encode any #, / or ? in its password.';
  }
  const { host, port, user, database } = new pg.Client(databaseUrl);
  if (isDatabaseUnavailableError(error)) {
    return `Cannot reach PostgreSQL at ${host}:${port}. Start it, or set DATABASE_URL to a running server.`;
  }
  if (!(error instanceof pg.DatabaseError)) return undefined;

  if (REFUSED_LOGIN_SQLSTATE.test(error.code ?? '')) {
    return `PostgreSQL at ${host}:${port} refused the login of role "${user}". Correct DATABASE_URL, or create the role: createuser --superuser --pwprompt ${user}`;
  }
  if (/^extension ".+" is not available/.test(error.message)) {
    return `PostgreSQL ${error.message}. Install PostGIS, pgRouting and the contrib modules on the server at ${host}:${port}.`;
  }
  switch (error.code) {
    case MISSING_DATABASE_SQLSTATE:
      return `Database "${database}" does not exist. Correct DATABASE_URL, or create it: createdb --owner ${user} ${database}`;
    case MISSING_TABLE_SQLSTATE:
      return `Database "${database}" is not migrated (${error.message}). Run: npm --prefix server run migrate`;
    case MISSING_PRIVILEGE_SQLSTATE:
      return `Role "${user}" lacks a privilege (${error.message}). Grant it, or set DATABASE_URL to a superuser for this command.`;
    default:
      return undefined;
  }
}

import type { Problem } from '@/models/api';

/** The API answered with a problem document. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(readonly problem: Problem) {
    super(`${problem.status} ${problem.code}: ${problem.detail}`);
  }
}

/** The API's reply did not arrive: no connection, a timeout, or a reply from something else. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

export class SessionEndedError extends Error {
  override name = 'SessionEndedError';
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.problem.status === status;
}

/** True when the same request can succeed later without a change by the user. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return true;
  return error.problem.status === 429 || error.problem.status >= 500;
}

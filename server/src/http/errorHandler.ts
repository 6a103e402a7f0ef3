import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler, Request, Response } from 'express';
import type { Logger } from 'pino';
import { ApiError, type Problem } from '../common/apiError.js';
import { isDatabaseUnavailableError } from '../db/errors.js';

/** The fields of the errors that Express and its body parser raise. */
interface HttpError extends Error {
  status?: number;
  limit?: number;
}

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError('route_not_found', `No route matches ${request.method} ${request.path}`);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: HttpError, request, response, next) => {
    // Express's default handler closes the connection of a partly sent response.
    if (response.headersSent) return next(error);

    const apiError = toApiError(error);
    if (apiError.status >= 500) {
      logger.error({ err: error, method: request.method, path: request.path }, 'Request failed');
    }
    sendProblem(response, apiError);
  };
}

function toApiError(error: HttpError): ApiError {
  if (error instanceof ApiError) return error;
  switch (error.status) {
    case 400:
      return new ApiError('malformed_request', error.message);
    case 413:
      return new ApiError(
        'payload_too_large',
        `The body exceeds the limit of ${error.limit} bytes`,
      );
    case 415:
      return new ApiError('unsupported_media_type', error.message);
    default:
      return isDatabaseUnavailableError(error)
        ? new ApiError('database_unavailable', 'The database is not accepting queries')
        : new ApiError('internal_error', 'Unexpected error; the server log has the cause');
  }
}

function sendProblem(response: Response, { status, code, message, extensions }: ApiError): void {
  const problem: Problem = {
    title: STATUS_CODES[status] ?? code,
    status,
    code,
    detail: message,
    ...extensions,
  };
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  if (problem.retryAfterS) response.set('Retry-After', String(problem.retryAfterS));
  response.status(status).type('application/problem+json').json(problem);
}

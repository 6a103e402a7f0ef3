import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs method, path and status only: headers hold the token, and query strings hold positions. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, path }: Request) => ({ method, path }),
      res: ({ statusCode }: Response) => ({ status: statusCode }),
      // The error handler logs the cause; pino-http's own error only repeats the status.
      err: () => undefined,
    },
  });
}

import type { Request, Response } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { authorizeRequest, type Access, type UserFor } from './authentication.js';
import { getJsonBody, parseInput } from './validation.js';

/** What openapi.json says about a route. */
export interface RouteContract<
  Level extends Access = Access,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax: `/cases/:id`. */
  path: string;
  access: Level;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** The file field of a multipart body, which the handler reads from `request`. */
  uploadField?: string;
  /** The JSON response, from which undeclared fields are removed. Without it the status is 204. */
  response?: z.ZodType<Result>;
  /** The status of a JSON response, by default 200. */
  status?: 200 | 201;
  /** The media type of a file response, which the handler writes to `response`. */
  fileType?: string;
}

interface RouteInput<Level extends Access, Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  user: UserFor<Level>;
  request: Request;
  response: Response;
}

interface RouteDefinition<Level extends Access, Params, Query, Body, Result> extends RouteContract<
  Level,
  Params,
  Query,
  Body,
  Result
> {
  handler: (
    input: RouteInput<Level, Params, Query, Body>,
    dependencies: Dependencies,
  ) => Promise<NoInfer<Result>>;
}

export interface Route extends RouteContract {
  handleRequest: (
    request: Request,
    response: Response,
    dependencies: Dependencies,
  ) => Promise<void>;
}

/** Declares a route once, for access control, validation, handler types and openapi.json. */
export function defineRoute<Level extends Access, Params, Query, Body, Result = void>(
  definition: RouteDefinition<Level, Params, Query, Body, Result>,
): Route {
  const { handler, ...contract } = definition;
  const responseSchema = contract.response && z.compile(contract.response);

  async function handleRequest(
    request: Request,
    response: Response,
    dependencies: Dependencies,
  ): Promise<void> {
    const user = await authorizeRequest(dependencies.db, request, contract.access);
    const params = parseInput<Params>('params', contract.params, request.params);
    const query = parseInput<Query>('query', contract.query, request.query);
    const body = parseInput('body', contract.body, contract.body && getJsonBody(request));

    const result = await handler({ params, query, body, user, request, response }, dependencies);

    if (responseSchema) {
      response.status(contract.status ?? 200).json(responseSchema.parse(result));
    } else if (!contract.fileType) {
      response.status(204).end();
    }
  }

  return { ...contract, handleRequest };
}

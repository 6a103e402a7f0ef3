import type { Request } from 'express';
import type { z } from 'zod';
import { ApiError } from '../common/apiError.js';

const MAX_FIELD_ERROR_COUNT = 20;

/** Parses one part of a request, or throws `validation_failed` naming each invalid field. */
export function parseInput<Output>(
  part: 'params' | 'query' | 'body',
  schema: z.ZodType<Output> | undefined,
  input: unknown,
): Output {
  // Without a schema, Output is inferred as unknown.
  if (!schema) return undefined as Output;

  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fieldErrors = result.error.issues
    .slice(0, MAX_FIELD_ERROR_COUNT)
    .map(({ path, message }) => ({ field: path.join('.') || part, message }));
  const detail = fieldErrors.map(({ field, message }) => `${field}: ${message}`).join('; ');
  throw new ApiError('validation_failed', detail, { fieldErrors });
}

/** An empty body counts as {}. Express leaves a body of any other type than JSON unread. */
export function getJsonBody(request: Request): unknown {
  if (request.is('json') === false && request.get('Content-Length') !== '0') {
    throw new ApiError('unsupported_media_type', 'Content-Type must be application/json');
  }
  return request.body ?? {};
}

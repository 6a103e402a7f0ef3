import { z } from 'zod';
import { nameSchema } from './namedSchemas.js';

/** The HTTP status of each error code. Clients depend on the codes, so never rename one. */
const ERROR_STATUSES = {
  malformed_request: 400,
  validation_failed: 400,
  unauthenticated: 401,
  forbidden: 403,
  route_not_found: 404,
  id_conflict: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,

  invalid_code: 401,
  mail_unavailable: 503,

  case_not_found: 404,
  too_far_from_case: 422,

  access_point_too_far: 422,
  pending_limit_reached: 422,

  photo_not_found: 404,
  photo_too_large: 413,
  invalid_photo: 415,
  photo_unavailable: 422,
  photo_storage_unavailable: 503,

  account_suspended: 403,
  comment_not_found: 404,
  draft_not_found: 404,
  user_not_found: 404,
  already_decided: 409,
  case_changed: 409,
  moderator_not_suspendable: 422,

  trip_not_found: 404,
  stale_version: 409,
  duplicate_stop: 409,
  trip_stop_limit: 422,
  not_enough_cases: 422,

  premium_required: 403,
  free_trip_limit: 403,
  free_stop_limit: 403,
  invalid_receipt: 422,

  download_area_limit: 422,
  download_case_limit: 422,
} as const;

type ErrorCode = keyof typeof ERROR_STATUSES;

const errorCodeSchema = nameSchema('ErrorCode', z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]));

export const problemSchema = nameSchema(
  'Problem',
  z
    .object({
      title: z.string(),
      status: z.int(),
      code: errorCodeSchema,
      detail: z.string().describe('Technical English, not meant for display.'),
      fieldErrors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
      retryAfterS: z.int().optional().describe('Equals the Retry-After header.'),
    })
    .describe('RFC 9457 problem details.'),
);

export type Problem = z.output<typeof problemSchema>;
type ProblemExtensions = Omit<Problem, 'title' | 'status' | 'code' | 'detail'>;

/** A failure that the error handler sends to the client as a Problem. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    detail: string,
    readonly extensions: ProblemExtensions = {},
  ) {
    super(detail);
    this.status = ERROR_STATUSES[code];
  }
}

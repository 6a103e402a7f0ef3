import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { MAX_TRIP_STOPS } from '@/constants/limits';
import type { ErrorCode, Problem } from '@/models/api';
import { ACCESS_TOO_FAR_MESSAGE } from '@/models/caseForm';

import { LocationError } from '../location/position';
import { ApiError, NetworkError } from './errors';

const GENERIC_ERROR_MESSAGE = 'Something went wrong. Please try again.';
const NETWORK_ERROR_MESSAGE = 'Can’t reach Lorepike. Check your connection.';
export const LOCATION_ERROR_MESSAGE =
  'Couldn’t find your position. Check that your phone’s location is on, and try again under open sky.';
const OUTDATED_APP_MESSAGE = 'Lorepike didn’t understand that. Check for an app update.';

export const ERROR_MESSAGES = {
  internal_error: GENERIC_ERROR_MESSAGE,
  id_conflict: 'That couldn’t be saved. Discard it and start again.',
  malformed_request: OUTDATED_APP_MESSAGE,
  route_not_found: OUTDATED_APP_MESSAGE,
  unsupported_media_type: OUTDATED_APP_MESSAGE,
  payload_too_large: 'That’s too long to send. Shorten it and try again.',
  rate_limited: 'That’s too many tries for now.',
  database_unavailable: 'Lorepike is briefly unavailable. Please try again.',
  forbidden: 'Your account isn’t allowed to do that.',
  unauthenticated: 'Your sign-in has expired. Please sign in again.',
  validation_failed: 'Some of that wasn’t accepted. Check it and try again.',

  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  mail_unavailable: 'We couldn’t send the email. Check the address and try again.',

  stale_version:
    'That edit wasn’t saved: this trip may have changed on another phone. Here is the latest version.',
  trip_not_found: 'This trip has been deleted.',
  duplicate_stop: 'That case is already a stop on this trip.',
  trip_stop_limit: `A trip holds up to ${MAX_TRIP_STOPS} stops. Remove one, or start another trip.`,
  not_enough_cases: 'Not enough cases — widen your range.',
  premium_required: 'That needs Premium.',
  free_trip_limit: 'Another trip needs Premium.',
  free_stop_limit: 'Another stop needs Premium.',
  invalid_receipt: 'Lorepike couldn’t confirm that purchase with the store.',

  download_area_limit: 'A download can cover up to 250,000 square miles.',
  download_case_limit: 'A download can hold up to 2,000 cases.',

  case_not_found: 'This case is no longer listed.',
  too_far_from_case: 'Get closer to mark this Found.',

  access_point_too_far: ACCESS_TOO_FAR_MESSAGE,
  pending_limit_reached: 'You have too many cases pending. Wait for a review, or withdraw one.',
  invalid_photo: 'One of the photos can’t be read. Remove it and try another.',
  photo_not_found: 'That photo has been removed.',
  photo_too_large: 'One of the photos is too large. Remove it and try another.',
  photo_unavailable: 'A photo is no longer available. Remove the photos and add them again.',
  photo_storage_unavailable: 'Photos can’t be stored right now. Try later, or send without them.',

  account_suspended: 'A moderator has suspended your account from posting.',
  comment_not_found: 'That comment has been deleted.',
  draft_not_found: 'That draft has been published or discarded.',
  user_not_found: 'That account has been deleted.',
  already_decided: 'A moderator has already dealt with this.',
  case_changed: 'This case was edited while you had it open. Read the new version first.',
  moderator_not_suspendable: 'A moderator can’t be suspended.',
} satisfies Record<ErrorCode, string>;

function getProblemMessage({ code, retryAfterS }: Problem): string {
  if (code === 'rate_limited' && retryAfterS !== undefined) {
    const delay = formatDistanceStrict(0, retryAfterS * 1000, { roundingMethod: 'ceil' });
    return `${ERROR_MESSAGES.rate_limited} Try again in ${delay}.`;
  }
  // A newer server can send a code that this build lacks.
  return ERROR_MESSAGES[code] ?? GENERIC_ERROR_MESSAGE;
}

/** The text that the user sees for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return getProblemMessage(error.problem);
  if (error instanceof NetworkError) return NETWORK_ERROR_MESSAGE;
  if (error instanceof LocationError) return LOCATION_ERROR_MESSAGE;
  return GENERIC_ERROR_MESSAGE;
}

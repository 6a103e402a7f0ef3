import { getErrorMessage } from '@/services/api/errorMessages';
import { ApiError } from '@/services/api/errors';

it.each([
  [{ code: 'draft_not_found' }, 'That draft has been published or discarded.'],
  [
    { code: 'rate_limited', retryAfterS: 90 },
    'That’s too many tries for now. Try again in 2 minutes.',
  ],
  [{ code: 'code_of_a_newer_server' }, 'Something went wrong. Please try again.'],
])('maps the problem %j to "%s"', (problem, expectedMessage) => {
  expect(getErrorMessage(new ApiError(problem))).toBe(expectedMessage);
});

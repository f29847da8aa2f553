import { ApiError, isRejection } from './api-error';

it.each([
  ['NOT_FOUND', 404, true],
  ['SERVICE_UNAVAILABLE', 403, false],
  ['APP_UPDATE_REQUIRED', 426, false],
  ['INTERNAL_ERROR', 500, false],
  ['TIMEOUT', null, false],
])('isRejection of %s with status %s is %s', (code, status, expected) => {
  expect(isRejection(new ApiError(code, status))).toBe(expected);
});

import type { RequestHandler } from 'express';
import { ApiError } from './errors/api-error.js';

export const APP_VERSION_PATTERN = /^\d+\.\d+\.\d+$/;

/** The first release, so that by default every app is supported. */
export const DEFAULT_MIN_APP_VERSION = '1.0.0';

/**
 * Rejects an `App-Version` header below `minAppVersion`, and accepts an absent or malformed one.
 * Middleware runs before routing and validation, whose errors make an app drop a queued command.
 */
export function createAppVersionCheck(minAppVersion: string): RequestHandler {
  const collator = new Intl.Collator('en', { numeric: true });
  return (request, _response, next) => {
    const appVersion = request.get('App-Version') ?? '';
    if (APP_VERSION_PATTERN.test(appVersion) && collator.compare(appVersion, minAppVersion) < 0) {
      throw new ApiError(
        'APP_UPDATE_REQUIRED',
        `App-Version ${appVersion} is below MIN_APP_VERSION ${minAppVersion}`,
      );
    }
    next();
  };
}

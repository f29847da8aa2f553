import { systemClock } from './common/clock.js';
import type { AppDependencies } from './common/common.module.js';
import { type Environment, SESSION_IDLE_TIMEOUT_DAYS } from './common/config.js';
import { REQUEST_TIMEOUTS } from './common/database/database-timeouts.js';
import { getMediaBucket } from './common/media/media-environment.js';
import { getMetricsAddress } from './common/metrics/metrics-environment.js';
import { createSendLimits } from './common/send-limits.js';
import { createSenders } from './common/senders/create-senders.js';
import { createSmsCallbackConfig } from './common/sms-callback-environment.js';
import { piscinaPoolFactory } from './common/worker-threads/thread-pool-factory.js';

export function createProductionDependencies(environment: Environment): AppDependencies {
  return {
    config: {
      databaseUrl: environment.DATABASE_URL,
      databaseTimeouts: REQUEST_TIMEOUTS,
      webAppUrl: environment.WEB_APP_URL,
      corsOrigin: new URL(environment.WEB_APP_URL).origin,
      mediaDirectory: environment.MEDIA_DIRECTORY,
      mediaBucket: getMediaBucket(environment),
      uploadQuotaMegabytes: {
        garage: environment.MEDIA_GARAGE_QUOTA_MB,
        account: environment.MEDIA_ACCOUNT_QUOTA_MB,
      },
      metricsAddress: getMetricsAddress(environment),
      signingSecret: environment.SIGNING_SECRET,
      // OWASP's recommended Argon2id parameters.
      passwordHashCost: { memoryCost: 19_456, timeCost: 2 },
      sessionIdleTimeoutDays: SESSION_IDLE_TIMEOUT_DAYS,
      dailySmsLimit: environment.DAILY_SMS_LIMIT,
      sendLimits: createSendLimits(environment),
      workRates: {
        imports: environment.IMPORTS_PER_MINUTE,
        pdfs: environment.PDFS_PER_MINUTE,
        images: environment.IMAGES_PER_MINUTE,
      },
      minAppVersion: environment.MIN_APP_VERSION,
      privacyPolicyUrl: environment.PRIVACY_POLICY_URL ?? null,
      isGarageSignUpOpen: environment.GARAGE_SIGN_UP === 'open',
      trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
      logLevel: environment.LOG_LEVEL,
      smsCallbacks: createSmsCallbackConfig(environment),
    },
    clock: systemClock,
    threadPoolFactory: piscinaPoolFactory,
    ...createSenders(environment),
  };
}

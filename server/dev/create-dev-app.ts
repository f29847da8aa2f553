import { fileURLToPath } from 'node:url';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DEFAULT_MIN_APP_VERSION } from '../src/common/app-version.js';
import { type Config, SESSION_IDLE_TIMEOUT_DAYS } from '../src/common/config.js';
import { BULK_TIMEOUTS } from '../src/common/database/database-timeouts.js';
import {
  createSmsCallbackConfig,
  smsCallbackEnvironmentSchema,
} from '../src/common/sms-callback-environment.js';
import { createApp } from '../src/create-app.js';
import { AdjustableClock } from './adjustable-clock.js';
import { inlinePoolFactory } from './inline-pool-factory.js';
import { createOutboxHandler } from './outbox-page.js';
import { Outbox } from './outbox.js';
import { SMS_CALLBACK_SECRET } from './sms-callback-secret.js';

export interface DevApp {
  app: NestExpressApplication;
  clock: AdjustableClock;
  outbox: Outbox;
}

/** The real application with fake senders and an adjustable clock, for development and tests. */
export async function createDevApp(
  databaseUrl: string,
  overrides: Partial<Config> = {},
  threadPoolFactory = inlinePoolFactory,
): Promise<DevApp> {
  const clock = new AdjustableClock();
  const outbox = new Outbox();
  const config: Config = {
    databaseUrl,
    // Long, because a test or a debugger can hold a lock for many seconds.
    databaseTimeouts: BULK_TIMEOUTS,
    webAppUrl: process.env.WEB_APP_URL ?? 'http://localhost:8081',
    corsOrigin: true,
    mediaDirectory: fileURLToPath(new URL('../.dev/media', import.meta.url)),
    uploadQuotaMegabytes: { garage: Infinity, account: Infinity },
    signingSecret: 'development-signing-secret',
    // The minimum that Argon2id accepts, because fixtures create thousands of accounts.
    passwordHashCost: { memoryCost: 8, timeCost: 1 },
    sessionIdleTimeoutDays: SESSION_IDLE_TIMEOUT_DAYS,
    dailySmsLimit: 2000,
    // Unlimited, because all the fixtures of a test run can share one server.
    sendLimits: {
      dailySmsCount: Infinity,
      dailyCodeCount: Infinity,
      dailyCodeCountPerAddress: Infinity,
      dailyEmailCount: Infinity,
      allowedCountryCodes: [],
    },
    workRates: { imports: Infinity, pdfs: Infinity, images: Infinity },
    minAppVersion: DEFAULT_MIN_APP_VERSION,
    privacyPolicyUrl: 'https://example.com/privacy',
    isGarageSignUpOpen: true,
    // Lets each test user send its own X-Forwarded-For, and so have its own rate limits.
    trustedProxyCount: 1,
    logLevel: 'error',
    smsCallbacks: createSmsCallbackConfig(
      smsCallbackEnvironmentSchema.parse({ SMS_CALLBACK_SECRET }),
    ),
    ...overrides,
  };
  const app = await createApp({ config, clock, threadPoolFactory, ...outbox.fakeSenders });
  app.use('/dev/outbox', createOutboxHandler(outbox));
  return { app, clock, outbox };
}

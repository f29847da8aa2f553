import { z } from 'zod';
import { APP_VERSION_PATTERN, DEFAULT_MIN_APP_VERSION } from './app-version.js';
import type { DatabaseTimeouts } from './database/database-timeouts.js';
import {
  checkMediaVariables,
  type MediaBucket,
  mediaEnvironmentSchema,
} from './media/media-environment.js';
import { type MetricsAddress, metricsEnvironmentSchema } from './metrics/metrics-environment.js';
import { type WorkKind, workRatesEnvironmentSchema } from './rate-limits/work-limits.js';
import { httpUrlSchema } from './schemas.js';
import { type SendLimits, sendLimitsEnvironmentSchema } from './send-limits.js';
import { type SenderEnvironment, senderEnvironmentSchema } from './senders/sender-environment.js';
import {
  type SmsCallbackConfig,
  smsCallbackEnvironmentSchema,
} from './sms-callback-environment.js';

export const SESSION_IDLE_TIMEOUT_DAYS = 90;

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
});

const environmentSchema = databaseEnvironmentSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  // The length limit keeps a tracking link, with the job number and stage, inside one SMS.
  WEB_APP_URL: httpUrlSchema.max(60),
  ...mediaEnvironmentSchema.shape,
  ...metricsEnvironmentSchema.shape,
  SIGNING_SECRET: z.string().min(32),
  DAILY_SMS_LIMIT: z.coerce.number().int().positive().default(2000),
  ...sendLimitsEnvironmentSchema.shape,
  ...workRatesEnvironmentSchema.shape,
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  MIN_APP_VERSION: z
    .string()
    .regex(APP_VERSION_PATTERN, 'Expected major.minor.patch')
    .default(DEFAULT_MIN_APP_VERSION),
  PRIVACY_POLICY_URL: httpUrlSchema.optional(),
  GARAGE_SIGN_UP: z.enum(['open', 'closed']).default('open'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  ...smsCallbackEnvironmentSchema.shape,
});
export type Environment = z.output<typeof environmentSchema> & SenderEnvironment;

/** The settings that the application reads. An abstract class, so that it is an injection token. */
export abstract class Config {
  abstract readonly databaseUrl: string;
  abstract readonly databaseTimeouts: DatabaseTimeouts;
  abstract readonly webAppUrl: string;
  /** The browser origin that may call the API. `true` allows every origin. */
  abstract readonly corsOrigin: string | true;
  /** Exactly one of `mediaDirectory` and `mediaBucket` is set. */
  abstract readonly mediaDirectory?: string;
  abstract readonly mediaBucket?: MediaBucket;
  abstract readonly uploadQuotaMegabytes: { garage: number; account: number };
  /** Without it, no port serves the metrics. */
  abstract readonly metricsAddress?: MetricsAddress;
  abstract readonly signingSecret: string;
  /** Argon2id parameters of new password hashes: memory in KiB, and iteration count. */
  abstract readonly passwordHashCost: { memoryCost: number; timeCost: number };
  abstract readonly sessionIdleTimeoutDays: number;
  abstract readonly dailySmsLimit: number;
  abstract readonly sendLimits: SendLimits;
  /** The maximum operations per minute of one account or tracking link. */
  abstract readonly workRates: Record<WorkKind, number>;
  abstract readonly minAppVersion: string;
  abstract readonly privacyPolicyUrl: string | null;
  abstract readonly isGarageSignUpOpen: boolean;
  abstract readonly trustedProxyCount: number;
  abstract readonly logLevel: Environment['LOG_LEVEL'];
  abstract readonly smsCallbacks: SmsCallbackConfig;
}

function parseVariables<Output>(schema: z.ZodType<Output>, variables: NodeJS.ProcessEnv): Output {
  const result = schema.safeParse(variables);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => `${path.join()}: ${message}`);
    throw new Error(`Invalid environment variables:\n${problems.join('\n')}`);
  }
  return result.data;
}

export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  return parseVariables(
    environmentSchema.superRefine(checkMediaVariables).and(senderEnvironmentSchema),
    variables,
  );
}

export function parseDatabaseUrl(variables: NodeJS.ProcessEnv): string {
  return parseVariables(databaseEnvironmentSchema, variables).DATABASE_URL;
}

export function parseSenderEnvironment(variables: NodeJS.ProcessEnv): SenderEnvironment {
  return parseVariables(senderEnvironmentSchema, variables);
}

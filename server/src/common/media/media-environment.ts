import { z } from 'zod';
import { httpUrlSchema } from '../schemas.js';

export const mediaEnvironmentSchema = z.object({
  MEDIA_DIRECTORY: z.string().min(1).optional(),
  MEDIA_S3_URL: httpUrlSchema
    .regex(/^[^@?#]*$/, 'Expected a bucket URL without credentials, query or fragment')
    .optional(),
  MEDIA_S3_REGION: z.string().min(1).default('us-east-1'),
  MEDIA_S3_ACCESS_KEY_ID: z.string().default(''),
  MEDIA_S3_SECRET_ACCESS_KEY: z.string().default(''),
  MEDIA_GARAGE_QUOTA_MB: z.coerce.number().int().positive().default(50_000),
  MEDIA_ACCOUNT_QUOTA_MB: z.coerce.number().int().positive().default(1000),
});
type MediaEnvironment = z.output<typeof mediaEnvironmentSchema>;

export interface MediaBucket {
  endpoint: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function checkMediaVariables(environment: MediaEnvironment, context: z.RefinementCtx): void {
  const hasBucket = environment.MEDIA_S3_URL !== undefined;
  const hasDirectory = environment.MEDIA_DIRECTORY !== undefined;
  if (hasBucket === hasDirectory) {
    const message = 'Expected exactly one of MEDIA_DIRECTORY and MEDIA_S3_URL';
    context.addIssue({ code: 'custom', path: ['MEDIA_DIRECTORY'], message });
  }
  for (const name of ['MEDIA_S3_ACCESS_KEY_ID', 'MEDIA_S3_SECRET_ACCESS_KEY'] as const) {
    if (hasBucket && !environment[name]) {
      context.addIssue({ code: 'custom', path: [name], message: 'Required with MEDIA_S3_URL' });
    }
  }
}

export function getMediaBucket(environment: MediaEnvironment): MediaBucket | undefined {
  if (environment.MEDIA_S3_URL === undefined) {
    return undefined;
  }
  return {
    endpoint: environment.MEDIA_S3_URL,
    region: environment.MEDIA_S3_REGION,
    accessKeyId: environment.MEDIA_S3_ACCESS_KEY_ID,
    secretAccessKey: environment.MEDIA_S3_SECRET_ACCESS_KEY,
  };
}

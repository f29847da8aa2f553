import { Logger } from '@nestjs/common';
import { S3mini } from 's3mini';
import { z } from 'zod';
import { ApiError } from '../errors/api-error.js';
import { IMAGE_MEDIA_TYPE } from './image-response.js';
import type { MediaBucket } from './media-environment.js';
import type { MediaStorage } from './media-storage.js';

const REQUEST_TIMEOUT_MS = 10_000;

/** S3 defines no error for a full bucket, so compatible stores use status 507 or a quota code. */
const storeFullErrorSchema = z.union([
  z.object({ status: z.literal(507) }),
  z.object({ code: z.string().endsWith('QuotaExceeded') }),
]);

const logger = new Logger('S3MediaStorage');

function rejectUnavailableStore(error: Error): never {
  logger.error(`A request to MEDIA_S3_URL failed: ${error.message}`);
  if (storeFullErrorSchema.safeParse(error).success) {
    throw new ApiError('MEDIA_STORE_FULL', 'The bucket of MEDIA_S3_URL is full');
  }
  throw new ApiError('SERVICE_UNAVAILABLE', 'The media store is unavailable');
}

export class S3MediaStorage implements MediaStorage {
  private readonly client: S3mini;

  constructor(bucket: MediaBucket) {
    this.client = new S3mini({ ...bucket, requestAbortTimeout: REQUEST_TIMEOUT_MS });
  }

  async writeFile(key: string, content: Buffer): Promise<void> {
    await this.client.putObject(key, content, IMAGE_MEDIA_TYPE).catch(rejectUnavailableStore);
  }

  async readFile(key: string): Promise<Buffer | undefined> {
    const content = await this.client.getObjectArrayBuffer(key).catch(rejectUnavailableStore);
    return content ? Buffer.from(content) : undefined;
  }

  async deleteFile(key: string): Promise<void> {
    await this.client.deleteObject(key).catch(rejectUnavailableStore);
  }

  async checkAccess(): Promise<void> {
    if (!(await this.client.bucketExists())) {
      throw new Error('The bucket of MEDIA_S3_URL is absent, or denies access');
    }
  }
}

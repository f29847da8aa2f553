import { createHash, randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subHours } from 'date-fns';
import pLimit from 'p-limit';
import { SYSTEM_ACTOR } from '../access/actor.js';
import { Clock } from '../clock.js';
import { Config } from '../config.js';
import type { DatabaseClient } from '../database/database-client.js';
import { Database } from '../database/database.js';
import { ApiError, requireFound } from '../errors/api-error.js';
import { WorkLimiter } from '../rate-limits/work-limiter.service.js';
import { TaskRunner } from '../tasks/task-runner.service.js';
import { createImageVariants } from './image-variants.js';
import { getMediaResource, MediaSigner } from './media-signer.service.js';
import { MediaStorage } from './media-storage.js';
import {
  deleteUnreferencedMedia,
  listMediaIds,
  lockOwnMedia,
  sumStoredBytes,
  upsertMedia,
} from './media.repository.js';
import {
  type Media,
  type MediaVariant,
  mediaVariantSchema,
  type SignedRequest,
} from './media.schemas.js';

/** The minimum age at which unreferenced media is deleted. */
const GRACE_PERIOD_HOURS = 24;
const BYTES_PER_MEGABYTE = 1024 * 1024;
const CLEANUP_BATCH_SIZE = 500;
/** An upload holds a pool connection, so a slow media store must not run many at once. */
const MAX_CONCURRENT_UPLOAD_COUNT = 4;

function createFileKey(id: string, variant: MediaVariant): string {
  return `${id}-${variant}.jpg`;
}

@Injectable()
export class MediaService implements OnModuleInit {
  private readonly limitUploads = pLimit(MAX_CONCURRENT_UPLOAD_COUNT);

  constructor(
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly database: Database,
    private readonly mediaSigner: MediaSigner,
    private readonly mediaStorage: MediaStorage,
    private readonly taskRunner: TaskRunner,
    private readonly workLimiter: WorkLimiter,
  ) {}

  onModuleInit(): void {
    this.taskRunner.scheduleTask('delete_unreferenced_media', '40 3 * * *', () =>
      this.cleanUpMedia(),
    );
  }

  /** With `garageId`, the image counts against the garage's quota instead of the uploader's. */
  async uploadImage(uploaderUserId: string, content: Buffer, garageId?: string): Promise<Media> {
    const contentByVariant = await this.workLimiter.runOperation(
      'images',
      { userId: uploaderUserId, garageId },
      () => createImageVariants(content),
    );
    const contentHash = createHash('sha256').update(content).digest('base64url');
    const newMedia = {
      id: randomUUID(),
      uploaderUserId,
      contentHash,
      quotaOwnerId: garageId ?? uploaderUserId,
      byteCount: contentByVariant.full.length + contentByVariant.thumbnail.length,
    };
    try {
      return await this.limitUploads(() =>
        this.database.runTransaction({ userId: uploaderUserId }, async (client) => {
          const { id } = await upsertMedia(client, newMedia, this.clock.getCurrentTime());
          if (id === newMedia.id) {
            await this.checkQuota(client, garageId ? 'garage' : 'account', newMedia.quotaOwnerId);
          }
          for (const variant of mediaVariantSchema.options) {
            await this.mediaStorage.writeFile(
              createFileKey(id, variant),
              contentByVariant[variant],
            );
          }
          return this.mediaSigner.signMedia(id);
        }),
      );
    } catch (error) {
      await this.deleteFiles(newMedia.id);
      throw error;
    }
  }

  readSignedFile(id: string, request: SignedRequest): Promise<Buffer> {
    this.mediaSigner.verifySignature(getMediaResource(id), request);
    return this.getFile(id, request.variant);
  }

  /** Does not check access to `id`. */
  async getFile(id: string, variant: MediaVariant): Promise<Buffer> {
    return requireFound(await this.findFile(id, variant), 'media', { mediaId: id, variant });
  }

  /** Does not check access to `id`. */
  findFile(id: string, variant: MediaVariant): Promise<Buffer | undefined> {
    return this.mediaStorage.readFile(createFileKey(id, variant));
  }

  /** Does not check access to `id`. */
  async findThumbnail(id: string | null): Promise<Buffer | undefined> {
    return id ? this.findFile(id, 'thumbnail') : undefined;
  }

  /** Call it in the transaction that stores a reference to `mediaId`. */
  async requireOwnMedia(client: DatabaseClient, userId: string, mediaId: string): Promise<void> {
    requireFound(await lockOwnMedia(client, userId, mediaId), 'media', { mediaId });
  }

  private async checkQuota(
    client: DatabaseClient,
    ownerKind: 'garage' | 'account',
    quotaOwnerId: string,
  ): Promise<void> {
    const quotaMegabytes = this.config.uploadQuotaMegabytes[ownerKind];
    if ((await sumStoredBytes(client, quotaOwnerId)) > quotaMegabytes * BYTES_PER_MEGABYTE) {
      throw new ApiError(
        'UPLOAD_QUOTA_EXCEEDED',
        `file exceeds the quota of ${quotaMegabytes} MB of ${ownerKind} ${quotaOwnerId}`,
      );
    }
  }

  private async cleanUpMedia(): Promise<void> {
    let mediaIds: string[] = [];
    do {
      mediaIds = await listMediaIds(this.database, mediaIds.at(-1), CLEANUP_BATCH_SIZE);
      await this.cleanUpBatch(mediaIds);
    } while (mediaIds.length === CLEANUP_BATCH_SIZE);
  }

  /** A storage failure rolls the rows back, so the next run deletes their files. */
  private cleanUpBatch(mediaIds: string[]): Promise<void> {
    const cutoff = subHours(this.clock.getCurrentTime(), GRACE_PERIOD_HOURS);
    return this.database.runBulkTransaction(SYSTEM_ACTOR, async (client) => {
      for (const { id } of await deleteUnreferencedMedia(client, mediaIds, cutoff)) {
        await this.deleteFiles(id);
      }
    });
  }

  private async deleteFiles(id: string): Promise<void> {
    for (const variant of mediaVariantSchema.options) {
      await this.mediaStorage.deleteFile(createFileKey(id, variant));
    }
  }
}

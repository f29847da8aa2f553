import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { ApiError, requireFound } from '../common/errors/api-error.js';
import type { IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import { IdempotencyService } from '../common/idempotency/idempotency.service.js';
import { createSinglePage, type Page } from '../common/pagination.js';
import { findJob, lockJob, publishJobChange } from '../jobs/jobs.repository.js';
import { MediaSigner } from '../media/media-signer.service.js';
import { MediaService } from '../media/media.service.js';
import {
  deleteJobPhoto,
  insertJobPhoto,
  type JobPhotoRow,
  listJobPhotos,
  updateJobPhoto,
} from './job-photos.repository.js';
import type { JobPhoto, JobPhotoInput, JobPhotoUpdate } from './job-photos.schemas.js';

const MAX_PHOTOS_PER_JOB = 100;

/** Locks the job within the scope of `staff`. Its subscribers refetch if the transaction commits. */
async function beginJobChange(client: DatabaseClient, staff: Staff, jobId: string): Promise<void> {
  const job = requireFound(await lockJob(client, staff.locationIds, jobId), 'Job');
  await publishJobChange(client, job);
}

@Injectable()
export class JobPhotosService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly idempotencyService: IdempotencyService,
    private readonly mediaService: MediaService,
    private readonly mediaSigner: MediaSigner,
  ) {}

  async listPhotos(staff: Staff, jobId: string): Promise<Page<JobPhoto>> {
    requireFound(await findJob(this.database, staff.locationIds, jobId), 'Job');
    return createSinglePage(await this.loadPhotos(this.database, jobId));
  }

  /** Includes unshared photos. The caller has established access to `jobId`. */
  async loadPhotos(client: DatabaseClient, jobId: string): Promise<JobPhoto[]> {
    const rows = await listJobPhotos(client, jobId);
    return rows.map((row) => this.signPhoto(row));
  }

  addPhoto(
    staff: Staff,
    jobId: string,
    input: JobPhotoInput,
    idempotencyKey: IdempotencyKey,
  ): Promise<JobPhoto> {
    return this.idempotencyService.runTransaction(idempotencyKey, async (client) => {
      await beginJobChange(client, staff, jobId);
      await this.mediaService.requireOwnMedia(client, staff.userId, input.mediaId);
      if ((await listJobPhotos(client, jobId)).length >= MAX_PHOTOS_PER_JOB) {
        throw new ApiError('PHOTO_LIMIT', `A job has at most ${MAX_PHOTOS_PER_JOB} photos`);
      }
      return this.signPhoto(
        await insertJobPhoto(client, jobId, input, this.clock.getCurrentTime()),
      );
    });
  }

  updatePhoto(
    staff: Staff,
    jobId: string,
    photoId: string,
    update: JobPhotoUpdate,
  ): Promise<JobPhoto> {
    return this.database.runTransaction(async (client) => {
      await beginJobChange(client, staff, jobId);
      const row = await updateJobPhoto(client, jobId, photoId, update);
      return this.signPhoto(requireFound(row, 'Photo'));
    });
  }

  deletePhoto(staff: Staff, jobId: string, photoId: string): Promise<void> {
    return this.database.runTransaction(async (client) => {
      await beginJobChange(client, staff, jobId);
      requireFound(await deleteJobPhoto(client, jobId, photoId), 'Photo');
    });
  }

  private signPhoto(row: JobPhotoRow): JobPhoto {
    return { ...row, media: this.mediaSigner.signMedia(row.mediaId) };
  }
}

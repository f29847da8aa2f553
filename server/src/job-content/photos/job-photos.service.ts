import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError, requireFound } from '../../common/errors/api-error.js';
import { MediaService } from '../../common/media/media.service.js';
import { createSinglePage, type Page } from '../../common/pagination.js';
import { lockJob, requireJob } from '../../jobs/job-access.js';
import { publishJobChange } from '../../jobs/jobs.repository.js';
import {
  deleteJobPhoto,
  insertJobPhoto,
  listJobPhotos,
  updateJobPhoto,
} from './job-photos.repository.js';
import type { JobPhoto, JobPhotoInput, JobPhotoUpdate } from './job-photos.schemas.js';
import { PhotoFilesService } from './photo-files.service.js';

const MAX_PHOTOS_PER_JOB = 100;

/** Locks the job within the scope of `staff`. Its subscribers refetch if the transaction commits. */
async function beginJobChange(client: DatabaseClient, staff: Staff, jobId: string): Promise<void> {
  const job = await lockJob(client, staff, jobId);
  await publishJobChange(client, job);
}

@Injectable()
export class JobPhotosService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly mediaService: MediaService,
    private readonly photoFilesService: PhotoFilesService,
  ) {}

  async listPhotos(staff: Staff, jobId: string): Promise<Page<JobPhoto>> {
    await requireJob(this.database, staff, jobId);
    const rows = await listJobPhotos(this.database, jobId);
    return createSinglePage(
      rows.map((row) => this.photoFilesService.signStaffPhoto(staff.id, row)),
    );
  }

  addPhoto(staff: Staff, jobId: string, input: JobPhotoInput): Promise<JobPhoto> {
    return this.database.runTransaction(staff, async (client) => {
      await beginJobChange(client, staff, jobId);
      await this.mediaService.requireOwnMedia(client, staff.userId, input.mediaId);
      if ((await listJobPhotos(client, jobId)).length >= MAX_PHOTOS_PER_JOB) {
        throw new ApiError(
          'PHOTO_LIMIT',
          `jobId ${jobId} has the maximum of ${MAX_PHOTOS_PER_JOB} photos`,
        );
      }
      const row = await insertJobPhoto(client, jobId, input, this.clock.getCurrentTime());
      return this.photoFilesService.signStaffPhoto(staff.id, row);
    });
  }

  updatePhoto(
    staff: Staff,
    jobId: string,
    photoId: string,
    update: JobPhotoUpdate,
  ): Promise<JobPhoto> {
    return this.database.runTransaction(staff, async (client) => {
      await beginJobChange(client, staff, jobId);
      const row = await updateJobPhoto(client, jobId, photoId, update);
      return this.photoFilesService.signStaffPhoto(
        staff.id,
        requireFound(row, 'photo', { photoId }),
      );
    });
  }

  deletePhoto(staff: Staff, jobId: string, photoId: string): Promise<void> {
    return this.database.runTransaction(staff, async (client) => {
      await beginJobChange(client, staff, jobId);
      requireFound(await deleteJobPhoto(client, jobId, photoId), 'photo', { photoId });
    });
  }
}

import type { Staff } from '../../src/common/access/session.js';
import { Database } from '../../src/common/database/database.js';
import { requireFound } from '../../src/common/errors/api-error.js';
import { DEFAULT_ITEM_NAMES } from '../../src/job-content/inspections/inspection-rules.js';
import { linkLineItem } from '../../src/job-content/inspections/inspections.repository.js';
import type { InspectionResult } from '../../src/job-content/inspections/inspections.schemas.js';
import { InspectionsService } from '../../src/job-content/inspections/inspections.service.js';
import { JobPhotosService } from '../../src/job-content/photos/job-photos.service.js';
import { JobsService } from '../../src/jobs/jobs.service.js';
import type { DevApp } from '../create-dev-app.js';

const URGENT_ITEM_NAME = 'Front brakes';

const RESULTS: InspectionResult[] = [
  {
    name: URGENT_ITEM_NAME,
    rating: 'urgent',
    note: 'Pads are down to 2 mm and have begun to score the discs.',
  },
  {
    name: 'Rear tyres',
    rating: 'advisory',
    note: '4 mm of tread left. Replace before next winter.',
  },
  { name: 'Wipers and glass', rating: 'advisory', note: 'The driver’s blade leaves streaks.' },
];

/** A shared report, whose urgent finding has the job's shared photos and its first line. */
export async function seedInspection(
  { app }: DevApp,
  advisor: Staff,
  jobId: string,
): Promise<void> {
  const inspectionsService = app.get(InspectionsService);
  const photosService = app.get(JobPhotosService);
  const job = await app.get(JobsService).getJob(advisor, jobId);
  for (const result of RESULTS) {
    await inspectionsService.recordResult(advisor, job.id, result);
  }
  const { items: photos } = await photosService.listPhotos(advisor, job.id);
  for (const { id } of photos.filter((photo) => photo.isShared)) {
    await photosService.updatePhoto(advisor, job.id, id, { inspectionItemName: URGENT_ITEM_NAME });
  }
  const line = requireFound(job.lineItems[0], 'line item', { jobId: job.id });
  await linkLineItem(app.get(Database), job.id, URGENT_ITEM_NAME, line.id);
  await inspectionsService.markRemainingGood(advisor, job.id, DEFAULT_ITEM_NAMES);
  await inspectionsService.shareInspection(advisor, job.id);
}

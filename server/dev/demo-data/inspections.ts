import type { Staff } from '../../src/common/access/session.js';
import { requireFound } from '../../src/common/errors/api-error.js';
import { Database } from '../../src/common/database/database.js';
import { DEFAULT_ITEM_NAMES } from '../../src/inspections/inspection-rules.js';
import { linkLineItem } from '../../src/inspections/inspections.repository.js';
import type { InspectionResult } from '../../src/inspections/inspections.schemas.js';
import { InspectionsService } from '../../src/inspections/inspections.service.js';
import { JobPhotosService } from '../../src/job-photos/job-photos.service.js';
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

/** Shares an inspection of the newest job, which is the demo owner's open one. */
export async function seedInspection({ app }: DevApp, advisor: Staff): Promise<void> {
  const inspectionsService = app.get(InspectionsService);
  const jobsService = app.get(JobsService);
  const photosService = app.get(JobPhotosService);
  const { items: jobs } = await jobsService.listJobs(advisor, { limit: 1 });
  const job = await jobsService.getJob(advisor, requireFound(jobs[0], 'Job').id);
  for (const result of RESULTS) {
    await inspectionsService.recordResult(advisor, job.id, result, null);
  }
  const { items: photos } = await photosService.listPhotos(advisor, job.id);
  for (const { id } of photos.filter((photo) => photo.isShared)) {
    await photosService.updatePhoto(advisor, job.id, id, { inspectionItemName: URGENT_ITEM_NAME });
  }
  const line = requireFound(job.lineItems[0], 'Line item');
  await linkLineItem(app.get(Database), job.id, URGENT_ITEM_NAME, line.id);
  await inspectionsService.markRemainingGood(advisor, job.id, DEFAULT_ITEM_NAMES, null);
  await inspectionsService.shareInspection(advisor, job.id);
}

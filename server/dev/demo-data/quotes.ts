import { subDays } from 'date-fns';
import type { Staff } from '../../src/common/access/session.js';
import { EstimatesService } from '../../src/jobs/estimates/estimates.service.js';
import { JobsService } from '../../src/jobs/jobs.service.js';
import { LineGroupsService } from '../../src/jobs/work/line-groups.service.js';
import { LineItemsService } from '../../src/jobs/work/line-items.service.js';
import { QuotesService } from '../../src/workflows/quotes/quotes.service.js';
import type { DevApp } from '../create-dev-app.js';

const LINES = [
  { kind: 'labour', description: 'Replace timing belt and water pump', qty: 4, unitPrice: 120 },
  { kind: 'part', description: 'Timing belt kit with water pump', qty: 1, unitPrice: 289 },
] as const;

/** Seeds an unanswered quote at the location of `jobId`. */
export async function seedQuote(
  { app, clock }: DevApp,
  advisor: Staff,
  jobId: string,
): Promise<void> {
  clock.setTime(subDays(new Date(), 4));
  const { id } = await app.get(QuotesService).createQuote(advisor, {
    locationId: (await app.get(JobsService).getJob(advisor, jobId)).locationId,
    newCustomer: { name: 'Yusuf Demir', phone: '+16475550197' },
    vehicleDescription: '2015 Volkswagen Golf TDI',
    complaint: 'Asked for a price on the timing belt',
  });
  const group = await app
    .get(LineGroupsService)
    .createLineGroup(advisor, id, { title: 'Timing belt' });
  for (const line of LINES) {
    await app.get(LineItemsService).createLineItem(advisor, id, { ...line, groupId: group.id });
  }
  await app.get(EstimatesService).sendEstimate(advisor, id, {});
  clock.resetTime();
}

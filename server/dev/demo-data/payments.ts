import { TZDate } from '@date-fns/tz';
import { max, startOfDay, subMinutes } from 'date-fns';
import { PaymentRecorder } from '../../src/billing/payment-recorder.service.js';
import { JobsService } from '../../src/jobs/jobs.service.js';
import { sumDecimals } from '../../src/pricing/decimals.js';
import type { DevApp } from '../create-dev-app.js';
import { DEMO_TIME_ZONE } from './calendar.js';
import type { DemoGarage } from './garages.js';

const CASH_AMOUNT = 60;

/** Records a payment split between cash and card, and a deposit by transfer, at the main location. */
export async function seedTodayPayments(
  { app, clock }: DevApp,
  { admin, advisor, mainLocation }: DemoGarage,
): Promise<void> {
  const recorder = app.get(PaymentRecorder);
  const now = TZDate.tz(DEMO_TIME_ZONE);
  const query = { locationId: mainLocation.id, isOpen: true, limit: 100 };
  const { items: jobs } = await app.get(JobsService).listJobs(admin, query);
  const invoice = jobs.findLast(({ stage }) => stage === 'ready')?.invoice;
  const depositJob = jobs.findLast(({ stage }) => stage === 'in_progress');
  if (!invoice || !depositJob) {
    throw new Error(`locationId ${mainLocation.id} lacks a job in stage ready or in_progress`);
  }

  clock.setTime(max([startOfDay(now), subMinutes(now, 70)]));
  await recorder.recordDeposit(admin, depositJob.id, { amount: 250, method: 'transfer' });
  clock.setTime(max([startOfDay(now), subMinutes(now, 25)]));
  await recorder.recordPayment(advisor, invoice.id, { amount: CASH_AMOUNT, method: 'cash' });
  const amount = sumDecimals([invoice.balance, -CASH_AMOUNT]);
  await recorder.recordPayment(advisor, invoice.id, { amount, method: 'card' });
}

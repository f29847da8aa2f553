import { Injectable } from '@nestjs/common';
import { isAfter } from 'date-fns';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { requireFound } from '../../common/errors/api-error.js';
import { listLocationsById } from '../../garages/locations/locations.repository.js';
import { formatMessageTime } from '../../notifications/message-time-rules.js';
import { hasCustomerMessage } from '../../notifications/notifications.repository.js';
import { calculateJobBalance } from '../job-balance-rules.js';
import { JobNotifier, type SmsAmount } from '../job-notifier.service.js';
import { findJobInvoice, getJobView, type JobParties } from '../job-views.repository.js';
import type { JobRow } from '../jobs.repository.js';
import type { StageChange } from '../stage-events.repository.js';
import { isBeforeStage, isWorkComplete } from '../stage-rules.js';
import { getPricingSettings } from '../taxes/job-tax-rules.js';
import { calculateApprovedTotal } from '../work/approval-rules.js';
import { createPaymentLabel } from './payment-label-rules.js';
import { createStageMessage } from './stage-message-rules.js';

export interface StageUpdate extends StageChange {
  /** True when staff revert their previous move. */
  isCorrection?: boolean;
  /** The total of the estimate that causes a move to `awaiting_approval`. */
  estimateTotal?: number;
}

async function findStageAmount(
  client: DatabaseClient,
  jobId: string,
  { stage, estimateTotal }: StageUpdate,
  parties: JobParties,
): Promise<SmsAmount | undefined> {
  if (stage === 'awaiting_approval') {
    const value = estimateTotal ?? (await getJobView(client, jobId)).pendingEstimateTotal;
    return value === null ? undefined : { label: 'Total', value };
  }
  if (!isWorkComplete(stage)) {
    return undefined;
  }
  const job = await getJobView(client, jobId);
  const approvedTotal = calculateApprovedTotal(job.lineAmounts, getPricingSettings(job));
  const { amountDue } = calculateJobBalance(job, approvedTotal);
  if (amountDue <= 0) {
    return undefined;
  }
  const invoice = parties.hasPaymentTerms ? await findJobInvoice(client, jobId) : undefined;
  return { label: createPaymentLabel(parties, invoice), value: amountDue };
}

/** Notifies the customer of a new stage or promised time. `job` is the row before the change. */
@Injectable()
export class ProgressNotifier {
  constructor(private readonly jobNotifier: JobNotifier) {}

  async notifyStageChange(
    client: DatabaseClient,
    job: JobRow,
    update: StageUpdate,
    parties: JobParties,
  ): Promise<void> {
    const { text, smsText } = createStageMessage(job, update, parties);
    const message = {
      kind: 'stage_changed',
      text: update.note && !update.isNoteInternal ? `${text} ${update.note}` : text,
      smsText,
      smsAmount:
        smsText === null ? undefined : await findStageAmount(client, job.id, update, parties),
    };
    await this.jobNotifier.notifyCustomer(client, job, message, parties);
  }

  /** Sends a delay, and any change after a sent delay, because that message is then outdated. */
  async notifyPromisedTime(client: DatabaseClient, job: JobRow, promisedAt: string): Promise<void> {
    const kind = 'promised_time_changed';
    const { id: refId, customerId, locationId } = job;
    const isDelay = job.promisedAt !== null && isAfter(promisedAt, job.promisedAt);
    const shouldNotify =
      isBeforeStage(job.stage, 'ready') &&
      (isDelay || (await hasCustomerMessage(client, { kind, refId, customerId })));
    if (!shouldNotify) {
      return;
    }
    const [location] = await listLocationsById(client, [locationId]);
    const time = formatMessageTime(promisedAt, requireFound(location, 'location', { locationId }));
    const text = `Job ${job.number} is ${isDelay ? 'delayed, ' : ''}now due ${time}.`;
    await this.jobNotifier.notifyCustomer(client, job, { kind, text, smsText: text });
  }
}

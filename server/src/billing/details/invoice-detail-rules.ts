import { getCalendarDate } from '../../common/calendar.js';
import {
  type IntervalSources,
  listDefaultReminders,
} from '../../customers/reminders/service-interval-rules.js';
import type { Estimate } from '../../jobs/estimates/estimates.schemas.js';
import { isCustomerAnswer } from '../../jobs/estimates/withdrawal-rules.js';
import type { Job } from '../../jobs/jobs.schemas.js';
import { isWorkComplete } from '../../jobs/stage-rules.js';
import type { StoredInvoiceLine } from '../invoices.schemas.js';
import { type InvoiceDetails, invoiceDetailsSchema } from './invoice-details.schemas.js';

export interface BilledWork {
  lines: StoredInvoiceLine[];
  /** Newest first. */
  estimates: Estimate[];
}

/** `reminders` are those that delivery stored. */
export type DetailSources = Omit<InvoiceDetails, 'supplyDate' | 'approvals'> &
  Pick<
    Job,
    | 'customerName'
    | 'timeZone'
    | 'stage'
    | 'stageChangedAt'
    | 'isOpen'
    | 'odometerIn'
    | 'odometerUnit'
  >;

function listApprovals(estimates: Estimate[], customerName: string): InvoiceDetails['approvals'] {
  return estimates.toReversed().flatMap((estimate) => {
    const { status, responseChannel: channel, respondedAt: at, respondedByName } = estimate;
    if (status !== 'approved' || !channel || !at) {
      return [];
    }
    const isRecorded = !isCustomerAnswer(estimate);
    return {
      byName: isRecorded ? customerName : (respondedByName ?? customerName),
      recordedByName: isRecorded ? respondedByName : null,
      channel,
      at,
      total: (estimate.partialApproval ?? estimate).total,
    };
  });
}

export function createInvoiceDetails(
  sources: DetailSources,
  intervalSources: IntervalSources,
  estimates: Estimate[],
  issuedAt: Date,
): InvoiceDetails {
  const { stage, stageChangedAt, timeZone, odometerIn } = sources;
  const suppliedAt = isWorkComplete(stage) ? new Date(stageChangedAt) : issuedAt;
  const supplyDate = getCalendarDate(suppliedAt, timeZone);
  return invoiceDetailsSchema.parse({
    ...sources,
    supplyDate,
    approvals: listApprovals(estimates, sources.customerName),
    reminders: sources.isOpen
      ? listDefaultReminders(intervalSources, supplyDate, odometerIn)
      : sources.reminders,
  });
}

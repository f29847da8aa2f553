import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { ApiError } from '../common/errors/api-error.js';
import { priceApprovedWork, priceWork } from '../jobs/estimates/estimate-rules.js';
import { rejectInvoicedJob } from '../jobs/job-access.js';
import type { JobRow } from '../jobs/jobs.repository.js';
import { listUnapprovedLines } from '../jobs/work/approval-rules.js';
import { getJobWork } from '../jobs/work/job-work.repository.js';
import { validateExpectedTotal } from '../jobs/work/limit-rules.js';
import { declineLine, isUnapproved, transformLines } from '../jobs/work/line-rules.js';
import { createDeclineMover, WorkWriter } from '../jobs/work/work-writer.service.js';
import { type PricedLine, pricedLineSchema, type Totals } from '../pricing/pricing.schemas.js';
import { calculateLineTotal } from '../pricing/total-rules.js';
import type { InvoiceInput } from './invoices.schemas.js';

/** A capped discount is billed as one amount, so that `qty` times `unitPrice` is always `total`. */
function createInvoiceLine(line: PricedLine): PricedLine {
  const isCapped = line.total !== calculateLineTotal(line.qty, line.unitPrice);
  return pricedLineSchema.parse(isCapped ? { ...line, qty: 1, unitPrice: line.total } : line);
}

@Injectable()
export class BillingService {
  constructor(private readonly workWriter: WorkWriter) {}

  /** Returns what an invoice bills, and declines the work that it omits. `job` must be locked. */
  async prepareBilling(
    client: DatabaseClient,
    staff: Staff,
    job: JobRow,
    { shouldOmitUnapprovedLines, expectedJobTotal }: InvoiceInput,
  ): Promise<{ lines: PricedLine[]; totals: Totals }> {
    await rejectInvoicedJob(client, job);
    const work = await getJobWork(client, job);
    const unapprovedCount = listUnapprovedLines(work.lines).length;
    if (unapprovedCount > 0 && !shouldOmitUnapprovedLines) {
      throw new ApiError(
        'UNAPPROVED_LINES',
        `Job ${job.number} has ${unapprovedCount} unapproved lines. Approve them or set shouldOmitUnapprovedLines.`,
      );
    }
    validateExpectedTotal(
      'expectedJobTotal',
      expectedJobTotal,
      priceWork(work, isUnapproved).total,
    );
    const approvedWork = priceApprovedWork(work);
    if (!approvedWork) {
      throw new ApiError('NO_APPROVED_LINES', `Job ${job.number} has no approved line`);
    }
    if (unapprovedCount > 0) {
      const newLines = transformLines(work.lines, isUnapproved, declineLine);
      await this.workWriter.saveLines(client, createDeclineMover(staff), work.lines, newLines);
      await this.workWriter.publishWork(client, staff, job);
    }
    return { lines: approvedWork.lines.map(createInvoiceLine), totals: approvedWork };
  }
}

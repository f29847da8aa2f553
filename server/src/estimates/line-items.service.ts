import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { ApiError, FieldError, requireFound } from '../common/errors/api-error.js';
import type { IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import { IdempotencyService } from '../common/idempotency/idempotency.service.js';
import { MAX_TOTAL, sumDecimals } from '../common/money.js';
import { type JobRow, lockJob, publishJobChange } from '../jobs/jobs.repository.js';
import { calculateActiveSubtotal } from './estimate-rules.js';
import { retractPendingEstimate } from './estimates.repository.js';
import { rejectInvoicedJob } from './job-guards.js';
import {
  deleteLineItem,
  findLineItem,
  insertLineItem,
  listLineItems,
  updateLineItem,
} from './line-items.repository.js';
import {
  type LineItem,
  type LineItemInput,
  type LineItemUpdate,
  MAX_LINE_COUNT,
  type StockConfirmation,
} from './line-items.schemas.js';
import { PartUsageService } from './part-usage.service.js';

function validateLineKind({
  kind,
  unitPrice,
  isOptional,
}: Pick<LineItemInput, 'kind' | 'unitPrice' | 'isOptional'>): void {
  if (isOptional && kind === 'discount') {
    throw new FieldError('VALIDATION_FAILED', 'isOptional', 'Not allowed for a discount');
  }
  const isNegative = unitPrice < 0;
  if (isNegative !== (kind === 'discount')) {
    throw new FieldError(
      'VALIDATION_FAILED',
      'unitPrice',
      'Must be negative exactly for a discount',
    );
  }
}

@Injectable()
export class LineItemsService {
  constructor(
    private readonly database: Database,
    private readonly idempotencyService: IdempotencyService,
    private readonly partUsageService: PartUsageService,
  ) {}

  createLineItem(
    staff: Staff,
    jobId: string,
    input: LineItemInput,
    idempotencyKey: IdempotencyKey,
  ): Promise<LineItem> {
    return this.idempotencyService.runTransaction(idempotencyKey, async (client) => {
      const job = requireFound(await lockJob(client, staff.locationIds, jobId), 'Job');
      return this.addLineItem(client, staff, job, input);
    });
  }

  /** The caller holds the lock of `job`. */
  async addLineItem(
    client: DatabaseClient,
    staff: Staff,
    job: JobRow,
    input: LineItemInput,
  ): Promise<LineItem> {
    rejectInvoicedJob(job);
    validateLineKind(input);
    const line = requireFound(await insertLineItem(client, job.id, input), 'Part or service');
    await this.completeChange(client, job);
    return this.partUsageService.setLineUsage(client, staff, line, { isUsed: false, ...input });
  }

  updateLineItem(
    staff: Staff,
    lineItemId: string,
    { confirmNegativeStock, ...update }: LineItemUpdate,
  ): Promise<LineItem> {
    return this.database.runTransaction(async (client) => {
      const { job, line } = await this.lockLineItem(client, staff, lineItemId);
      rejectInvoicedJob(job);
      const values = { ...line, ...update };
      if (line.status !== 'declined' && isDeepStrictEqual(values, line)) {
        return line;
      }
      validateLineKind(values);
      const delta = sumDecimals([line.qty, -values.qty]);
      if (line.isUsed && delta !== 0) {
        await this.partUsageService.moveLineStock(client, staff, line, {
          delta,
          confirmNegativeStock,
        });
      }
      await this.supersedeEstimateOf(client, line);
      const updatedLine = await updateLineItem(client, values);
      await this.completeChange(client, job);
      return updatedLine;
    });
  }

  deleteLineItem(staff: Staff, lineItemId: string): Promise<void> {
    return this.database.runTransaction(async (client) => {
      const { job, line } = await this.lockLineItem(client, staff, lineItemId);
      rejectInvoicedJob(job);
      await this.partUsageService.setLineUsage(client, staff, line, { isUsed: false });
      await this.supersedeEstimateOf(client, line);
      await deleteLineItem(client, lineItemId);
      await this.completeChange(client, job);
    });
  }

  setLineUsage(
    staff: Staff,
    lineItemId: string,
    usage: StockConfirmation & { isUsed: boolean },
  ): Promise<LineItem> {
    return this.database.runTransaction(async (client) => {
      const { job, line } = await this.lockLineItem(client, staff, lineItemId);
      await publishJobChange(client, job);
      return this.partUsageService.setLineUsage(client, staff, line, usage);
    });
  }

  /** Locks the line's job, then reads the line again, because it may have changed while waiting. */
  private async lockLineItem(
    client: DatabaseClient,
    staff: Staff,
    lineItemId: string,
  ): Promise<{ job: JobRow; line: LineItem }> {
    const { jobId } = requireFound(await findLineItem(client, lineItemId), 'Line item');
    const job = requireFound(await lockJob(client, staff.locationIds, jobId), 'Line item');
    return { job, line: requireFound(await findLineItem(client, lineItemId), 'Line item') };
  }

  private async supersedeEstimateOf(client: DatabaseClient, line: LineItem): Promise<void> {
    if (line.status === 'sent' || line.status === 'approved') {
      await retractPendingEstimate(client, line.jobId, 'superseded');
    }
  }

  /** Checks the limits that apply to a job's lines as a whole. A failure rolls the change back. */
  private async completeChange(client: DatabaseClient, job: JobRow): Promise<void> {
    const lines = await listLineItems(client, job.id);
    const subtotal = calculateActiveSubtotal(lines);
    if (lines.length > MAX_LINE_COUNT) {
      throw new ApiError('LINE_LIMIT', `A job has at most ${MAX_LINE_COUNT} lines`);
    }
    if (subtotal < 0) {
      throw new ApiError('NEGATIVE_TOTAL', `The subtotal would be ${subtotal}`);
    }
    if (subtotal > MAX_TOTAL) {
      throw new ApiError('TOTAL_LIMIT', `The subtotal would be above ${MAX_TOTAL}`);
    }
    await publishJobChange(client, job);
  }
}

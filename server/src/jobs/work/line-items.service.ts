import { Injectable } from '@nestjs/common';
import { createStockMover } from '../../catalog/inventory/stock-rules.js';
import type { Staff } from '../../common/access/session.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { requireFound } from '../../common/errors/api-error.js';
import { isAdjustment } from '../../pricing/line-total-rules.js';
import { lockJob, rejectInvoicedJob } from '../job-access.js';
import { type JobRow, publishJobChange } from '../jobs.repository.js';
import { rejectQuote } from '../quotes/quote-guards.js';
import { getJobPricing } from '../taxes/job-taxes.repository.js';
import { removeLine } from './approval-rules.js';
import type { JobWork } from './group-rules.js';
import { getJobWork } from './job-work.repository.js';
import { validateApprovalLimit } from './limit-rules.js';
import { hasOnlyLineDetails, validateLineDetails } from './line-detail-rules.js';
import { createLineEdit, validateLineAmounts } from './line-input-rules.js';
import { insertGroupedLine, resolveGroupId } from './line-insertion.js';
import { findLineItem, type LineInsertion, updateLineDetails } from './line-items.repository.js';
import type {
  LineItem,
  LineItemInput,
  LineItemUpdate,
  StockConfirmation,
} from './line-items.schemas.js';
import {
  authorizeLineCreation,
  authorizeLineEdit,
  authorizeLineRemoval,
  isUnpricedAfterUpdate,
  isUnpricedInput,
} from './line-permissions.js';
import { applyLineEdit, type LineRow } from './line-rules.js';
import { PartUsageService } from './part-usage.service.js';
import { createLineChange } from './work-change-rules.js';
import { listJobCardLines } from './work-summary-rules.js';
import { WorkWriter } from './work-writer.service.js';

function getLineById<Line extends { id: string }>(lines: Line[], lineItemId: string): Line {
  return requireFound(
    lines.find(({ id }) => id === lineItemId),
    'line item',
    { lineItemId },
  );
}

/** Publishes a change that affects no estimate, and returns the stored line. */
async function publishLine(
  client: DatabaseClient,
  job: JobRow,
  lineItemId: string,
): Promise<LineItem> {
  await publishJobChange(client, job);
  return getLineById(listJobCardLines(await getJobWork(client, job)), lineItemId);
}

@Injectable()
export class LineItemsService {
  constructor(
    private readonly database: Database,
    private readonly partUsageService: PartUsageService,
    private readonly workWriter: WorkWriter,
  ) {}

  createLineItem(staff: Staff, jobId: string, input: LineItemInput): Promise<LineItem> {
    return this.database.runTransaction(staff, async (client) => {
      const job = await lockJob(client, staff, jobId);
      const { currency } = await getJobPricing(client, jobId);
      validateLineAmounts(input, currency);
      validateLineDetails(input.kind, input, currency);
      await authorizeLineCreation(client, staff, job, input);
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
    const isUnpriced = await isUnpricedInput(client, staff, input);
    const [line] = await this.addLineItems(client, staff, job, [{ ...input, isUnpriced }]);
    return requireFound(line, 'inserted line item', { jobId: job.id });
  }

  /** The caller holds the lock of `job`. */
  async addLineItems(
    client: DatabaseClient,
    staff: Staff,
    job: JobRow,
    inputs: LineInsertion[],
  ): Promise<LineItem[]> {
    await rejectInvoicedJob(client, job);
    const { currency } = await getJobPricing(client, job.id);
    for (const input of inputs) {
      if (input.isUsed) {
        rejectQuote(job);
      }
      const line = await insertGroupedLine(client, job, input, currency);
      const mover = createStockMover(staff, input);
      await this.partUsageService.setLineUsage(client, mover, [line], input.isUsed ?? false);
    }
    const work = await this.workWriter.publishWork(client, staff, job);
    const previousWork = { ...work, lines: work.lines.slice(0, -inputs.length) };
    validateApprovalLimit(previousWork, work.lines, 'taxable');
    const insertedLines = work.lines.slice(-inputs.length);
    await recordChange(client, ...insertedLines.map((after) => createLineChange({ after })));
    return listJobCardLines(work).slice(-inputs.length);
  }

  updateLineItem(staff: Staff, lineItemId: string, update: LineItemUpdate): Promise<LineItem> {
    return this.database.runTransaction(staff, async (client) => {
      const { job, work, line } = await this.lockLineItem(client, staff, lineItemId);
      await rejectInvoicedJob(client, job);
      validateLineAmounts(update, work.pricing.currency, line);
      validateLineDetails(line.kind, update, work.pricing.currency, line.unitCost);
      const { partNumber, partCondition, unitCost } = { ...line, ...update };
      const details = { partNumber, partCondition, unitCost };
      await updateLineDetails(client, { ...line, ...details });
      if (hasOnlyLineDetails(update)) {
        await recordChange(
          client,
          createLineChange({ before: line, after: { ...line, ...details } }),
        );
        return publishLine(client, job, lineItemId);
      }
      const isUnpriced = await isUnpricedAfterUpdate(client, staff, line, update);
      const edit = { ...createLineEdit(line, update), ...details, isUnpriced };
      const isWork = !isAdjustment(line);
      const groupId = await resolveGroupId(client, job.id, { ...line, ...update }, isWork);
      const editedLine = { ...line, ...edit, groupId };
      await authorizeLineEdit(client, staff, job, { lines: work.lines, line, editedLine });
      const newLines = applyLineEdit(work.lines, line, { ...edit, groupId }, work.pricing);
      validateApprovalLimit(work, newLines, groupId === line.groupId ? 'id' : 'groupId');
      const mover = createStockMover(staff, update);
      await this.workWriter.saveLines(client, mover, work.lines, newLines);
      const newWork = await this.workWriter.publishWork(client, staff, job);
      return getLineById(listJobCardLines(newWork), lineItemId);
    });
  }

  deleteLineItem(staff: Staff, lineItemId: string): Promise<void> {
    return this.database.runTransaction(staff, async (client) => {
      const { job, work, line } = await this.lockLineItem(client, staff, lineItemId);
      await rejectInvoicedJob(client, job);
      await authorizeLineRemoval(client, staff, [line]);
      const newLines = removeLine(work.lines, line, work.pricing);
      validateApprovalLimit(work, newLines, 'id');
      await this.workWriter.saveLines(client, createStockMover(staff), work.lines, newLines);
      await this.workWriter.publishWork(client, staff, job);
    });
  }

  setLineUsage(
    staff: Staff,
    lineItemId: string,
    usage: StockConfirmation & { isUsed: boolean },
  ): Promise<LineItem> {
    return this.database.runTransaction(staff, async (client) => {
      const { job, line } = await this.lockLineItem(client, staff, lineItemId);
      rejectQuote(job);
      const mover = createStockMover(staff, usage);
      await this.partUsageService.setLineUsage(client, mover, [line], usage.isUsed);
      return publishLine(client, job, lineItemId);
    });
  }

  /** Locks the line's job, then rereads the line, which may have changed during the lock wait. */
  private async lockLineItem(
    client: DatabaseClient,
    staff: Staff,
    lineItemId: string,
  ): Promise<{ job: JobRow; work: JobWork; line: LineRow }> {
    const { jobId } = requireFound(await findLineItem(client, lineItemId), 'line item', {
      lineItemId,
    });
    const job = await lockJob(client, staff, jobId, {
      resourceName: 'line item',
      lookup: { lineItemId },
    });
    const work = await getJobWork(client, job);
    return { job, work, line: getLineById(work.lines, lineItemId) };
  }
}

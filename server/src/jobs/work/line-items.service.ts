import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { createStockMover } from '../../catalog/inventory/stock-rules.js';
import type { Staff } from '../../common/access/session.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { requireFound } from '../../common/errors/api-error.js';
import { calculateLineTotal, isDiscount } from '../../pricing/total-rules.js';
import { lockJob, rejectInvoicedJob } from '../job-access.js';
import { type JobRow, publishJobChange } from '../jobs.repository.js';
import { removeLine } from './approval-rules.js';
import type { JobWork } from './group-rules.js';
import { getJobWork } from './job-work.repository.js';
import { validateLineKind, validateRegrouping } from './limit-rules.js';
import { insertLineGroup, updateLineGroup } from './line-groups.repository.js';
import { findLineItem, insertLineItem } from './line-items.repository.js';
import type {
  LineItem,
  LineItemInput,
  LineItemUpdate,
  StockConfirmation,
} from './line-items.schemas.js';
import { applyLineEdit, type LineRow } from './line-rules.js';
import { PartUsageService } from './part-usage.service.js';
import { listJobCardLines } from './work-summary-rules.js';
import { WorkWriter } from './work-writer.service.js';

function getLineById<Line extends { id: string }>(lines: Line[], lineItemId: string): Line {
  return requireFound(
    lines.find(({ id }) => id === lineItemId),
    'line item',
    { lineItemId },
  );
}

/** Returns the ID of the line's group, which it inserts for labour or a part without `groupId`. */
async function resolveGroupId(
  client: DatabaseClient,
  jobId: string,
  { kind, groupId, isOptional }: Pick<LineItemInput, 'kind' | 'groupId' | 'isOptional'>,
): Promise<string | null> {
  if (!groupId) {
    return isDiscount({ kind }) ? null : (await insertLineGroup(client, jobId, { isOptional })).id;
  }
  const update = isDiscount({ kind }) ? {} : { isOptional };
  return requireFound(await updateLineGroup(client, jobId, groupId, update), 'line group', {
    groupId,
    jobId,
  }).id;
}

async function insertGroupedLine(
  client: DatabaseClient,
  { id: jobId, locationId }: JobRow,
  input: LineItemInput,
): Promise<LineRow> {
  validateLineKind(input.kind, input);
  const groupId = await resolveGroupId(client, jobId, input);
  const isLoneLine = groupId !== null && !input.groupId;
  const line = await insertLineItem(client, jobId, {
    ...input,
    id: isLoneLine ? groupId : randomUUID(),
    groupId,
    total: calculateLineTotal(input.qty, input.unitPrice),
    status: isDiscount(input) ? 'approved' : 'draft',
  });
  const { partId, serviceId } = input;
  return requireFound(line, 'part or service', {
    ...(partId && { partId }),
    ...(serviceId && { serviceId }),
    locationId,
  });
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
    const [line] = await this.addLineItems(client, staff, job, [input]);
    return requireFound(line, 'inserted line item', { jobId: job.id });
  }

  /** The caller holds the lock of `job`. */
  async addLineItems(
    client: DatabaseClient,
    staff: Staff,
    job: JobRow,
    inputs: LineItemInput[],
  ): Promise<LineItem[]> {
    await rejectInvoicedJob(client, job);
    for (const input of inputs) {
      const line = await insertGroupedLine(client, job, input);
      const mover = createStockMover(staff, input);
      await this.partUsageService.setLineUsage(client, mover, [line], input.isUsed ?? false);
    }
    const work = await this.workWriter.publishWork(client, staff, job);
    return listJobCardLines(work).slice(-inputs.length);
  }

  updateLineItem(staff: Staff, lineItemId: string, update: LineItemUpdate): Promise<LineItem> {
    return this.database.runTransaction(staff, async (client) => {
      const { job, work, line } = await this.lockLineItem(client, staff, lineItemId);
      await rejectInvoicedJob(client, job);
      validateLineKind(line.kind, update);
      const groupId = await resolveGroupId(client, job.id, { ...line, ...update });
      const newLines = applyLineEdit(work.lines, line, { ...update, groupId });
      if (groupId !== line.groupId) {
        validateRegrouping(work, newLines, groupId);
      }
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
      const newLines = removeLine(work.lines, line);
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
      const mover = createStockMover(staff, usage);
      await this.partUsageService.setLineUsage(client, mover, [line], usage.isUsed);
      await publishJobChange(client, job);
      return getLineById(listJobCardLines(await getJobWork(client, job)), lineItemId);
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

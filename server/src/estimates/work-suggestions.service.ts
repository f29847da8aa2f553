import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { requireFound } from '../common/errors/api-error.js';
import type { IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import { IdempotencyService } from '../common/idempotency/idempotency.service.js';
import { calculateLineTotal } from '../common/money.js';
import { findJob, type JobRow, lockJob, publishJobChange } from '../jobs/jobs.repository.js';
import type { LineItem, LineItemInput } from './line-items.schemas.js';
import { LineItemsService } from './line-items.service.js';
import {
  closeLineOffer,
  listDeclinedLines,
  listMissingParts,
} from './work-suggestions.repository.js';
import type { WorkSuggestions } from './work-suggestions.schemas.js';

@Injectable()
export class WorkSuggestionsService {
  constructor(
    private readonly database: Database,
    private readonly idempotencyService: IdempotencyService,
    private readonly lineItemsService: LineItemsService,
  ) {}

  async getWorkSuggestions(staff: Staff, jobId: string): Promise<WorkSuggestions> {
    const job = requireFound(await findJob(this.database, staff.locationIds, jobId), 'Job');
    const lines = await listDeclinedLines(this.database, staff.locationIds, job);
    return {
      declinedLines: lines.map((line) => ({
        ...line,
        total: calculateLineTotal(line.qty, line.unitPrice),
      })),
      missingParts: await listMissingParts(this.database, job),
    };
  }

  addDeclinedLine(
    staff: Staff,
    jobId: string,
    lineId: string,
    idempotencyKey: IdempotencyKey,
  ): Promise<LineItem> {
    return this.idempotencyService.runTransaction(idempotencyKey, async (client) => {
      const { job, input } = await this.closeOffer(client, staff, jobId, lineId);
      return this.lineItemsService.addLineItem(client, staff, job, input);
    });
  }

  dismissDeclinedLine(staff: Staff, jobId: string, lineId: string): Promise<void> {
    return this.database.runTransaction(async (client) => {
      const { job } = await this.closeOffer(client, staff, jobId, lineId);
      await publishJobChange(client, job);
    });
  }

  /** Locks the job, and returns the offered line as the input of a new line. */
  private async closeOffer(
    client: DatabaseClient,
    staff: Staff,
    jobId: string,
    lineId: string,
  ): Promise<{ job: JobRow; input: LineItemInput }> {
    const job = requireFound(await lockJob(client, staff.locationIds, jobId), 'Job');
    const lines = await listDeclinedLines(client, staff.locationIds, job);
    const { partId, serviceId, ...line } = requireFound(
      lines.find(({ id }) => id === lineId),
      'Declined line',
    );
    requireFound(await closeLineOffer(client, lineId), 'Declined line');
    return {
      job,
      input: { ...line, partId: partId ?? undefined, serviceId: serviceId ?? undefined },
    };
  }
}

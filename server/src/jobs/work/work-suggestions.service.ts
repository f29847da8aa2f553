import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { requireFound } from '../../common/errors/api-error.js';
import { calculateLineTotal, sumTotals } from '../../pricing/line-total-rules.js';
import { lockJob, requireJob } from '../job-access.js';
import { type JobRow, publishJobChange } from '../jobs.repository.js';
import { listGroupLines } from './group-rules.js';
import { insertLineGroup } from './line-groups.repository.js';
import type { LineItem } from './line-items.schemas.js';
import { LineItemsService } from './line-items.service.js';
import {
  closeLineSuggestions,
  type DeclinedLineRow,
  listDeclinedLines,
  listMissingParts,
} from './work-suggestions.repository.js';
import type { WorkSuggestions } from './work-suggestions.schemas.js';

interface DeclinedWork extends Pick<WorkSuggestions, 'declinedLines'> {
  declinedGroups: (WorkSuggestions['declinedGroups'][number] & { jobId: string })[];
}

export function summarizeDeclinedLines(lines: DeclinedLineRow[]): DeclinedWork {
  const declinedLines = lines.map((line) => ({
    ...line,
    total: calculateLineTotal(line, line.currency),
  }));
  const declinedGroups = declinedLines
    .filter((line) => line.isFirstOfGroup)
    .map(({ id, groupId, groupTitle, description, jobId, jobNumber }) => ({
      id: groupId,
      firstLineId: id,
      title: groupTitle ?? description,
      jobId,
      jobNumber,
      subtotal: sumTotals(listGroupLines(declinedLines, groupId)),
    }));
  return { declinedGroups, declinedLines };
}

@Injectable()
export class WorkSuggestionsService {
  constructor(
    private readonly database: Database,
    private readonly lineItemsService: LineItemsService,
  ) {}

  async getWorkSuggestions(staff: Staff, jobId: string): Promise<WorkSuggestions> {
    const job = await requireJob(this.database, staff, jobId);
    return {
      ...summarizeDeclinedLines(await listDeclinedLines(this.database, staff.locationIds, job)),
      missingParts: await listMissingParts(this.database, job),
    };
  }

  /** Copies the declined lines of the group of `lineId`, and returns that line's copy. */
  addDeclinedLine(staff: Staff, jobId: string, lineId: string): Promise<LineItem> {
    return this.database.runTransaction(staff, async (client) => {
      const { job, line, groupLines } = await this.closeSuggestion(client, staff, jobId, lineId);
      const title = line.groupTitle ?? undefined;
      const { id: groupId } = await insertLineGroup(client, jobId, { ...line, title });
      const inputs = groupLines.map(({ partId, serviceId, ...values }) => ({
        ...values,
        groupId,
        partId: partId ?? undefined,
        serviceId: serviceId ?? undefined,
      }));
      const copies = await this.lineItemsService.addLineItems(client, staff, job, inputs);
      return requireFound(copies[groupLines.indexOf(line)], 'declined line', { lineId });
    });
  }

  dismissDeclinedLine(staff: Staff, jobId: string, lineId: string): Promise<void> {
    return this.database.runTransaction(staff, async (client) => {
      const { job } = await this.closeSuggestion(client, staff, jobId, lineId);
      await publishJobChange(client, job);
    });
  }

  /** Locks the job, and closes the suggestion for the group of `lineId`. */
  private async closeSuggestion(
    client: DatabaseClient,
    staff: Staff,
    jobId: string,
    lineId: string,
  ): Promise<{ job: JobRow; line: DeclinedLineRow; groupLines: DeclinedLineRow[] }> {
    const job = await lockJob(client, staff, jobId);
    const lines = await listDeclinedLines(client, staff.locationIds, job);
    const line = requireFound(
      lines.find(({ id }) => id === lineId),
      'declined line',
      { lineId },
    );
    const groupLines = listGroupLines(lines, line.groupId);
    requireFound(await closeLineSuggestions(client, groupLines), 'declined line', { lineId });
    return { job, line, groupLines };
  }
}

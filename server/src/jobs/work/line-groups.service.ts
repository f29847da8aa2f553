import { Injectable } from '@nestjs/common';
import { createStockMover } from '../../catalog/inventory/stock-rules.js';
import type { Staff } from '../../common/access/session.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { requireFound } from '../../common/errors/api-error.js';
import { lockStaffMemberForShare } from '../../garages/staff/staff.repository.js';
import { lockEditableJob } from '../job-access.js';
import type { JobRow } from '../jobs.repository.js';
import { JobsService } from '../jobs.service.js';
import { rejectQuote } from '../quotes/quote-guards.js';
import { createGroupSummarizer, listGroupLines } from './group-rules.js';
import { getJobWork } from './job-work.repository.js';
import { validateApprovalLimit } from './limit-rules.js';
import { deleteLineGroups, findLineGroup, insertLineGroup } from './line-groups.repository.js';
import type { LineGroup, LineGroupInput, LineGroupUpdate } from './line-groups.schemas.js';
import { applyGroupUpdate } from './line-insertion.js';
import { authorizeLineRemoval } from './line-permissions.js';
import { listGroupDeletions } from './work-change-rules.js';
import { WorkWriter } from './work-writer.service.js';

async function lockGroupJob(
  client: DatabaseClient,
  staff: Staff,
  groupId: string,
): Promise<JobRow> {
  const { jobId } = requireFound(await findLineGroup(client, groupId), 'line group', { groupId });
  return lockEditableJob(client, staff, jobId, { resourceName: 'line group', lookup: { groupId } });
}

@Injectable()
export class LineGroupsService {
  constructor(
    private readonly database: Database,
    private readonly jobsService: JobsService,
    private readonly workWriter: WorkWriter,
  ) {}

  createLineGroup(staff: Staff, jobId: string, input: LineGroupInput): Promise<LineGroup> {
    return this.database.runTransaction(staff, async (client) => {
      const job = await lockEditableJob(client, staff, jobId);
      const group = await insertLineGroup(client, jobId, input);
      return createGroupSummarizer(await this.workWriter.publishWork(client, staff, job))(group);
    });
  }

  updateLineGroup(staff: Staff, groupId: string, update: LineGroupUpdate): Promise<LineGroup> {
    return this.database.runTransaction(staff, async (client) => {
      const { mechanicId } = update;
      if (mechanicId) {
        await lockStaffMemberForShare(client, staff.garageId, mechanicId);
      }
      const job = await lockGroupJob(client, staff, groupId);
      if (mechanicId && mechanicId !== (await findLineGroup(client, groupId))?.mechanicId) {
        rejectQuote(job);
        await this.jobsService.notifyAssignee(client, staff, job, mechanicId, 'part of this job');
      }
      const group = await applyGroupUpdate(client, job.id, groupId, update);
      return createGroupSummarizer(await this.workWriter.publishWork(client, staff, job))(group);
    });
  }

  deleteLineGroup(staff: Staff, groupId: string): Promise<void> {
    return this.database.runTransaction(staff, async (client) => {
      const job = await lockGroupJob(client, staff, groupId);
      const work = await getJobWork(client, job);
      await authorizeLineRemoval(client, staff, listGroupLines(work.lines, groupId));
      const remainingLines = work.lines.filter((line) => line.groupId !== groupId);
      validateApprovalLimit(work, remainingLines, 'id');
      await this.workWriter.saveLines(client, createStockMover(staff), work.lines, remainingLines);
      const deletedGroups = await deleteLineGroups(client, [groupId]);
      await recordChange(client, ...listGroupDeletions(deletedGroups));
      await this.workWriter.publishWork(client, staff, job);
    });
  }
}

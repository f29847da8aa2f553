import { Injectable } from '@nestjs/common';
import { createStockMover } from '../../catalog/inventory/stock-rules.js';
import type { Staff } from '../../common/access/session.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import type { JobRow } from '../jobs.repository.js';
import { listStageEvents } from '../stage-events.repository.js';
import { StageRecorder } from '../stage-recorder.service.js';
import { isBeforeStage } from '../stage-rules.js';
import { listApprovedLines } from '../work/approval-rules.js';
import { getJobWork } from '../work/job-work.repository.js';
import { WorkWriter } from '../work/work-writer.service.js';
import { retractPendingEstimate, withdrawEstimate } from './estimates.repository.js';
import { isCustomerAnswer, withdrawCustomerAnswers } from './withdrawal-rules.js';

/** Withdraws the estimate answers that came from a wrong customer's app or link. */
@Injectable()
export class AnswerWithdrawalService {
  constructor(
    private readonly stageRecorder: StageRecorder,
    private readonly workWriter: WorkWriter,
  ) {}

  /** `job` is locked. Also withdraws a pending version, whose totals depend on those answers. */
  async withdrawAnswers(client: DatabaseClient, staff: Staff, job: JobRow): Promise<void> {
    const work = await getJobWork(client, job);
    const answers = work.estimates.filter(isCustomerAnswer);
    if (answers.length === 0) {
      return;
    }
    const lines = withdrawCustomerAnswers(work);
    await this.workWriter.saveLines(client, createStockMover(staff), work.lines, lines);
    for (const { id } of answers) {
      await withdrawEstimate(client, id);
    }
    await retractPendingEstimate(client, job.id, 'withdrawn');
    if (listApprovedLines(lines).length > 0) {
      await this.workWriter.resumeStage(client, staff, job, { ...work, lines });
    } else if (job.stage === 'awaiting_approval' || job.stage === 'in_progress') {
      const events = await listStageEvents(client, job.id);
      const event = events.find(({ stage }) => isBeforeStage(stage, 'awaiting_approval'));
      await this.stageRecorder.recordStageChange(client, job, {
        stage: event?.stage ?? 'received',
        byUserId: staff.userId,
        byName: staff.name,
        note: 'The previous customer’s answer to the estimate was withdrawn.',
        isNoteInternal: true,
      });
    }
  }
}

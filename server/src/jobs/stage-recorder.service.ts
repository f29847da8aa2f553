import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { JobNotifier } from './job-notifier.service.js';
import { type JobRow, publishJobChange, updateJobStage } from './jobs.repository.js';
import { insertStageEvent, type StageChange } from './stage-events.repository.js';
import { isBeforeStage, shouldClearWaitingForParts, type Stage } from './stage-rules.js';
import { stopJobTimers } from './time/time-entries.repository.js';

const STAGE_DESCRIPTIONS: Record<Stage, string> = {
  received: 'has been received',
  inspection: 'is in inspection',
  awaiting_approval: 'is awaiting approval',
  in_progress: 'is in progress',
  quality_check: 'is in quality check',
  ready: 'is ready for pickup',
  delivered: 'has been delivered',
  cancelled: 'has been cancelled',
};

/** Stores and publishes a stage change. The caller locks the job and validates the move. */
@Injectable()
export class StageRecorder {
  constructor(
    private readonly clock: Clock,
    private readonly jobNotifier: JobNotifier,
  ) {}

  async recordStageChange(client: DatabaseClient, job: JobRow, change: StageChange): Promise<void> {
    const now = this.clock.getCurrentTime();
    const isWaitingCleared = shouldClearWaitingForParts(change.stage);
    await updateJobStage(client, job.id, { stage: change.stage, isWaitingCleared }, now);
    await insertStageEvent(client, job.id, change, now);
    if (!isBeforeStage(change.stage, 'delivered')) {
      await stopJobTimers(client, job.id, now);
    }
    await publishJobChange(client, job);
    const summary = `Job ${job.number} ${STAGE_DESCRIPTIONS[change.stage]}.`;
    const hasCustomerNote = change.note && !change.isNoteInternal;
    await this.jobNotifier.notifyCustomer(client, job, {
      kind: 'stage_changed',
      text: hasCustomerNote ? `${summary} ${change.note}` : summary,
      smsText: summary,
    });
  }
}

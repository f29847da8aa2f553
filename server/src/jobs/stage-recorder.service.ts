import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { type JobRow, publishJobChange } from './jobs.repository.js';
import { storeStageChange } from './stage-events.repository.js';
import { isBeforeStage } from './stage-rules.js';
import { stopJobTimers } from './time/time-entries.repository.js';
import { ProgressNotifier, type StageUpdate } from './updates/progress-notifier.service.js';

/** Stores and publishes a stage change. The caller locks the job and validates the move. */
@Injectable()
export class StageRecorder {
  constructor(
    private readonly clock: Clock,
    private readonly progressNotifier: ProgressNotifier,
  ) {}

  async recordStageChange(client: DatabaseClient, job: JobRow, change: StageUpdate): Promise<void> {
    const now = this.clock.getCurrentTime();
    const parties = await storeStageChange(client, job.id, change, now);
    if (!isBeforeStage(change.stage, 'delivered')) {
      await stopJobTimers(client, job.id, now);
    }
    await publishJobChange(client, job);
    await this.progressNotifier.notifyStageChange(client, job, change, parties);
  }
}

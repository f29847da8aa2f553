import { Injectable } from '@nestjs/common';
import { createStockMover } from '../../catalog/inventory/stock-rules.js';
import type { Staff } from '../../common/access/session.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError, FieldError } from '../../common/errors/api-error.js';
import { lockOpenGarage } from '../../garages/garages.repository.js';
import { requireActiveLocation } from '../../garages/locations/locations.repository.js';
import { lockJob } from '../../jobs/job-access.js';
import type { CheckedInJob } from '../../jobs/jobs.repository.js';
import type { Job } from '../../jobs/jobs.schemas.js';
import { JobsService } from '../../jobs/jobs.service.js';
import { rejectQuote } from '../../jobs/quotes/quote-guards.js';
import { StageRecorder } from '../../jobs/stage-recorder.service.js';
import { classifyStageMove } from '../../jobs/stage-rules.js';
import { PartUsageService } from '../../jobs/work/part-usage.service.js';
import { JobRecordsService } from '../../service-history/job-records.service.js';
import { JobCancellationService } from './job-cancellation.service.js';
import type { StageMoveInput } from './job-stages.schemas.js';

@Injectable()
export class JobStagesService {
  constructor(
    private readonly database: Database,
    private readonly jobCancellationService: JobCancellationService,
    private readonly jobRecordsService: JobRecordsService,
    private readonly jobsService: JobsService,
    private readonly partUsageService: PartUsageService,
    private readonly stageRecorder: StageRecorder,
  ) {}

  /** Stores no response with the key: a queued move may be repeated after the `Job` schema changed. */
  async moveJobStage(staff: Staff, jobId: string, input: StageMoveInput): Promise<Job> {
    const { stage, expectedStage, note } = input;
    await this.database.runTransaction(staff, async (client) => {
      if (expectedStage === 'delivered') {
        // This move reopens the job, and a concurrent closure locks only the jobs that are open.
        await lockOpenGarage(client, staff.garageId);
      }
      const job = await lockJob(client, staff, jobId);
      rejectQuote(job);
      if (job.stage !== expectedStage) {
        throw new ApiError(
          'STAGE_CONFLICT',
          `expectedStage is ${expectedStage}, but stage is ${job.stage}`,
        );
      }
      // An estimate that is sent during the lock wait fails the check above, because it changes `stage`.
      const move = classifyStageMove(job.stage, stage, job.hasPendingEstimate);
      if (!move) {
        throw new ApiError(
          'INVALID_STAGE_MOVE',
          `jobId ${jobId} cannot move from stage ${job.stage} to ${stage}`,
        );
      }
      if (job.stage === 'delivered') {
        await requireActiveLocation(client, [job.locationId]);
      }
      if (move !== 'forward' && !note) {
        throw new FieldError(
          'VALIDATION_FAILED',
          'note',
          `Required for a move from stage ${job.stage} to ${stage}`,
        );
      }
      if (move === 'cancel') {
        await this.jobCancellationService.cancelJob(client, staff, job, {
          ...input,
          isNoteInternal: true,
        });
        return;
      }
      await this.stageRecorder.recordStageChange(client, job, {
        stage,
        byUserId: staff.userId,
        byName: staff.name,
        note,
        isNoteInternal: move === 'backward',
        isCorrection: move === 'backward',
      });
      await this.applyDeliveryEffects(client, staff, job, input);
    });
    return this.jobsService.getJob(staff, jobId);
  }

  private async applyDeliveryEffects(
    client: DatabaseClient,
    staff: Staff,
    job: CheckedInJob,
    input: StageMoveInput,
  ): Promise<void> {
    if (input.stage === 'delivered' && input.shouldUseRemainingParts) {
      await this.partUsageService.useApprovedParts(client, createStockMover(staff, input), job.id);
    }
    if (input.stage === 'delivered') {
      await this.jobRecordsService.recordDelivery(client, job, input);
    }
    if (job.stage === 'delivered') {
      await this.jobRecordsService.revertDelivery(client, job);
    }
  }
}

import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import { ApiError, FieldError, requireFound } from '../common/errors/api-error.js';
import type { IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import { IdempotencyService } from '../common/idempotency/idempotency.service.js';
import { lockJob } from '../jobs/jobs.repository.js';
import type { Job } from '../jobs/jobs.schemas.js';
import { JobsService } from '../jobs/jobs.service.js';
import { StageRecorder } from '../jobs/stage-recorder.service.js';
import { classifyStageMove } from '../jobs/stage-rules.js';
import type { StageMoveInput } from './job-stages.schemas.js';

@Injectable()
export class JobStagesService {
  constructor(
    private readonly idempotencyService: IdempotencyService,
    private readonly jobsService: JobsService,
    private readonly stageRecorder: StageRecorder,
  ) {}

  moveJobStage(
    staff: Staff,
    jobId: string,
    { stage, expectedStage, note = null }: StageMoveInput,
    idempotencyKey: IdempotencyKey,
  ): Promise<Job> {
    return this.idempotencyService.runTransaction(idempotencyKey, async (client) => {
      const job = requireFound(await lockJob(client, staff.locationIds, jobId), 'Job');
      if (job.stage !== expectedStage) {
        throw new ApiError(
          'STAGE_CONFLICT',
          `expectedStage is ${expectedStage}, but stage is ${job.stage}`,
        );
      }
      const move = classifyStageMove(job.stage, stage);
      if (!move) {
        throw new ApiError('INVALID_STAGE_MOVE', `A job cannot move from ${job.stage} to ${stage}`);
      }
      if (move !== 'forward' && !note) {
        throw new FieldError('VALIDATION_FAILED', 'note', `Required for a ${move} move`);
      }
      await this.stageRecorder.recordStageChange(client, job, {
        stage,
        byUserId: staff.userId,
        byName: staff.name,
        note,
        isNoteInternal: move !== 'forward',
      });
      return this.jobsService.loadJob(client, staff, jobId);
    });
  }
}

import { Injectable } from '@nestjs/common';
import { createStockMover } from '../../catalog/inventory/stock-rules.js';
import type { Staff } from '../../common/access/session.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { retractPendingEstimate } from '../../jobs/estimates/estimates.repository.js';
import type { JobRow } from '../../jobs/jobs.repository.js';
import type { StageChange } from '../../jobs/stage-events.repository.js';
import { StageRecorder } from '../../jobs/stage-recorder.service.js';
import { PartUsageService } from '../../jobs/work/part-usage.service.js';

interface Cancellation extends Pick<StageChange, 'note' | 'isNoteInternal'> {
  shouldReturnUsedParts?: boolean;
}

@Injectable()
export class JobCancellationService {
  constructor(
    private readonly partUsageService: PartUsageService,
    private readonly stageRecorder: StageRecorder,
  ) {}

  /** `job` must be open and locked. */
  async cancelJob(
    client: DatabaseClient,
    staff: Staff,
    job: JobRow,
    { note, isNoteInternal, shouldReturnUsedParts }: Cancellation,
  ): Promise<void> {
    await this.stageRecorder.recordStageChange(client, job, {
      stage: 'cancelled',
      byUserId: staff.userId,
      byName: staff.name,
      note,
      isNoteInternal,
    });
    await retractPendingEstimate(client, job.id, 'withdrawn');
    if (shouldReturnUsedParts) {
      await this.partUsageService.returnUsedParts(client, createStockMover(staff), job.id);
    }
  }
}

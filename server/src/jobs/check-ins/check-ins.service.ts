import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError } from '../../common/errors/api-error.js';
import { lockJob, requireJob } from '../job-access.js';
import { publishJobChange } from '../jobs.repository.js';
import { rejectQuote } from '../quotes/quote-guards.js';
import { isSameCondition } from './check-in-rules.js';
import { getCheckIn, storeSignature, upsertCheckIn } from './check-ins.repository.js';
import type { CheckIn, CheckInUpdate, SignatureInput } from './check-ins.schemas.js';
import { updateComeback } from './comebacks.repository.js';

@Injectable()
export class CheckInsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  async getCheckIn(staff: Staff, jobId: string): Promise<CheckIn> {
    await requireJob(this.database, staff, jobId);
    return getCheckIn(this.database, staff.locationIds, jobId);
  }

  updateCheckIn(staff: Staff, jobId: string, update: CheckInUpdate): Promise<CheckIn> {
    return this.runWrite(staff, jobId, async (client) => {
      await upsertCheckIn(client, jobId, {
        ...(await getCheckIn(client, staff.locationIds, jobId)),
        ...update,
      });
      if (update.comebackOfJobId !== undefined) {
        await updateComeback(client, staff.locationIds, jobId, update.comebackOfJobId);
      }
    });
  }

  signCheckIn(staff: Staff, jobId: string, input: SignatureInput): Promise<CheckIn> {
    return this.runWrite(staff, jobId, async (client) => {
      if (!isSameCondition(input, await getCheckIn(client, staff.locationIds, jobId))) {
        throw new ApiError(
          'CHECK_IN_CHANGED',
          `fuelLevel, damageNote or photoIds differs from the check-in of jobId ${jobId}`,
        );
      }
      const signedAt = this.clock.getCurrentTime().toISOString();
      await storeSignature(client, jobId, { ...input, signedAt });
    });
  }

  deleteSignature(staff: Staff, jobId: string): Promise<CheckIn> {
    return this.runWrite(staff, jobId, (client) => storeSignature(client, jobId, null));
  }

  /** Runs `operation` under the job's lock, publishes the change, and returns the stored check-in. */
  private runWrite(
    staff: Staff,
    jobId: string,
    operation: (client: DatabaseClient) => Promise<void>,
  ): Promise<CheckIn> {
    return this.database.runTransaction(staff, async (client) => {
      const job = await lockJob(client, staff, jobId);
      rejectQuote(job);
      await operation(client);
      await publishJobChange(client, job);
      return getCheckIn(client, staff.locationIds, jobId);
    });
  }
}

import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { isBefore } from 'date-fns';
import type { Staff } from '../../common/access/session.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError, requireFound } from '../../common/errors/api-error.js';
import { lockStaffMember } from '../../garages/staff/staff.repository.js';
import { lockJob } from '../job-access.js';
import type { Job } from '../jobs.schemas.js';
import { JobsService } from '../jobs.service.js';
import { rejectQuote } from '../quotes/quote-guards.js';
import {
  deleteTimeEntry,
  endTimeEntry,
  listEntriesEndingAfter,
  type TimeEntryRow,
  upsertTimeEntry,
} from './time-entries.repository.js';
import { type DeviceTimes, findFreeRange, resolveTapTime } from './time-rules.js';
import {
  deleteTimerCommand,
  insertTimerCommand,
  listTimerCommandsSince,
  type StoredTimerCommand,
  type TimerCommand,
} from './timer-commands.repository.js';

/** `endedAt` precedes `entry.startedAt` if both commands fall within an admin's entry. */
function truncateEntry(
  client: DatabaseClient,
  entry: TimeEntryRow,
  endedAt: string,
): Promise<void> {
  return isBefore(endedAt, entry.startedAt)
    ? deleteTimeEntry(client, entry.id)
    : endTimeEntry(client, entry.id, endedAt);
}

/** Is idempotent, and changes no entry that an admin added or corrected. */
async function applyCommand(client: DatabaseClient, command: StoredTimerCommand): Promise<void> {
  const { jobId, mechanicId, tappedAt } = command;
  const entries = await listEntriesEndingAfter(client, mechanicId, tappedAt);
  const activeEntry = entries.find(
    (entry) => entry.tappedAt && !isBefore(tappedAt, entry.tappedAt),
  );
  const isSameJob = activeEntry?.jobId === jobId;
  if (command.action === 'stop') {
    return isSameJob ? truncateEntry(client, activeEntry, tappedAt) : undefined;
  }
  if (isSameJob && activeEntry.overnightAt && isBefore(tappedAt, activeEntry.overnightAt)) {
    return;
  }
  if (activeEntry) {
    await truncateEntry(client, activeEntry, tappedAt);
  }
  const range = findFreeRange(
    { startedAt: tappedAt, endedAt: command.jobClosedAt },
    entries.filter((entry) => entry !== activeEntry),
  );
  if (range) {
    await upsertTimeEntry(client, { ...command, ...range, id: randomUUID() }, command.timeZone);
    await deleteTimerCommand(client, command.sequenceNumber);
  }
}

@Injectable()
export class TimersService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly jobsService: JobsService,
  ) {}

  /** Applies `action` at the time of its tap, then replays the caller's later commands. */
  async runCommand(
    staff: Staff,
    jobId: string,
    action: TimerCommand['action'],
    deviceTimes: DeviceTimes = {},
  ): Promise<Job> {
    await this.database.runTransaction(staff, async (client) => {
      const member = await lockStaffMember(client, staff.garageId, staff.id);
      const job = await lockJob(client, requireFound(member, 'job', { jobId }), jobId);
      rejectQuote(job);
      const tappedAt = resolveTapTime(deviceTimes, job.createdAt, this.clock.getCurrentTime());
      if (action === 'start' && !job.isOpen && !isBefore(tappedAt, job.stageChangedAt)) {
        throw new ApiError(
          'JOB_CLOSED',
          `jobId ${jobId} was closed at ${job.stageChangedAt}, before tappedAt ${tappedAt}`,
        );
      }
      await insertTimerCommand(client, { jobId, mechanicId: staff.id, action, tappedAt });
      for (const command of await listTimerCommandsSince(client, staff.id, tappedAt)) {
        await applyCommand(client, command);
      }
    });
    return this.jobsService.getJob(staff, jobId);
  }
}

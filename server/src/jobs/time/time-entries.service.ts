import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { isBefore } from 'date-fns';
import type { Staff } from '../../common/access/session.js';
import type { Change } from '../../common/audit/audit-rules.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError, requireFound } from '../../common/errors/api-error.js';
import { createPage, type Page } from '../../common/pagination.js';
import { lockStaffMember } from '../../garages/staff/staff.repository.js';
import { lockJob, requireJob } from '../job-access.js';
import { getJobTimeZone } from '../job-views.repository.js';
import { rejectQuote } from '../quotes/quote-guards.js';
import {
  deleteTimeEntry,
  listEntriesEndingAfter,
  upsertTimeEntry,
} from './time-entries.repository.js';
import type {
  TimeEntry,
  TimeEntryInput,
  TimeEntryQuery,
  TimeEntryUpdate,
} from './time-entries.schemas.js';
import { findTimeEntry, listJobTimeEntries } from './time-entry-views.repository.js';
import { validateEntryRange } from './time-rules.js';

type EntryValues = Pick<TimeEntry, 'id' | 'jobId' | 'mechanicId' | 'startedAt' | 'endedAt'>;

function describeEntry({ jobId, mechanicName }: TimeEntry): Change {
  return { entity: 'time_entry', jobId, subject: mechanicName };
}

async function rejectOverlap(
  client: DatabaseClient,
  { id, mechanicId, startedAt, endedAt }: EntryValues,
): Promise<void> {
  const entries = await listEntriesEndingAfter(client, mechanicId, startedAt);
  const nextEntry = entries.find((entry) => entry.id !== id);
  if (nextEntry && (endedAt === null || isBefore(nextEntry.startedAt, endedAt))) {
    throw new ApiError(
      'TIME_ENTRY_OVERLAP',
      `startedAt ${startedAt} to endedAt ${endedAt} overlaps the time entry ${nextEntry.id}`,
    );
  }
}

@Injectable()
export class TimeEntriesService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  async listEntries(staff: Staff, jobId: string, query: TimeEntryQuery): Promise<Page<TimeEntry>> {
    await requireJob(this.database, staff, jobId);
    const filter = { jobId, mechanicId: staff.role === 'mechanic' ? staff.id : null };
    const now = this.clock.getCurrentTime();
    const entries = await listJobTimeEntries(this.database, filter, query, now);
    return createPage(entries, query.limit, ({ startedAt, id }) => ({ startedAt, id }));
  }

  createEntry(admin: Staff, jobId: string, input: TimeEntryInput): Promise<TimeEntry> {
    return this.database.runTransaction(admin, async (client) => {
      const { mechanicId } = input;
      const member = await lockStaffMember(client, admin.garageId, mechanicId);
      requireFound(member, 'staff member', { mechanicId });
      return this.saveEntry(client, admin, { ...input, jobId, id: randomUUID() });
    });
  }

  updateEntry(admin: Staff, entryId: string, update: TimeEntryUpdate): Promise<TimeEntry> {
    return this.database.runTransaction(admin, async (client) => {
      const entry = await this.lockEntry(client, admin, entryId);
      return this.saveEntry(client, admin, { ...entry, ...update }, entry);
    });
  }

  deleteEntry(admin: Staff, entryId: string): Promise<void> {
    return this.database.runTransaction(admin, async (client) => {
      const entry = await this.lockEntry(client, admin, entryId);
      await deleteTimeEntry(client, entryId);
      await recordChange(client, { ...describeEntry(entry), before: entry });
    });
  }

  private async saveEntry(
    client: DatabaseClient,
    admin: Staff,
    values: EntryValues,
    oldEntry?: TimeEntry,
  ): Promise<TimeEntry> {
    const job = await lockJob(client, admin, values.jobId);
    rejectQuote(job);
    validateEntryRange(values, this.clock.getCurrentTime());
    await rejectOverlap(client, values);
    const row = { ...values, locationId: job.locationId, tappedAt: null };
    await upsertTimeEntry(client, row, await getJobTimeZone(client, job));
    const newEntry = await this.getEntry(client, admin, values.id);
    await recordChange(client, { ...describeEntry(newEntry), before: oldEntry, after: newEntry });
    return newEntry;
  }

  /** Locks the entry's staff member, and then rereads the entry. */
  private async lockEntry(client: DatabaseClient, admin: Staff, id: string): Promise<TimeEntry> {
    const { mechanicId } = await this.getEntry(client, admin, id);
    await lockStaffMember(client, admin.garageId, mechanicId);
    return this.getEntry(client, admin, id);
  }

  private async getEntry(client: DatabaseClient, admin: Staff, id: string): Promise<TimeEntry> {
    const entry = await findTimeEntry(client, admin.locationIds, id, this.clock.getCurrentTime());
    return requireFound(entry, 'time entry', { id });
  }
}

import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import type { ChangeKind } from '../../common/audit/audited-entities.js';
import { addCalendarDays, getInstant, validateDateRange } from '../../common/calendar.js';
import { Database } from '../../common/database/database.js';
import { requireFound } from '../../common/errors/api-error.js';
import { createPage, createSinglePage, type Page } from '../../common/pagination.js';
import { listLocationsById } from '../../garages/locations/locations.repository.js';
import { requireJob } from '../../jobs/job-access.js';
import { listChangeAuthors, listGarageChanges, listJobChanges } from './changes.repository.js';
import type { ChangeAuthor, ChangeEntry, ChangePageQuery, ChangeQuery } from './changes.schemas.js';

function createChangePage(entries: ChangeEntry[], limit: number): Page<ChangeEntry> {
  return createPage(entries, limit, ({ at, id }) => ({ at, id: Number(id) }));
}

@Injectable()
export class ChangesService {
  constructor(private readonly database: Database) {}

  async listChanges(
    { garageId, locationIds }: Staff,
    query: ChangeQuery,
  ): Promise<Page<ChangeEntry>> {
    const { from, to } = query;
    if (from && to) {
      validateDateRange(from, to);
    }
    const [location] = await listLocationsById(this.database, locationIds);
    const { timeZone } = requireFound(location, 'location', { garageId });
    const filter = {
      ...query,
      garageId,
      startAt: from ? getInstant(from, '00:00', timeZone) : undefined,
      endAt: to ? getInstant(addCalendarDays(to, 1), '00:00', timeZone) : undefined,
    };
    return createChangePage(await listGarageChanges(this.database, filter, query), query.limit);
  }

  async listJobChanges(
    staff: Staff,
    jobId: string,
    query: ChangePageQuery,
  ): Promise<Page<ChangeEntry>> {
    await requireJob(this.database, staff, jobId);
    // A mechanic may not read the hours of other members.
    const hiddenKinds: ChangeKind[] = staff.role === 'mechanic' ? ['time'] : [];
    const entries = await listJobChanges(this.database, { jobId, hiddenKinds }, query);
    return createChangePage(entries, query.limit);
  }

  async listAuthors({ garageId }: Staff): Promise<Page<ChangeAuthor>> {
    return createSinglePage(await listChangeAuthors(this.database, garageId));
  }
}

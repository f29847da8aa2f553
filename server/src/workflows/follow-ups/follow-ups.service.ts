import { Injectable } from '@nestjs/common';
import { selectLocationIds, type Staff } from '../../common/access/session.js';
import { addCalendarDays, getCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { Database } from '../../common/database/database.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { createPage, type Page } from '../../common/pagination.js';
import { isDueByDistance } from './follow-up-rules.js';
import { deleteFollowUpState, upsertFollowUpState } from './follow-up-states.repository.js';
import { selectTextChannel } from './follow-up-text-rules.js';
import { countOpenFollowUps, listFollowUps, requireFollowUp } from './follow-ups.repository.js';
import {
  type FollowUp,
  type FollowUpCount,
  type FollowUpQuery,
  type FollowUpScope,
  type FollowUpStatusInput,
  MAX_FOLLOW_UP_COUNT,
} from './follow-ups.schemas.js';

const DEFAULT_SNOOZE_DAYS = 7;

@Injectable()
export class FollowUpsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  async listFollowUps(staff: Staff, query: FollowUpQuery): Promise<Page<FollowUp>> {
    const locationIds = selectLocationIds(staff, query.locationId);
    const now = this.clock.getCurrentTime();
    const rows = await listFollowUps(this.database, { locationIds, now }, query);
    return createPage(
      rows.map((row) => ({
        ...row,
        textChannel: selectTextChannel(row),
        isDueByDistance: isDueByDistance(row, now),
      })),
      query.limit,
      ({ sourceIndex, sortKey, id }) => ({ sourceIndex, sortKey, id }),
    );
  }

  async countFollowUps(staff: Staff, { locationId }: FollowUpScope): Promise<FollowUpCount> {
    const locationIds = selectLocationIds(staff, locationId);
    const scope = { locationIds, now: this.clock.getCurrentTime() };
    const rowCount = await countOpenFollowUps(this.database, scope, MAX_FOLLOW_UP_COUNT + 1);
    const openCount = Math.min(rowCount, MAX_FOLLOW_UP_COUNT);
    return { openCount, hasMore: rowCount > openCount };
  }

  setFollowUpStatus(
    staff: Staff,
    id: string,
    { status, snoozeDays = DEFAULT_SNOOZE_DAYS }: FollowUpStatusInput,
  ): Promise<void> {
    return this.database.runTransaction(staff, async (client) => {
      const followUp = await requireFollowUp(client, staff, id);
      if (status === 'open') {
        await deleteFollowUpState(client, id);
      } else {
        const today = getCalendarDate(this.clock.getCurrentTime(), followUp.timeZone);
        const statusDate = status === 'snoozed' ? addCalendarDays(today, snoozeDays) : today;
        await upsertFollowUpState(client, { ...followUp, status, statusDate });
      }
      await publishChange(client, 'follow_up', id, [followUp.locationId]);
    });
  }
}

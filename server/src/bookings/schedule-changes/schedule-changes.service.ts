import { Injectable } from '@nestjs/common';
import { requireLocationInScope, type Staff } from '../../common/access/session.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { createPage, type Page } from '../../common/pagination.js';
import type { Location, LocationUpdate } from '../../garages/locations/locations.schemas.js';
import { LocationsService } from '../../garages/locations/locations.service.js';
import { requireSchedule } from '../schedule.repository.js';
import { listConflicts } from './conflict-rules.js';
import { listActiveBookings } from './schedule-changes.repository.js';
import type {
  ScheduleConflict,
  ScheduleConflictQuery,
  UpdatedLocation,
} from './schedule-changes.schemas.js';

@Injectable()
export class ScheduleChangesService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly locationsService: LocationsService,
  ) {}

  updateLocation(
    staff: Staff,
    locationId: string,
    update: LocationUpdate,
  ): Promise<UpdatedLocation> {
    return this.database.runTransaction(staff, async (client) => {
      const location = await this.locationsService.applyUpdate(client, staff, locationId, update);
      const conflicts = await this.loadConflicts(client, location);
      return { ...location, conflictCount: conflicts.length };
    });
  }

  async listScheduleConflicts(
    staff: Staff,
    locationId: string,
    { cursor, limit }: ScheduleConflictQuery,
  ): Promise<Page<ScheduleConflict>> {
    const location = await requireSchedule(
      this.database,
      requireLocationInScope(staff, locationId),
    );
    const conflicts = await this.loadConflicts(this.database, location);
    const remainingConflicts = conflicts.filter(
      ({ start, id }) =>
        !cursor || start > cursor.start || (start === cursor.start && id > cursor.id),
    );
    return createPage(remainingConflicts, limit, ({ start, id }) => ({ start, id }));
  }

  private async loadConflicts(
    client: DatabaseClient,
    location: Location,
  ): Promise<ScheduleConflict[]> {
    const now = this.clock.getCurrentTime();
    const bookings = await listActiveBookings(client, location.id, now);
    const { timeZone } = location;
    return listConflicts(location, bookings, now).map((conflict) => ({ ...conflict, timeZone }));
  }
}

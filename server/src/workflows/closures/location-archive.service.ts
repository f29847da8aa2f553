import { Injectable } from '@nestjs/common';
import { BookingCancellationService } from '../../bookings/booking-cancellation.service.js';
import { requireLocationInScope, type Staff } from '../../common/access/session.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError } from '../../common/errors/api-error.js';
import { disconnectSubscribers } from '../../common/live-events/live-events.repository.js';
import { lockGarage } from '../../garages/garages.repository.js';
import { listInvites } from '../../garages/invites/staff-invites.repository.js';
import {
  listActiveLocationIds,
  listLocationsById,
  setLocationArchived,
} from '../../garages/locations/locations.repository.js';
import type { Location } from '../../garages/locations/locations.schemas.js';
import { listStaffMembers, lockMemberships } from '../../garages/staff/staff.repository.js';
import { countOpenJobsByStage } from '../../jobs/job-lists.repository.js';
import { markLocationQuotesLost } from '../quotes/quotes.repository.js';

/** An archived location stays in each staff scope, so its jobs, invoices and parts stay readable. */
@Injectable()
export class LocationArchiveService {
  constructor(
    private readonly bookingCancellationService: BookingCancellationService,
    private readonly database: Database,
  ) {}

  archiveLocation(admin: Staff, locationId: string): Promise<Location> {
    requireLocationInScope(admin, locationId);
    return this.database.runTransaction(admin, async (client) => {
      await lockMemberships(client, admin.garageId);
      // Blocks the creation and reopening of jobs until commit.
      await lockGarage(client, admin, admin.garageId);
      await this.requireArchivableLocation(client, admin, locationId);
      const location = await this.storeArchiveState(client, locationId, true);
      await this.bookingCancellationService.cancelLocationBookings(client, [locationId]);
      await markLocationQuotesLost(client, [locationId], 'The location was archived');
      return location;
    });
  }

  restoreLocation(admin: Staff, locationId: string): Promise<Location> {
    requireLocationInScope(admin, locationId);
    return this.database.runTransaction(admin, (client) =>
      this.storeArchiveState(client, locationId, false),
    );
  }

  private async storeArchiveState(
    client: DatabaseClient,
    locationId: string,
    isArchived: boolean,
  ): Promise<Location> {
    // Reconnecting refetches the garage and the lists that depend on `isArchived`.
    await disconnectSubscribers(client, [locationId]);
    const [before] = await listLocationsById(client, [locationId]);
    const after = await setLocationArchived(client, locationId, isArchived);
    await recordChange(client, { entity: 'location', subject: after.name, before, after });
    return after;
  }

  private async requireArchivableLocation(
    client: DatabaseClient,
    admin: Staff,
    locationId: string,
  ): Promise<void> {
    const otherIds = admin.locationIds.filter((id) => id !== locationId);
    const remainingIds = await listActiveLocationIds(client, otherIds);
    if (remainingIds.length === 0) {
      throw new ApiError('LAST_LOCATION', `locationId ${locationId} is the only active location`);
    }
    const openStages = await countOpenJobsByStage(client, [locationId], admin.id);
    if (openStages.length > 0) {
      throw new ApiError('LOCATION_HAS_OPEN_JOBS', `locationId ${locationId} has open jobs`);
    }
    const members = await listStaffMembers(client, admin.garageId);
    const invites = await listInvites(client, admin.garageId);
    const dependentAccess = [...members, ...invites].find(
      ({ role, locationIds }) =>
        role !== 'admin' && !locationIds.some((id) => remainingIds.includes(id)),
    );
    if (dependentAccess) {
      throw new ApiError(
        'LOCATION_HAS_STAFF',
        `locationId ${locationId} is the only active location of staffId or inviteId ${dependentAccess.id}`,
      );
    }
  }
}

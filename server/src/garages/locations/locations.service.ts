import { Injectable } from '@nestjs/common';
import { requireLocationInScope, type Staff } from '../../common/access/session.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { FieldError, requireFound } from '../../common/errors/api-error.js';
import {
  type Coordinates,
  findPostcode,
  findTown,
  getNearestTimeZone,
} from '../../common/geocoding/localities.repository.js';
import { disconnectSubscribers } from '../../common/live-events/live-events.repository.js';
import { createPage, createSinglePage, type Page } from '../../common/pagination.js';
import { parsePhone } from '../../common/phone.js';
import { mergeLocationUpdate } from './location-rules.js';
import {
  insertLocation,
  listTimeZones,
  type LocationFields,
  lockLocation,
  updateLocation,
} from './locations.repository.js';
import type {
  Location,
  LocationInput,
  LocationUpdate,
  TimeZone,
  UpdatedLocation,
} from './locations.schemas.js';
import { countScheduleConflicts, listScheduleConflicts } from './schedule-conflicts.repository.js';
import type { ScheduleConflict, ScheduleConflictQuery } from './schedule-conflicts.schemas.js';

@Injectable()
export class LocationsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  createLocation(staff: Staff, input: LocationInput): Promise<Location> {
    return this.database.runTransaction(staff, async (client) => {
      const location = await this.addLocation(client, staff.garageId, input);
      // A socket's topics are fixed when it connects, so admins reconnect to gain the location.
      await disconnectSubscribers(client, [staff.garageId]);
      return location;
    });
  }

  async addLocation(
    client: DatabaseClient,
    garageId: string,
    input: LocationInput,
  ): Promise<Location> {
    return insertLocation(client, garageId, await this.resolveFields(client, input));
  }

  updateLocation(
    staff: Staff,
    locationId: string,
    update: LocationUpdate,
  ): Promise<UpdatedLocation> {
    return this.database.runTransaction(staff, async (client) => {
      const previousLocation = requireFound(
        await lockLocation(client, staff.garageId, locationId),
        'Location',
      );
      const fields = await this.resolveFields(
        client,
        mergeLocationUpdate(previousLocation, update),
      );
      const location = await updateLocation(client, locationId, fields);
      // Jobs, bookings, slots and parts include fields of the location. Reconnecting refetches them.
      await disconnectSubscribers(client, [locationId]);
      const now = this.clock.getCurrentTime();
      return { ...location, conflictCount: await countScheduleConflicts(client, locationId, now) };
    });
  }

  async listScheduleConflicts(
    staff: Staff,
    locationId: string,
    query: ScheduleConflictQuery,
  ): Promise<Page<ScheduleConflict>> {
    const conflicts = await listScheduleConflicts(
      this.database,
      requireLocationInScope(staff, locationId),
      query,
      this.clock.getCurrentTime(),
    );
    return createPage(conflicts, query.limit, ({ start, id }) => ({ start, id }));
  }

  async listTimeZones(countryCode: string): Promise<Page<TimeZone>> {
    return createSinglePage(await listTimeZones(this.database, countryCode));
  }

  private async resolveFields(
    client: DatabaseClient,
    input: LocationInput,
  ): Promise<LocationFields> {
    const coordinates = await this.resolveCoordinates(client, input);
    return {
      ...input,
      ...coordinates,
      postcode: input.postcode ?? null,
      phone: input.phone ? parsePhone(input.phone, 'phone', input.countryCode) : null,
      timeZone: input.timeZone ?? (await getNearestTimeZone(client, coordinates)),
      closureDates: [...new Set(input.closureDates)].sort(),
    };
  }

  private async resolveCoordinates(
    client: DatabaseClient,
    { lat, lng, town, postcode, countryCode }: LocationInput,
  ): Promise<Coordinates> {
    if (lat !== undefined && lng !== undefined) {
      return { lat, lng };
    }
    if (lat !== undefined || lng !== undefined) {
      const fieldName = lat === undefined ? 'lat' : 'lng';
      throw new FieldError('VALIDATION_FAILED', fieldName, 'lat and lng are required together');
    }
    const coordinates =
      (await findPostcode(client, postcode ?? '', countryCode)) ??
      (await findTown(client, town, countryCode));
    if (!coordinates) {
      const message = `"${town}" is not a known town in ${countryCode}; send lat and lng`;
      throw new FieldError('UNKNOWN_TOWN', 'town', message);
    }
    return coordinates;
  }
}

import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { formatPostcode } from '../../common/addresses.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { requireFound } from '../../common/errors/api-error.js';
import { getNearestTimeZone } from '../../common/geocoding/localities.repository.js';
import type { Position } from '../../common/geocoding/locality.js';
import { disconnectSubscribers } from '../../common/live-events/live-events.repository.js';
import { createSinglePage, type Page } from '../../common/pagination.js';
import { parsePhone } from '../../common/phone.js';
import { geocodeLocation } from './location-geocoding.js';
import { hasLocalityChange, mergeLocationUpdate } from './location-rules.js';
import {
  insertLocation,
  listTimeZones,
  type LocationFields,
  lockLocation,
  updateLocation,
} from './locations.repository.js';
import type { Location, LocationInput, LocationUpdate, TimeZone } from './locations.schemas.js';

@Injectable()
export class LocationsService {
  constructor(private readonly database: Database) {}

  createLocation(staff: Staff, input: LocationInput): Promise<Location> {
    return this.database.runTransaction(staff, async (client) => {
      const location = await this.addLocation(client, staff.garageId, input);
      await recordChange(client, { entity: 'location', subject: location.name, after: location });
      // A socket's topics are fixed when it connects, so a new location requires a reconnection.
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

  async applyUpdate(
    client: DatabaseClient,
    { garageId }: Staff,
    locationId: string,
    update: LocationUpdate,
  ): Promise<Location> {
    const location = requireFound(await lockLocation(client, garageId, locationId), 'location', {
      locationId,
    });
    const fields = await this.resolveFields(
      client,
      mergeLocationUpdate(location, update),
      hasLocalityChange(location, update) ? undefined : location,
    );
    // Jobs, bookings, slots and parts include fields of the location. Reconnecting refetches them.
    await disconnectSubscribers(client, [locationId]);
    const after = await updateLocation(client, locationId, fields);
    await recordChange(client, {
      entity: 'location',
      subject: after.name,
      before: location,
      after,
    });
    return after;
  }

  async listTimeZones(countryCode: string): Promise<Page<TimeZone>> {
    return createSinglePage(await listTimeZones(this.database, countryCode));
  }

  private async resolveFields(
    client: DatabaseClient,
    input: LocationInput,
    savedPosition?: Position,
  ): Promise<LocationFields> {
    const { lat, lng, region } = await geocodeLocation(client, input, savedPosition);
    return {
      ...input,
      lat,
      lng,
      region,
      taxes: input.taxes ?? null,
      postcode: input.postcode ? formatPostcode(input.postcode, input.countryCode) : null,
      phone: input.phone ? parsePhone(input.phone, 'phone', input.countryCode) : null,
      timeZone: input.timeZone ?? (await getNearestTimeZone(client, { lat, lng })),
      closureDates: [...new Set(input.closureDates)].sort(),
    };
  }
}

import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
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
import { createSinglePage, type Page } from '../../common/pagination.js';
import { parsePhone } from '../../common/phone.js';
import { mergeLocationUpdate } from './location-rules.js';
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
    const fields = await this.resolveFields(client, mergeLocationUpdate(location, update));
    // Jobs, bookings, slots and parts include fields of the location. Reconnecting refetches them.
    await disconnectSubscribers(client, [locationId]);
    return updateLocation(client, locationId, fields);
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
      const message = `Expected both coordinates, received lat ${lat} and lng ${lng}`;
      throw new FieldError('VALIDATION_FAILED', fieldName, message);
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

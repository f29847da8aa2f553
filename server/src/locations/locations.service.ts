import { Injectable } from '@nestjs/common';
import type { DatabaseClient } from '../common/database/database-client.js';
import { FieldError } from '../common/errors/api-error.js';
import { parsePhone } from '../common/phone.js';
import {
  type Coordinates,
  findPostcode,
  findTown,
  getNearestTimeZone,
} from '../geocoding/localities.repository.js';
import { insertLocation } from './locations.repository.js';
import type { Location, LocationInput } from './locations.schemas.js';

@Injectable()
export class LocationsService {
  async addLocation(
    client: DatabaseClient,
    garageId: string,
    input: LocationInput,
  ): Promise<Location> {
    const coordinates = await this.resolveCoordinates(client, input);
    return insertLocation(client, {
      ...input,
      ...coordinates,
      garageId,
      postcode: input.postcode ?? null,
      phone: input.phone ? parsePhone(input.phone, 'phone', input.countryCode) : null,
      timeZone: input.timeZone ?? (await getNearestTimeZone(client, coordinates)),
    });
  }

  private async resolveCoordinates(
    client: DatabaseClient,
    { lat, lng, town, postcode, countryCode }: LocationInput,
  ): Promise<Coordinates> {
    if (lat !== undefined && lng !== undefined) {
      return { lat, lng };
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

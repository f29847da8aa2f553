import { Injectable } from '@nestjs/common';
import { Database } from '../../common/database/database.js';
import { FieldError, requireFound } from '../../common/errors/api-error.js';
import { searchLocalities } from '../../common/geocoding/locality-search.js';
import { MediaSigner } from '../../common/media/media-signer.service.js';
import { createPage, type Page } from '../../common/pagination.js';
import { resolveClosingTimes } from '../../garages/locations/opening-hours-rules.js';
import {
  type DirectoryRow,
  listGarageLocations,
  listOfferedServices,
  searchDirectory,
} from './directory.repository.js';
import type {
  DirectoryLocation,
  DirectoryLocationSummary,
  DirectoryQuery,
} from './directory.schemas.js';

@Injectable()
export class DirectoryService {
  constructor(
    private readonly database: Database,
    private readonly mediaSigner: MediaSigner,
  ) {}

  async listLocations(
    userId: string,
    query: DirectoryQuery,
  ): Promise<Page<DirectoryLocationSummary>> {
    const { search = '', countryCode, lat, lng, limit } = query;
    if ((lat === undefined) !== (lng === undefined)) {
      const fieldName = lat === undefined ? 'lat' : 'lng';
      throw new FieldError(
        'VALIDATION_FAILED',
        fieldName,
        'Required with the other coordinate, received undefined',
      );
    }
    const localities = await searchLocalities(this.database, { search, countryCode }, 1);
    const rows = await searchDirectory(
      this.database,
      userId,
      query,
      localities.find(({ isComplete }) => isComplete),
    );
    const page = createPage(rows, limit, ({ sortDistance, sortName, id }) => ({
      sortDistance,
      sortName,
      id,
    }));
    return { ...page, items: page.items.map((row) => this.createSummary(row)) };
  }

  async getLocation(locationId: string): Promise<DirectoryLocation> {
    const rows = await listGarageLocations(this.database, locationId);
    const locations = rows.map((row) => this.createSummary(row));
    const location = requireFound(
      locations.find(({ id }) => id === locationId),
      'location',
      { locationId },
    );
    return {
      ...location,
      services: await listOfferedServices(this.database, location),
      otherLocations: locations.filter(({ id }) => id !== locationId),
    };
  }

  private createSummary(row: DirectoryRow): DirectoryLocationSummary {
    return {
      ...row,
      hours: resolveClosingTimes(row.hours),
      logo: row.logoMediaId ? this.mediaSigner.signMedia(row.logoMediaId) : null,
    };
  }
}

import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { createSinglePage, type Page } from '../pagination.js';
import type { GeocodingQuery, LocalitySuggestion } from './geocoding.schemas.js';
import { searchLocalities } from './locality-search.js';
import { listNearbyCities } from './suggestions.repository.js';
import { getCountryName } from './town-rules.js';

const MAX_SUGGESTION_COUNT = 10;

@Injectable()
export class GeocodingService {
  constructor(private readonly database: Database) {}

  async listSuggestions(query: GeocodingQuery): Promise<Page<LocalitySuggestion>> {
    const matches = await searchLocalities(this.database, query, MAX_SUGGESTION_COUNT);
    const localities = matches.slice(0, MAX_SUGGESTION_COUNT);
    const localityIds = localities.map(({ id }) => id);
    const nearbyCities = await listNearbyCities(this.database, localityIds);
    return createSinglePage(
      localities.map((locality) => ({
        ...locality,
        nearbyCity: nearbyCities.find(({ id }) => id === locality.id)?.nearbyCity ?? null,
        countryName: getCountryName(locality.countryCode),
      })),
    );
  }
}

import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { createSinglePage, type Page } from '../pagination.js';
import type { GeocodingQuery, LocalitySuggestion } from './geocoding.schemas.js';
import { searchLocalities } from './suggestions.repository.js';

const MAX_SUGGESTION_COUNT = 10;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

@Injectable()
export class GeocodingService {
  constructor(private readonly database: Database) {}

  async listSuggestions(query: GeocodingQuery): Promise<Page<LocalitySuggestion>> {
    const localities = await searchLocalities(this.database, query, MAX_SUGGESTION_COUNT);
    return createSinglePage(
      localities.map((locality) => ({
        ...locality,
        countryName: countryNames.of(locality.countryCode) ?? locality.countryCode,
      })),
    );
  }
}

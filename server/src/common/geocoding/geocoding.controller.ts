import { Controller, Get, Query } from '@nestjs/common';
import { Audience } from '../access/decorators.js';
import { Returns } from '../decorators.js';
import { createPageSchema, type Page } from '../pagination.js';
import {
  type GeocodingQuery,
  geocodingQuerySchema,
  type LocalitySuggestion,
  localitySuggestionSchema,
} from './geocoding.schemas.js';
import { GeocodingService } from './geocoding.service.js';

@Controller('geocoding')
export class GeocodingController {
  constructor(private readonly geocodingService: GeocodingService) {}

  @Get()
  @Audience('user')
  @Returns(createPageSchema(localitySuggestionSchema))
  listLocalitySuggestions(
    @Query({ schema: geocodingQuerySchema }) query: GeocodingQuery,
  ): Promise<Page<LocalitySuggestion>> {
    return this.geocodingService.listSuggestions(query);
  }
}

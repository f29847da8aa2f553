import { Controller, Get, Post, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { Returns, ReturnsCreated } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import {
  type Location,
  type LocationInput,
  locationInputSchema,
  locationSchema,
  type TimeZone,
  type TimeZoneQuery,
  timeZoneQuerySchema,
  timeZoneSchema,
} from './locations.schemas.js';
import { LocationsService } from './locations.service.js';

@Controller()
export class LocationsController {
  constructor(private readonly locationsService: LocationsService) {}

  @Post('locations')
  @Audience('admin')
  @Idempotent()
  @ReturnsCreated(locationSchema)
  createLocation(
    @CurrentStaff() staff: Staff,
    @JsonBody(locationInputSchema) input: LocationInput,
  ): Promise<Location> {
    return this.locationsService.createLocation(staff, input);
  }

  @Get('time-zones')
  @Audience('user')
  @Returns(createPageSchema(timeZoneSchema))
  listTimeZones(
    @Query({ schema: timeZoneQuerySchema }) query: TimeZoneQuery,
  ): Promise<Page<TimeZone>> {
    return this.locationsService.listTimeZones(query.countryCode);
  }
}

import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import {
  type Location,
  type LocationInput,
  locationInputSchema,
  locationSchema,
  type LocationUpdate,
  locationUpdateSchema,
  type TimeZone,
  type TimeZoneQuery,
  timeZoneQuerySchema,
  timeZoneSchema,
  type UpdatedLocation,
  updatedLocationSchema,
} from './locations.schemas.js';
import { LocationsService } from './locations.service.js';
import {
  type ScheduleConflict,
  type ScheduleConflictQuery,
  scheduleConflictQuerySchema,
  scheduleConflictSchema,
} from './schedule-conflicts.schemas.js';

@Controller()
export class LocationsController {
  constructor(private readonly locationsService: LocationsService) {}

  @Post('locations')
  @Audience('admin')
  @Idempotent()
  @ReturnsCreated(locationSchema)
  createLocation(
    @CurrentStaff() staff: Staff,
    @Body({ schema: locationInputSchema }) input: LocationInput,
  ): Promise<Location> {
    return this.locationsService.createLocation(staff, input);
  }

  @Patch('locations/:id')
  @Audience('admin')
  @Returns(updatedLocationSchema)
  updateLocation(
    @CurrentStaff() staff: Staff,
    @IdParam() locationId: string,
    @Body({ schema: locationUpdateSchema }) update: LocationUpdate,
  ): Promise<UpdatedLocation> {
    return this.locationsService.updateLocation(staff, locationId, update);
  }

  @Get('locations/:id/schedule-conflicts')
  @Audience('admin')
  @Returns(createPageSchema(scheduleConflictSchema))
  listScheduleConflicts(
    @CurrentStaff() staff: Staff,
    @IdParam() locationId: string,
    @Query({ schema: scheduleConflictQuerySchema }) query: ScheduleConflictQuery,
  ): Promise<Page<ScheduleConflict>> {
    return this.locationsService.listScheduleConflicts(staff, locationId, query);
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

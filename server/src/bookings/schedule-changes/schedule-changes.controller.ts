import { Controller, Get, Patch, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns } from '../../common/decorators.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import {
  type LocationUpdate,
  locationUpdateSchema,
} from '../../garages/locations/locations.schemas.js';
import {
  type ScheduleConflict,
  type ScheduleConflictQuery,
  scheduleConflictQuerySchema,
  scheduleConflictSchema,
  type UpdatedLocation,
  updatedLocationSchema,
} from './schedule-changes.schemas.js';
import { ScheduleChangesService } from './schedule-changes.service.js';

@Controller()
export class ScheduleChangesController {
  constructor(private readonly scheduleChangesService: ScheduleChangesService) {}

  @Patch('locations/:id')
  @Audience('admin')
  @Returns(updatedLocationSchema)
  updateLocation(
    @CurrentStaff() staff: Staff,
    @IdParam() locationId: string,
    @JsonBody(locationUpdateSchema) update: LocationUpdate,
  ): Promise<UpdatedLocation> {
    return this.scheduleChangesService.updateLocation(staff, locationId, update);
  }

  @Get('locations/:id/schedule-conflicts')
  @Audience('admin')
  @Returns(createPageSchema(scheduleConflictSchema))
  listScheduleConflicts(
    @CurrentStaff() staff: Staff,
    @IdParam() locationId: string,
    @Query({ schema: scheduleConflictQuerySchema }) query: ScheduleConflictQuery,
  ): Promise<Page<ScheduleConflict>> {
    return this.scheduleChangesService.listScheduleConflicts(staff, locationId, query);
  }
}

import { Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated, ReturnsNoContent } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import {
  type TimeEntry,
  type TimeEntryInput,
  timeEntryInputSchema,
  type TimeEntryQuery,
  timeEntryQuerySchema,
  timeEntrySchema,
  type TimeEntryUpdate,
  timeEntryUpdateSchema,
} from './time-entries.schemas.js';
import { TimeEntriesService } from './time-entries.service.js';

@Controller()
export class TimeEntriesController {
  constructor(private readonly timeEntriesService: TimeEntriesService) {}

  @Get('jobs/:id/time-entries')
  @Audience('staff')
  @Returns(createPageSchema(timeEntrySchema))
  listTimeEntries(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @Query({ schema: timeEntryQuerySchema }) query: TimeEntryQuery,
  ): Promise<Page<TimeEntry>> {
    return this.timeEntriesService.listEntries(staff, jobId, query);
  }

  @Post('jobs/:id/time-entries')
  @Audience('admin')
  @Idempotent()
  @ReturnsCreated(timeEntrySchema)
  createTimeEntry(
    @CurrentStaff() admin: Staff,
    @IdParam() jobId: string,
    @JsonBody(timeEntryInputSchema) input: TimeEntryInput,
  ): Promise<TimeEntry> {
    return this.timeEntriesService.createEntry(admin, jobId, input);
  }

  @Patch('time-entries/:id')
  @Audience('admin')
  @Returns(timeEntrySchema)
  updateTimeEntry(
    @CurrentStaff() admin: Staff,
    @IdParam() entryId: string,
    @JsonBody(timeEntryUpdateSchema) update: TimeEntryUpdate,
  ): Promise<TimeEntry> {
    return this.timeEntriesService.updateEntry(admin, entryId, update);
  }

  @Delete('time-entries/:id')
  @Audience('admin')
  @ReturnsNoContent()
  deleteTimeEntry(@CurrentStaff() admin: Staff, @IdParam() entryId: string): Promise<void> {
    return this.timeEntriesService.deleteEntry(admin, entryId);
  }
}

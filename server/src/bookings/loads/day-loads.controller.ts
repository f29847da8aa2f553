import { Controller, Get, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { Returns } from '../../common/decorators.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import {
  type DayLoad,
  type DayLoadQuery,
  dayLoadQuerySchema,
  dayLoadSchema,
} from './day-loads.schemas.js';
import { DayLoadsService } from './day-loads.service.js';

@Controller('day-loads')
export class DayLoadsController {
  constructor(private readonly dayLoadsService: DayLoadsService) {}

  @Get()
  @Audience('staff')
  @Returns(createPageSchema(dayLoadSchema))
  listDayLoads(
    @CurrentStaff() staff: Staff,
    @Query({ schema: dayLoadQuerySchema }) query: DayLoadQuery,
  ): Promise<Page<DayLoad>> {
    return this.dayLoadsService.listDayLoads(staff, query);
  }
}

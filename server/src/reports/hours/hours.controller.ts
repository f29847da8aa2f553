import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { Returns, ReturnsFile } from '../../common/decorators.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { type TimeEntry, timeEntrySchema } from '../../jobs/time/time-entries.schemas.js';
import { ReportFilesService } from '../report-files/report-files.service.js';
import {
  type PeriodCsvQuery,
  periodCsvQuerySchema,
  type PeriodQuery,
  periodQuerySchema,
} from '../reports.schemas.js';
import {
  type BilledLabour,
  billedLabourSchema,
  type BilledQuery,
  billedQuerySchema,
  type ClockedQuery,
  clockedQuerySchema,
  type HoursReport,
  hoursReportSchema,
} from './hours.schemas.js';
import { HoursService } from './hours.service.js';

@Controller('reports/hours')
export class HoursController {
  constructor(
    private readonly hoursService: HoursService,
    private readonly reportFilesService: ReportFilesService,
  ) {}

  @Get()
  @Audience('staff')
  @Returns(hoursReportSchema)
  getHoursReport(
    @CurrentStaff() staff: Staff,
    @Query({ schema: periodQuerySchema }) query: PeriodQuery,
  ): Promise<HoursReport> {
    return this.hoursService.getReport(staff, query);
  }

  @Get('clocked')
  @Audience('staff')
  @Returns(createPageSchema(timeEntrySchema))
  listClockedEntries(
    @CurrentStaff() staff: Staff,
    @Query({ schema: clockedQuerySchema }) query: ClockedQuery,
  ): Promise<Page<TimeEntry>> {
    return this.hoursService.listClockedEntries(staff, query);
  }

  @Get('billed')
  @Audience('staff')
  @Returns(createPageSchema(billedLabourSchema))
  listBilledLabour(
    @CurrentStaff() staff: Staff,
    @Query({ schema: billedQuerySchema }) query: BilledQuery,
  ): Promise<Page<BilledLabour>> {
    return this.hoursService.listBilledLabour(staff, query);
  }

  @Get('csv')
  @Audience('staff')
  @ReturnsFile('text/csv')
  async getHoursCsv(
    @CurrentStaff() staff: Staff,
    @Query({ schema: periodCsvQuerySchema }) query: PeriodCsvQuery,
  ): Promise<StreamableFile> {
    const content = await this.hoursService.getContent(staff, query);
    return this.reportFilesService.createCsv(content, query);
  }
}

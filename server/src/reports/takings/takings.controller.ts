import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { Returns, ReturnsFile } from '../../common/decorators.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { PDF_MEDIA_TYPE } from '../../common/pdf/pdf-file.js';
import { ReportFilesService } from '../report-files/report-files.service.js';
import {
  type PeriodCsvQuery,
  periodCsvQuerySchema,
  type PeriodQuery,
  periodQuerySchema,
} from '../reports.schemas.js';
import {
  type TakingsPayment,
  takingsPaymentSchema,
  type TakingsPaymentQuery,
  takingsPaymentQuerySchema,
  type TakingsReport,
  takingsReportSchema,
} from './takings.schemas.js';
import { TakingsService } from './takings.service.js';

@Controller('reports/takings')
export class TakingsController {
  constructor(
    private readonly takingsService: TakingsService,
    private readonly reportFilesService: ReportFilesService,
  ) {}

  @Get()
  @Audience('staff')
  @Returns(takingsReportSchema)
  getTakingsReport(
    @CurrentStaff() staff: Staff,
    @Query({ schema: periodQuerySchema }) query: PeriodQuery,
  ): Promise<TakingsReport> {
    return this.takingsService.getReport(staff, query);
  }

  @Get('payments')
  @Audience('staff')
  @Returns(createPageSchema(takingsPaymentSchema))
  listTakingsPayments(
    @CurrentStaff() staff: Staff,
    @Query({ schema: takingsPaymentQuerySchema }) query: TakingsPaymentQuery,
  ): Promise<Page<TakingsPayment>> {
    return this.takingsService.listPayments(staff, query);
  }

  @Get('csv')
  @Audience('staff')
  @ReturnsFile('text/csv')
  async getTakingsCsv(
    @CurrentStaff() staff: Staff,
    @Query({ schema: periodCsvQuerySchema }) query: PeriodCsvQuery,
  ): Promise<StreamableFile> {
    const content = await this.takingsService.getContent(staff, query);
    return this.reportFilesService.createCsv(content, query);
  }

  @Get('pdf')
  @Audience('staff')
  @ReturnsFile(PDF_MEDIA_TYPE)
  async getTakingsPdf(
    @CurrentStaff() staff: Staff,
    @Query({ schema: periodQuerySchema }) query: PeriodQuery,
  ): Promise<StreamableFile> {
    return this.reportFilesService.createPdf(
      staff,
      await this.takingsService.getContent(staff, query),
    );
  }
}

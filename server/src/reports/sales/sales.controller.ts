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
  type RecordQuery,
  recordQuerySchema,
} from '../reports.schemas.js';
import {
  type EstimateAnswer,
  estimateAnswerSchema,
  type SalesEntry,
  salesEntrySchema,
  type SalesEntryQuery,
  salesEntryQuerySchema,
  type SalesReport,
  salesReportSchema,
} from './sales.schemas.js';
import { SalesService } from './sales.service.js';

@Controller('reports/sales')
export class SalesController {
  constructor(
    private readonly salesService: SalesService,
    private readonly reportFilesService: ReportFilesService,
  ) {}

  @Get()
  @Audience('admin')
  @Returns(salesReportSchema)
  getSalesReport(
    @CurrentStaff() staff: Staff,
    @Query({ schema: periodQuerySchema }) query: PeriodQuery,
  ): Promise<SalesReport> {
    return this.salesService.getReport(staff, query);
  }

  @Get('entries')
  @Audience('admin')
  @Returns(createPageSchema(salesEntrySchema))
  listSalesEntries(
    @CurrentStaff() staff: Staff,
    @Query({ schema: salesEntryQuerySchema }) query: SalesEntryQuery,
  ): Promise<Page<SalesEntry>> {
    return this.salesService.listEntries(staff, query);
  }

  @Get('estimates')
  @Audience('admin')
  @Returns(createPageSchema(estimateAnswerSchema))
  listEstimateAnswers(
    @CurrentStaff() staff: Staff,
    @Query({ schema: recordQuerySchema }) query: RecordQuery,
  ): Promise<Page<EstimateAnswer>> {
    return this.salesService.listEstimateAnswers(staff, query);
  }

  @Get('csv')
  @Audience('admin')
  @ReturnsFile('text/csv')
  async getSalesCsv(
    @CurrentStaff() staff: Staff,
    @Query({ schema: periodCsvQuerySchema }) query: PeriodCsvQuery,
  ): Promise<StreamableFile> {
    const content = await this.salesService.getContent(staff, query);
    return this.reportFilesService.createCsv(content, query);
  }

  @Get('pdf')
  @Audience('admin')
  @ReturnsFile(PDF_MEDIA_TYPE)
  async getSalesPdf(
    @CurrentStaff() staff: Staff,
    @Query({ schema: periodQuerySchema }) query: PeriodQuery,
  ): Promise<StreamableFile> {
    return this.reportFilesService.createPdf(
      staff,
      await this.salesService.getContent(staff, query),
    );
  }
}

import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { Returns, ReturnsFile } from '../../common/decorators.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { PDF_MEDIA_TYPE } from '../../common/pdf/pdf-file.js';
import { ReportFilesService } from '../report-files/report-files.service.js';
import {
  type LocationCsvQuery,
  locationCsvQuerySchema,
  type LocationQuery,
  locationQuerySchema,
} from '../reports.schemas.js';
import {
  type CustomerBalance,
  customerBalanceSchema,
  type CustomerBalanceQuery,
  customerBalanceQuerySchema,
  type HeldDeposit,
  heldDepositSchema,
  type HeldDepositQuery,
  heldDepositQuerySchema,
  type ReceivablesReport,
  receivablesReportSchema,
} from './receivables.schemas.js';
import { ReceivablesService } from './receivables.service.js';

@Controller('reports/receivables')
export class ReceivablesController {
  constructor(
    private readonly receivablesService: ReceivablesService,
    private readonly reportFilesService: ReportFilesService,
  ) {}

  @Get()
  @Audience('admin')
  @Returns(receivablesReportSchema)
  getReceivablesReport(
    @CurrentStaff() staff: Staff,
    @Query({ schema: locationQuerySchema }) query: LocationQuery,
  ): Promise<ReceivablesReport> {
    return this.receivablesService.getReport(staff, query);
  }

  @Get('customers')
  @Audience('admin')
  @Returns(createPageSchema(customerBalanceSchema))
  listCustomerBalances(
    @CurrentStaff() staff: Staff,
    @Query({ schema: customerBalanceQuerySchema }) query: CustomerBalanceQuery,
  ): Promise<Page<CustomerBalance>> {
    return this.receivablesService.listCustomerBalances(staff, query);
  }

  @Get('deposits')
  @Audience('admin')
  @Returns(createPageSchema(heldDepositSchema))
  listHeldDeposits(
    @CurrentStaff() staff: Staff,
    @Query({ schema: heldDepositQuerySchema }) query: HeldDepositQuery,
  ): Promise<Page<HeldDeposit>> {
    return this.receivablesService.listHeldDeposits(staff, query);
  }

  @Get('csv')
  @Audience('admin')
  @ReturnsFile('text/csv')
  async getReceivablesCsv(
    @CurrentStaff() staff: Staff,
    @Query({ schema: locationCsvQuerySchema }) query: LocationCsvQuery,
  ): Promise<StreamableFile> {
    const content = await this.receivablesService.getContent(staff, query);
    return this.reportFilesService.createCsv(content, query);
  }

  @Get('pdf')
  @Audience('admin')
  @ReturnsFile(PDF_MEDIA_TYPE)
  async getReceivablesPdf(
    @CurrentStaff() staff: Staff,
    @Query({ schema: locationQuerySchema }) query: LocationQuery,
  ): Promise<StreamableFile> {
    return this.reportFilesService.createPdf(
      staff,
      await this.receivablesService.getContent(staff, query),
    );
  }
}

import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import { Audience, CurrentStaff } from '../common/access/decorators.js';
import type { Staff } from '../common/access/session.js';
import { IdParam, ReturnsFile } from '../common/decorators.js';
import { createPdfResponse, PDF_MEDIA_TYPE } from '../common/pdf/pdf-file.js';
import { type StatementQuery, statementQuerySchema } from './documents.schemas.js';
import { DocumentsService } from './documents.service.js';

@Controller()
export class DocumentsController {
  constructor(private readonly documentsService: DocumentsService) {}

  @Get('estimates/:id/pdf')
  @Audience('staff')
  @ReturnsFile(PDF_MEDIA_TYPE)
  async getEstimatePdf(
    @CurrentStaff() staff: Staff,
    @IdParam() id: string,
  ): Promise<StreamableFile> {
    return createPdfResponse(
      await this.documentsService.renderDocument(staff, { kind: 'estimate', id }),
    );
  }

  @Get('jobs/:id/job-sheet/pdf')
  @Audience('staff')
  @ReturnsFile(PDF_MEDIA_TYPE)
  async getJobSheetPdf(
    @CurrentStaff() staff: Staff,
    @IdParam() id: string,
  ): Promise<StreamableFile> {
    return createPdfResponse(
      await this.documentsService.renderDocument(staff, { kind: 'job_sheet', id }),
    );
  }

  @Get('invoices/:id/pdf')
  @Audience('staff')
  @ReturnsFile(PDF_MEDIA_TYPE)
  async getInvoicePdf(
    @CurrentStaff() staff: Staff,
    @IdParam() id: string,
  ): Promise<StreamableFile> {
    return createPdfResponse(
      await this.documentsService.renderDocument(staff, { kind: 'invoice', id }),
    );
  }

  @Get('credit-notes/:id/pdf')
  @Audience('staff')
  @ReturnsFile(PDF_MEDIA_TYPE)
  async getCreditNotePdf(
    @CurrentStaff() staff: Staff,
    @IdParam() id: string,
  ): Promise<StreamableFile> {
    return createPdfResponse(
      await this.documentsService.renderDocument(staff, { kind: 'credit_note', id }),
    );
  }

  @Get('payments/:id/receipt/pdf')
  @Audience('staff')
  @ReturnsFile(PDF_MEDIA_TYPE)
  async getReceiptPdf(
    @CurrentStaff() staff: Staff,
    @IdParam() id: string,
  ): Promise<StreamableFile> {
    return createPdfResponse(
      await this.documentsService.renderDocument(staff, { kind: 'receipt', id }),
    );
  }

  @Get('customers/:id/statement/pdf')
  @Audience('staff')
  @ReturnsFile(PDF_MEDIA_TYPE)
  async getStatementPdf(
    @CurrentStaff() staff: Staff,
    @IdParam() id: string,
    @Query({ schema: statementQuerySchema }) query: StatementQuery,
  ): Promise<StreamableFile> {
    return createPdfResponse(
      await this.documentsService.renderDocument(staff, { ...query, kind: 'statement', id }),
    );
  }
}

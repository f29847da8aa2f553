import { Controller, Get, type StreamableFile } from '@nestjs/common';
import type { UserActor } from '../common/access/actor.js';
import { Audience, CurrentActor } from '../common/access/decorators.js';
import { IdParam, ReturnsFile } from '../common/decorators.js';
import { createPdfResponse, PDF_MEDIA_TYPE } from '../common/pdf/pdf-file.js';
import type { TrackingActor } from '../jobs/job-access.js';
import { CurrentTrackingActor, TrackingRoute } from '../jobs/tracking/tracking.decorators.js';
import { DocumentsService } from './documents.service.js';

@Controller()
export class CustomerDocumentsController {
  constructor(private readonly documentsService: DocumentsService) {}

  @Get('me/estimates/:id/pdf')
  @Audience('user')
  @ReturnsFile(PDF_MEDIA_TYPE)
  async getOwnEstimatePdf(
    @CurrentActor() owner: UserActor,
    @IdParam() id: string,
  ): Promise<StreamableFile> {
    return createPdfResponse(
      await this.documentsService.renderCustomerDocument(owner, 'estimate', id),
    );
  }

  @Get('tracking/:token/estimates/:id/pdf')
  @TrackingRoute()
  @ReturnsFile(PDF_MEDIA_TYPE)
  async getTrackedEstimatePdf(
    @CurrentTrackingActor() actor: TrackingActor,
    @IdParam() id: string,
  ): Promise<StreamableFile> {
    return createPdfResponse(
      await this.documentsService.renderCustomerDocument(actor, 'estimate', id),
    );
  }

  @Get('me/credit-notes/:id/pdf')
  @Audience('user')
  @ReturnsFile(PDF_MEDIA_TYPE)
  async getOwnCreditNotePdf(
    @CurrentActor() owner: UserActor,
    @IdParam() id: string,
  ): Promise<StreamableFile> {
    return createPdfResponse(
      await this.documentsService.renderCustomerDocument(owner, 'credit_note', id),
    );
  }

  @Get('tracking/:token/credit-notes/:id/pdf')
  @TrackingRoute()
  @ReturnsFile(PDF_MEDIA_TYPE)
  async getTrackedCreditNotePdf(
    @CurrentTrackingActor() actor: TrackingActor,
    @IdParam() id: string,
  ): Promise<StreamableFile> {
    return createPdfResponse(
      await this.documentsService.renderCustomerDocument(actor, 'credit_note', id),
    );
  }

  @Get('me/jobs/:id/invoice/pdf')
  @Audience('user')
  @ReturnsFile(PDF_MEDIA_TYPE)
  async getOwnInvoicePdf(
    @CurrentActor() owner: UserActor,
    @IdParam() id: string,
  ): Promise<StreamableFile> {
    return createPdfResponse(
      await this.documentsService.renderCustomerDocument(owner, 'job_invoice', id),
    );
  }

  @Get('tracking/:token/invoice/pdf')
  @TrackingRoute()
  @ReturnsFile(PDF_MEDIA_TYPE)
  async getTrackedInvoicePdf(
    @CurrentTrackingActor() actor: TrackingActor,
  ): Promise<StreamableFile> {
    return createPdfResponse(
      await this.documentsService.renderCustomerDocument(actor, 'job_invoice', actor.jobId),
    );
  }
}

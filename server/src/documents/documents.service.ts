import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import { Clock } from '../common/clock.js';
import { Database } from '../common/database/database.js';
import { MediaService } from '../common/media/media.service.js';
import { compactList } from '../common/pdf/pdf-description.js';
import type { PdfFile } from '../common/pdf/pdf-file.js';
import { PdfRenderer } from '../common/pdf/pdf-renderer.service.js';
import type { Requester } from '../common/rate-limits/work-limiter.service.js';
import type { CustomerActor } from '../jobs/job-access.js';
import {
  type DocumentScope,
  loadCreditNote,
  type LoadedDocument,
  loadEstimate,
  loadInvoice,
  loadJobInvoice,
  loadJobSheet,
  loadReceipt,
  loadStatement,
} from './document-loaders.js';
import { getIssuerGarageId } from './documents.repository.js';
import type { StatementQuery } from './documents.schemas.js';

const STAFF_LOADERS = {
  estimate: loadEstimate,
  job_sheet: loadJobSheet,
  invoice: loadInvoice,
  credit_note: loadCreditNote,
  receipt: loadReceipt,
  statement: loadStatement,
};
const CUSTOMER_LOADERS = {
  estimate: loadEstimate,
  job_invoice: loadJobInvoice,
  credit_note: loadCreditNote,
};

/** `id` is that of the job for a job sheet, the payment for a receipt, and the customer for a statement. */
interface DocumentReference extends StatementQuery {
  kind: keyof typeof STAFF_LOADERS;
  id: string;
}

type RenderedDocument = PdfFile & DocumentScope;

@Injectable()
export class DocumentsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly mediaService: MediaService,
    private readonly pdfRenderer: PdfRenderer,
  ) {}

  async renderDocument(
    staff: Staff,
    { kind, id, ...query }: DocumentReference,
  ): Promise<RenderedDocument> {
    const options = { ...query, now: this.clock.getCurrentTime() };
    return this.renderWithImages(
      staff,
      await STAFF_LOADERS[kind](this.database, staff, id, options),
    );
  }

  async renderCustomerDocument(
    actor: CustomerActor,
    kind: keyof typeof CUSTOMER_LOADERS,
    id: string,
  ): Promise<RenderedDocument> {
    const document = await CUSTOMER_LOADERS[kind](this.database, actor, id);
    const garageId = await getIssuerGarageId(this.database, document.locationId);
    return this.renderWithImages({ ...actor, garageId }, document);
  }

  private async renderWithImages(
    requester: Requester,
    document: LoadedDocument,
  ): Promise<RenderedDocument> {
    const { description, logoMediaId, customerId, locationId, jobId } = document;
    const logo = await this.mediaService.findThumbnail(logoMediaId);
    const mediaIds = compactList(description.sections).flatMap((section) =>
      section.kind === 'photos' ? section.mediaIds : [],
    );
    const photos = new Map(
      await Promise.all(
        mediaIds.map(async (id) => [id, await this.mediaService.findThumbnail(id)] as const),
      ),
    );
    return {
      ...(await this.pdfRenderer.renderDocument(requester, { ...description, logo, photos })),
      customerId,
      locationId,
      jobId,
    };
  }
}

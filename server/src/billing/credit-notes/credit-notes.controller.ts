import { Controller, Post } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import { type Invoice, invoiceSchema } from '../invoices.schemas.js';
import {
  type CreditNoteInput,
  creditNoteInputSchema,
  type CreditPreview,
  creditPreviewSchema,
  type CreditSelection,
  creditSelectionSchema,
} from './credit-notes.schemas.js';
import { CreditNotesService } from './credit-notes.service.js';

@Controller()
export class CreditNotesController {
  constructor(private readonly creditNotesService: CreditNotesService) {}

  @Post('invoices/:id/credit-notes')
  @Audience('admin')
  @Idempotent()
  @ReturnsCreated(invoiceSchema)
  createCreditNote(
    @CurrentStaff() staff: Staff,
    @IdParam() invoiceId: string,
    @JsonBody(creditNoteInputSchema) input: CreditNoteInput,
  ): Promise<Invoice> {
    return this.creditNotesService.createCreditNote(staff, invoiceId, input);
  }

  @Post('invoices/:id/credit-notes/preview')
  @Audience('admin')
  @Returns(creditPreviewSchema)
  previewCreditNote(
    @CurrentStaff() staff: Staff,
    @IdParam() invoiceId: string,
    @JsonBody(creditSelectionSchema) selection: CreditSelection,
  ): Promise<CreditPreview> {
    return this.creditNotesService.previewCreditNote(staff, invoiceId, selection);
  }
}

import { Controller, Get, Post } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated, ReturnsNoContent } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import {
  type AccountEmails,
  accountEmailsSchema,
  type DocumentEmail,
  type DocumentEmailInput,
  documentEmailInputSchema,
  documentEmailSchema,
} from './document-emails.schemas.js';
import { DocumentEmailsService } from './document-emails.service.js';

@Controller()
export class DocumentEmailsController {
  constructor(private readonly documentEmailsService: DocumentEmailsService) {}

  @Post('document-emails')
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(documentEmailSchema)
  emailDocument(
    @CurrentStaff() staff: Staff,
    @JsonBody(documentEmailInputSchema) input: DocumentEmailInput,
  ): Promise<DocumentEmail> {
    return this.documentEmailsService.emailDocument(staff, input);
  }

  @Get('customers/:id/emails')
  @Audience('staff')
  @Returns(accountEmailsSchema)
  listAccountEmails(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
  ): Promise<AccountEmails> {
    return this.documentEmailsService.listAccountEmails(staff, customerId);
  }

  @Post('customers/:id/emails/:notificationId/resend')
  @Audience('staff')
  @ReturnsNoContent()
  resendAccountEmail(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @IdParam('notificationId') notificationId: string,
  ): Promise<void> {
    return this.documentEmailsService.resendAccountEmail(staff, customerId, notificationId);
  }
}

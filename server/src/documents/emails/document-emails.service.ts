import { Injectable } from '@nestjs/common';
import { minutesInDay } from 'date-fns/constants';
import { lockCustomerLedger } from '../../billing/ledger/ledger-access.js';
import type { Staff } from '../../common/access/session.js';
import { Database } from '../../common/database/database.js';
import { FieldError, requireFound } from '../../common/errors/api-error.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { type RateLimit, RateLimitsService } from '../../common/rate-limits/rate-limits.service.js';
import { lockCustomer, requireCustomer } from '../../customers/customers.repository.js';
import { findGarage } from '../../garages/garages.repository.js';
import { listAccountEmails } from '../../notifications/deliveries.repository.js';
import { NotificationDispatcher } from '../../notifications/notification-dispatcher.service.js';
import { Notifier } from '../../notifications/notifier.service.js';
import { DocumentsService } from '../documents.service.js';
import type {
  AccountEmails,
  DocumentEmail,
  DocumentEmailInput,
} from './document-emails.schemas.js';
import { composeDocumentEmail } from './email-text-rules.js';

export const EMAIL_LIMIT: RateLimit = {
  name: 'document emails',
  maxHitCount: 300,
  windowMinutes: minutesInDay,
};

@Injectable()
export class DocumentEmailsService {
  constructor(
    private readonly database: Database,
    private readonly documentsService: DocumentsService,
    private readonly notificationDispatcher: NotificationDispatcher,
    private readonly notifier: Notifier,
    private readonly rateLimitsService: RateLimitsService,
  ) {}

  /** Renders before the transaction. The dispatcher checks that the document is still the customer's. */
  async emailDocument(staff: Staff, input: DocumentEmailInput): Promise<DocumentEmail> {
    const { garageId } = staff;
    const { kind, documentId, from, to } = input;
    await this.rateLimitsService.enforceLimit(EMAIL_LIMIT, garageId, 'EMAIL_LIMIT');
    const document = await this.documentsService.renderDocument(staff, {
      kind,
      id: documentId,
      from,
      to,
    });
    const { customerId, jobId, locationId } = document;
    return this.database.runTransaction(staff, async (client) => {
      const garage = requireFound(await findGarage(client, staff, garageId), 'garage', {
        garageId,
      });
      const customer = requireFound(await lockCustomer(client, garageId, customerId), 'customer', {
        customerId,
      });
      const recipientEmail = input.recipientEmail ?? customer.email;
      if (!recipientEmail) {
        throw new FieldError(
          'VALIDATION_FAILED',
          'recipientEmail',
          `Required, because customerId ${customerId} has no email`,
        );
      }
      await this.notifier.enqueueEmail(
        client,
        { garageId, recipientEmail, documentId, attachment: document },
        {
          ...composeDocumentEmail({
            kind,
            documentTitle: document.title,
            customerName: customer.name,
            garageName: garage.name,
          }),
          kind,
          customerId,
          refType: jobId ? 'owner_job' : 'customer',
          refId: jobId ?? customerId,
        },
      );
      await (jobId
        ? publishChange(client, 'job', jobId, [locationId])
        : publishChange(client, 'customer', customerId, [garageId]));
      return { recipientEmail };
    });
  }

  async listAccountEmails(staff: Staff, customerId: string): Promise<AccountEmails> {
    await requireCustomer(this.database, staff.garageId, customerId);
    return { deliveries: await listAccountEmails(this.database, customerId) };
  }

  resendAccountEmail(staff: Staff, customerId: string, notificationId: string): Promise<void> {
    return this.database.runTransaction(staff, async (client) => {
      await lockCustomerLedger(client, staff, customerId);
      const deliveries = await listAccountEmails(client, customerId);
      await this.notificationDispatcher.resendNotification(client, deliveries, notificationId);
    });
  }
}

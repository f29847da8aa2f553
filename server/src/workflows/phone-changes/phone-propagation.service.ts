import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import {
  disconnectSubscribers,
  publishChange,
} from '../../common/live-events/live-events.repository.js';
import { createPage, type Page } from '../../common/pagination.js';
import { type CustomerRow, updateCustomer } from '../../customers/customers.repository.js';
import { LinkingService } from '../../customers/linking/linking.service.js';
import { CustomerMergesService, planCustomerMerge } from '../merges/customer-merges.service.js';
import { lockCustomersAndJobs } from '../merges/merge-guards.js';
import { lockAccountCustomers } from './account-locks.repository.js';
import { listPhoneConflicts } from './phone-conflicts.repository.js';
import type { PhoneConflict, PhoneConflictQuery } from './phone-conflicts.schemas.js';

/** Applies an account's confirmed phone to the garages' customers. */
@Injectable()
export class PhonePropagationService {
  constructor(
    private readonly database: Database,
    private readonly customerMergesService: CustomerMergesService,
    private readonly linkingService: LinkingService,
  ) {}

  async listConflicts(staff: Staff, query: PhoneConflictQuery): Promise<Page<PhoneConflict>> {
    const conflicts = await listPhoneConflicts(this.database, staff.garageId, query);
    return createPage(conflicts, query.limit, (conflict) => conflict.customerId);
  }

  /** The caller has run `lockBookedSchedules` and locked the user. */
  async propagatePhone(client: DatabaseClient, userId: string, phone: string): Promise<void> {
    const customers = await lockAccountCustomers(client, userId, phone);
    const holders = customers.filter((row) => row.phone === phone && !row.isPhoneUnconfirmed);
    for (const customer of customers.filter((row) => !holders.includes(row))) {
      const { id, garageId, alternatePhone } = customer;
      if (customer.phone !== phone) {
        // `linkCustomersByPhone` clears `isPhoneUnconfirmed` unless the garage has a holder.
        const after = {
          ...customer,
          phone,
          alternatePhone: alternatePhone === phone ? null : alternatePhone,
          isPhoneUnconfirmed: true,
        };
        await updateCustomer(client, after);
        await recordChange(client, { entity: 'customer', customerId: id, before: customer, after });
        // Each of the customer's jobs and bookings shows the phone.
        await disconnectSubscribers(client, [garageId]);
      }
      const holder = holders.find((row) => row.garageId === garageId);
      if (holder && customer.isCreatedByBooking && customer.isPhoneUnconfirmed) {
        await this.mergeBookingCustomer(client, holder, id);
        await publishChange(client, 'customer', id, [garageId]);
      }
    }
    await this.linkingService.linkCustomersByPhone(client, [phone]);
  }

  /** Without a shared vehicle, both customers remain and `listPhoneConflicts` returns them. */
  private async mergeBookingCustomer(
    client: DatabaseClient,
    holder: CustomerRow,
    bookingCustomerId: string,
  ): Promise<void> {
    const plan = await planCustomerMerge(client, holder.garageId, holder.id, bookingCustomerId);
    if (plan.vehiclePairs.length > 0 && !plan.hasDifferentAccounts) {
      await lockCustomersAndJobs(client, holder.garageId, [holder.id, bookingCustomerId]);
      await this.customerMergesService.applyMerge(client, plan);
    }
  }
}

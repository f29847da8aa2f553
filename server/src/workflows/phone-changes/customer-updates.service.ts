import { Injectable } from '@nestjs/common';
import { lockUsersByPhone } from '../../accounts/users/users.repository.js';
import { lockGarageSchedules } from '../../bookings/schedule.repository.js';
import type { Staff } from '../../common/access/session.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { requireFound } from '../../common/errors/api-error.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { listOpenRecords } from '../../customers/archive/archive.repository.js';
import { authorizeBillingTerms } from '../../customers/billing-terms.js';
import {
  findCustomer,
  lockCustomer,
  updateCustomer,
} from '../../customers/customers.repository.js';
import type { Customer, CustomerUpdate } from '../../customers/customers.schemas.js';
import { CustomersService } from '../../customers/customers.service.js';
import { LinkingService } from '../../customers/linking/linking.service.js';
import { PhoneCorrectionService } from './phone-correction.service.js';

/** Message threads, jobs and bookings contain the customer's name and phone. */
async function publishCustomerChange(
  client: DatabaseClient,
  garageId: string,
  customerId: string,
): Promise<void> {
  await publishChange(client, 'customer', customerId, [garageId]);
  await publishChange(client, 'message', customerId, [garageId]);
  for (const { resource, id, locationId } of await listOpenRecords(client, { customerId })) {
    await publishChange(client, resource, id, [locationId]);
  }
}

@Injectable()
export class CustomerUpdatesService {
  constructor(
    private readonly database: Database,
    private readonly customersService: CustomersService,
    private readonly linkingService: LinkingService,
    private readonly phoneCorrectionService: PhoneCorrectionService,
  ) {}

  updateCustomer(staff: Staff, customerId: string, update: CustomerUpdate): Promise<Customer> {
    return this.database.runTransaction(staff, async (client) => {
      const values = await this.customersService.parseLocalPhones(
        client,
        staff.locationIds,
        update,
      );
      if (values.phone !== undefined) {
        // `transferAccess` can update bookings and link a user. Both precede customers in the lock order.
        await lockGarageSchedules(client, staff.garageId);
        const storedCustomer = await findCustomer(client, staff.garageId, customerId);
        await lockUsersByPhone(
          client,
          [values.phone, storedCustomer?.phone].flatMap((phone) => phone ?? []),
        );
      }
      const customer = requireFound(
        await lockCustomer(client, staff.garageId, customerId),
        'customer',
        { customerId },
      );
      const updatedCustomer = { ...customer, ...values };
      await authorizeBillingTerms(client, staff, updatedCustomer, customer);
      updatedCustomer.isPhoneUnconfirmed &&= updatedCustomer.phone === customer.phone;
      await updateCustomer(client, updatedCustomer);
      await recordChange(client, {
        entity: 'customer',
        customerId,
        before: customer,
        after: updatedCustomer,
      });
      if (updatedCustomer.phone !== customer.phone) {
        await this.phoneCorrectionService.transferAccess(client, updatedCustomer, customer.phone);
        // Ends a phone conflict: the other customer takes the released number.
        await this.linkingService.linkCustomersByPhone(
          client,
          customer.phone ? [customer.phone] : [],
        );
      }
      await publishCustomerChange(client, staff.garageId, customerId);
      return this.customersService.loadCustomer(client, staff, customerId);
    });
  }
}

import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { requireFound } from '../common/errors/api-error.js';
import type { IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import { IdempotencyService } from '../common/idempotency/idempotency.service.js';
import { createPage, type Page } from '../common/pagination.js';
import { parsePhone } from '../common/phone.js';
import { LinkingService } from '../linking/linking.service.js';
import { PhoneCorrectionService } from '../linking/phone-correction.service.js';
import { publishChange } from '../live/live.repository.js';
import { listLocationsById } from '../locations/locations.repository.js';
import { listCustomerVehicles } from '../vehicles/vehicles.repository.js';
import {
  findCustomer,
  insertCustomer,
  listCustomers,
  lockCustomer,
  updateCustomer,
} from './customers.repository.js';
import type {
  Customer,
  CustomerInput,
  CustomerQuery,
  CustomerSummary,
  CustomerUpdate,
} from './customers.schemas.js';

@Injectable()
export class CustomersService {
  constructor(
    private readonly database: Database,
    private readonly idempotencyService: IdempotencyService,
    private readonly linkingService: LinkingService,
    private readonly phoneCorrectionService: PhoneCorrectionService,
  ) {}

  async listCustomers(staff: Staff, query: CustomerQuery): Promise<Page<CustomerSummary>> {
    const customers = await listCustomers(this.database, staff.garageId, query);
    return createPage(customers, query.limit, ({ searchText, id }) => ({ searchText, id }));
  }

  getCustomer(staff: Staff, customerId: string): Promise<Customer> {
    return this.loadCustomer(this.database, staff, customerId);
  }

  createCustomer(
    staff: Staff,
    input: CustomerInput,
    idempotencyKey: IdempotencyKey,
  ): Promise<Customer> {
    return this.idempotencyService.runTransaction(idempotencyKey, async (client) => {
      const customerId = await this.addCustomer(client, staff.garageId, staff.locationIds, input);
      return this.loadCustomer(client, staff, customerId);
    });
  }

  /** A national phone number is read in the country of the first of `locationIds`. */
  async addCustomer(
    client: DatabaseClient,
    garageId: string,
    locationIds: string[],
    input: CustomerInput,
  ): Promise<string> {
    const phone = await this.parseLocalPhone(client, locationIds, input.phone);
    const customerId = await insertCustomer(client, garageId, { ...input, phone });
    await this.linkingService.linkCustomersByPhone(client, [phone]);
    await publishChange(client, 'customer', customerId, [garageId]);
    return customerId;
  }

  updateCustomer(staff: Staff, customerId: string, update: CustomerUpdate): Promise<Customer> {
    return this.database.runTransaction(async (client) => {
      const customer = requireFound(
        await lockCustomer(client, staff.garageId, customerId),
        'Customer',
      );
      const phone = await this.parseLocalPhone(
        client,
        staff.locationIds,
        update.phone ?? customer.phone,
      );
      const updatedCustomer = { ...customer, ...update, phone };
      await updateCustomer(client, updatedCustomer);
      if (phone !== customer.phone) {
        await this.phoneCorrectionService.transferAccess(client, updatedCustomer);
      }
      await publishChange(client, 'customer', customerId, [staff.garageId]);
      return this.loadCustomer(client, staff, customerId);
    });
  }

  private async loadCustomer(
    client: DatabaseClient,
    staff: Staff,
    customerId: string,
  ): Promise<Customer> {
    const customer = requireFound(
      await findCustomer(client, staff.garageId, customerId),
      'Customer',
    );
    return { ...customer, vehicles: await listCustomerVehicles(client, customerId) };
  }

  private async parseLocalPhone(
    client: DatabaseClient,
    locationIds: string[],
    text: string,
  ): Promise<string> {
    const [location] = await listLocationsById(client, locationIds);
    return parsePhone(text, 'phone', location?.countryCode);
  }
}

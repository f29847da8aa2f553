import { Injectable } from '@nestjs/common';
import { lockUsersByPhone } from '../accounts/users/users.repository.js';
import type { Staff } from '../common/access/session.js';
import { recordChange } from '../common/audit/audit.repository.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { publishChange } from '../common/live-events/live-events.repository.js';
import { createPage, DEFAULT_PAGE_SIZE, type Page } from '../common/pagination.js';
import { parsePhone } from '../common/phone.js';
import { getTransliteration } from '../common/search-text.js';
import { listLocationsById } from '../garages/locations/locations.repository.js';
import { getUnreachableReason } from '../notifications/reachability.repository.js';
import { authorizeBillingTerms } from './billing-terms.js';
import { insertCustomer, listCustomers, requireCustomer } from './customers.repository.js';
import type {
  Customer,
  CustomerInput,
  CustomerQuery,
  CustomerSummary,
} from './customers.schemas.js';
import { LinkingService } from './linking/linking.service.js';
import {
  countCustomerVehicles,
  getCustomerVehiclePage,
} from './vehicles/customer-vehicles.repository.js';

@Injectable()
export class CustomersService {
  constructor(
    private readonly database: Database,
    private readonly linkingService: LinkingService,
  ) {}

  async listCustomers(staff: Staff, query: CustomerQuery): Promise<Page<CustomerSummary>> {
    const rows = await listCustomers(this.database, staff.garageId, query);
    const customers = rows.map((row) => ({
      ...row,
      transliteratedName: getTransliteration(row.name),
    }));
    return createPage(customers, query.limit, ({ searchText, id }) => ({ searchText, id }));
  }

  getCustomer(staff: Staff, customerId: string): Promise<Customer> {
    return this.loadCustomer(this.database, staff, customerId);
  }

  createCustomer(staff: Staff, input: CustomerInput): Promise<Customer> {
    return this.database.runTransaction(staff, async (client) => {
      const customerId = await this.addCustomer(client, staff.garageId, staff.locationIds, input);
      return this.loadCustomer(client, staff, customerId);
    });
  }

  async addCustomer(
    client: DatabaseClient,
    garageId: string,
    locationIds: string[],
    input: CustomerInput,
  ): Promise<string> {
    await authorizeBillingTerms(client, client.actor, input);
    const values = await this.parseLocalPhones(client, locationIds, input);
    const phones = values.phone ? [values.phone] : [];
    await lockUsersByPhone(client, phones);
    const customerId = await insertCustomer(client, garageId, values);
    await recordChange(client, { entity: 'customer', customerId, after: {} });
    await this.linkingService.linkCustomersByPhone(client, phones);
    await publishChange(client, 'customer', customerId, [garageId]);
    return customerId;
  }

  async loadCustomer(client: DatabaseClient, staff: Staff, customerId: string): Promise<Customer> {
    const customer = await requireCustomer(client, staff.garageId, customerId);
    const page = await getCustomerVehiclePage(client, customerId, { limit: DEFAULT_PAGE_SIZE });
    return {
      ...customer,
      ...(await countCustomerVehicles(client, customerId)),
      unreachableReason: await getUnreachableReason(client, customerId, customer.linkedUserId),
      vehicles: page.items,
    };
  }

  /** Converts the phones of `input` to E.164, in the country of the first of `locationIds`. */
  async parseLocalPhones<Input extends Partial<CustomerInput>>(
    client: DatabaseClient,
    locationIds: string[],
    input: Input,
  ): Promise<Input> {
    const [location] = await listLocationsById(client, locationIds);
    const values = { ...input };
    for (const fieldName of ['phone', 'alternatePhone'] as const) {
      if (input[fieldName]) {
        values[fieldName] = parsePhone(input[fieldName], fieldName, location?.countryCode);
      }
    }
    return values;
  }
}

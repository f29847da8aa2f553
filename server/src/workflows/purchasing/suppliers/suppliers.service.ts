import { Injectable } from '@nestjs/common';
import type { Staff } from '../../../common/access/session.js';
import type { DatabaseClient } from '../../../common/database/database-client.js';
import { Database } from '../../../common/database/database.js';
import { requireFound } from '../../../common/errors/api-error.js';
import { publishChange } from '../../../common/live-events/live-events.repository.js';
import { createSinglePage, type Page } from '../../../common/pagination.js';
import { parsePhone } from '../../../common/phone.js';
import { listLocationsById } from '../../../garages/locations/locations.repository.js';
import {
  insertSupplier,
  listSuppliers,
  lockSupplier,
  updateSupplier,
} from './suppliers.repository.js';
import type { Supplier, SupplierInput, SupplierUpdate } from './suppliers.schemas.js';

/** Converts `input.phone` to E.164, in the country of the first location of `staff`. */
async function normalizePhone<Input extends SupplierUpdate>(
  client: DatabaseClient,
  staff: Staff,
  input: Input,
): Promise<Input> {
  if (!input.phone) {
    return input;
  }
  const [location] = await listLocationsById(client, staff.locationIds);
  return { ...input, phone: parsePhone(input.phone, 'phone', location?.countryCode) };
}

@Injectable()
export class SuppliersService {
  constructor(private readonly database: Database) {}

  async listSuppliers(staff: Staff): Promise<Page<Supplier>> {
    return createSinglePage(await listSuppliers(this.database, staff.garageId));
  }

  createSupplier(staff: Staff, input: SupplierInput): Promise<Supplier> {
    return this.database.runTransaction(staff, async (client) => {
      const values = await normalizePhone(client, staff, input);
      const supplier = await insertSupplier(client, staff.garageId, values);
      await publishChange(client, 'part', supplier.id, [staff.garageId]);
      return supplier;
    });
  }

  updateSupplier(staff: Staff, supplierId: string, update: SupplierUpdate): Promise<Supplier> {
    return this.database.runTransaction(staff, async (client) => {
      const row = await lockSupplier(client, staff.garageId, supplierId);
      const supplier = requireFound(row, 'supplier', { supplierId });
      await publishChange(client, 'part', supplierId, [staff.garageId]);
      return updateSupplier(client, {
        ...supplier,
        ...(await normalizePhone(client, staff, update)),
      });
    });
  }
}

import { normalizeSearchText } from '../common/search-text.js';
import { generateUuidV7 } from '../common/uuid-v7.js';
import type {
  CustomerIdentity,
  ImportedCustomer,
} from '../customers/customer-imports.repository.js';
import { createSearchText } from '../customers/customer-rules.js';
import type { ImportedVehicle } from '../customers/vehicles/vehicle-imports.repository.js';
import { getPlateKey } from '../customers/vehicles/vehicle-rules.js';
import { CustomerIndex } from './customer-index.js';
import {
  createCustomerRowSchema,
  type CustomerRow,
  OMITTABLE_CUSTOMER_KEYS,
  readCustomerRow,
} from './customer-row.js';
import { readTable } from './import-table.js';
import type { ImportOptions } from './imports.schemas.js';
import { type RecordBatches, serializeBatches } from './record-batches.js';
import { type FileReport, RecordParser } from './record-parser.js';
import { CUSTOMER_LAYOUT } from './table-layouts.js';

interface CustomerRecord {
  /** Present only in the first row of a new customer. */
  customer?: ImportedCustomer;
  /** Absent if the customer already has the plate. */
  vehicle?: ImportedVehicle;
}

export interface CustomerFile {
  report: FileReport;
  /** A customer's later rows supply the details that the first one lacks. */
  newCustomers: RecordBatches<ImportedCustomer>;
  newVehicles: RecordBatches<ImportedVehicle>;
  /** Of the new and existing customers that the file names. */
  customerIds: string[];
  phones: string[];
}

function buildCustomer(row: CustomerRow, isPhoneShared: boolean): ImportedCustomer {
  const phone = isPhoneShared ? undefined : row.phone;
  const alternatePhone = row.alternatePhone ?? (isPhoneShared ? row.phone : undefined);
  return {
    id: generateUuidV7(),
    name: row.name,
    phone,
    alternatePhone,
    email: row.email,
    address: row.address,
    note: row.notes,
    isSmsRefused: row.isSmsRefused,
    isTaxExempt: row.isTaxExempt,
    isArchived: row.isArchived,
    taxId: row.taxId,
    paymentTermsDays: row.paymentTermsDays,
    plateKeys: row.vehicle ? [getPlateKey(row.vehicle.plate)] : [],
    searchText: createSearchText(row.name, phone, false, alternatePhone),
  };
}

function buildVehicle(row: CustomerRow, customerId: string): ImportedVehicle | undefined {
  return (
    row.vehicle && {
      id: generateUuidV7(),
      customerId,
      searchText: normalizeSearchText(row.vehicle.plate),
      vin: row.vin,
      odometer: row.odometer,
      note: row.vehicleNote,
      isArchived: row.isVehicleArchived,
      ...row.vehicle,
    }
  );
}

function mergeDetails(target: ImportedCustomer, source: ImportedCustomer): void {
  target.phone ??= source.phone;
  target.alternatePhone ??= source.alternatePhone;
  target.searchText = createSearchText(target.name, target.phone, false, target.alternatePhone);
  target.note ??= source.note;
  target.email ??= source.email;
  target.address ??= source.address;
  target.isSmsRefused ||= source.isSmsRefused;
  target.isTaxExempt ||= source.isTaxExempt;
  target.taxId ??= source.taxId;
  target.paymentTermsDays ??= source.paymentTermsDays;
}

function isNewCustomer(customer: CustomerIdentity): customer is ImportedCustomer {
  return 'searchText' in customer;
}

/** Rows that `CustomerIndex` matches describe one customer with several vehicles. */
export async function parseCustomers(
  content: Uint8Array,
  options: ImportOptions & { countryCode: string },
  existingCustomers: CustomerIdentity[],
  now: Date,
): Promise<CustomerFile> {
  const table = await readTable(content, CUSTOMER_LAYOUT, options);
  const index = new CustomerIndex();
  existingCustomers.forEach((customer) => index.addCustomer(customer));
  const customers = new Set<CustomerIdentity>();
  const storedVehicleKeys = new Set(
    existingCustomers.flatMap(({ id, plateKeys }) => plateKeys.map((key) => `${id} ${key}`)),
  );
  const fileVehicleKeys = new Set<string>();
  const parser = new RecordParser<CustomerRecord, CustomerRow>(table, options, {
    schema: createCustomerRowSchema(now),
    omittableKeys: OMITTABLE_CUSTOMER_KEYS,
    readValues: (reader, row, problems) =>
      readCustomerRow(reader, row, options.countryCode, problems),
    createRecord(row, problems) {
      const phone = row.phone ?? '';
      const isPhoneShared = index.isPhoneOfOtherName(phone, row.name);
      const rowCustomer = buildCustomer(row, isPhoneShared);
      const match = index.findCustomer(rowCustomer);
      const customer = match ?? rowCustomer;
      const [plateKey = ''] = rowCustomer.plateKeys;
      const vehicleKey = `${customer.id} ${plateKey}`;
      if (plateKey) {
        if (fileVehicleKeys.has(vehicleKey)) {
          return { problem: { cause: 'duplicate', field: 'plate' } };
        }
        fileVehicleKeys.add(vehicleKey);
      }
      if (match && isNewCustomer(match)) {
        mergeDetails(match, rowCustomer);
      }
      if (isPhoneShared && !match) {
        problems.push({ cause: 'shared_phone', field: 'phone', value: phone });
      }
      index.addCustomer(customer, rowCustomer);
      customers.add(customer);
      return {
        record: {
          customer: match ? undefined : rowCustomer,
          vehicle: storedVehicleKeys.has(vehicleKey) ? undefined : buildVehicle(row, customer.id),
        },
      };
    },
  });
  const records = parser.parseRows();
  return {
    report: parser.createReport(),
    newCustomers: serializeBatches(records.flatMap(({ customer }) => customer ?? [])),
    newVehicles: serializeBatches(records.flatMap(({ vehicle }) => vehicle ?? [])),
    customerIds: [...customers].map(({ id }) => id),
    phones: [...customers].flatMap(({ phone }) => phone ?? []),
  };
}

import { normalizeSearchText } from '../common/search-text.js';
import { generateUuidV7 } from '../common/uuid-v7.js';
import type {
  CustomerIdentity,
  CustomerLookupKeys,
  ImportedCustomer,
} from '../customers/customer-imports.repository.js';
import { createSearchText } from '../customers/customer-rules.js';
import type { ImportedVehicle } from '../customers/vehicles/vehicle-imports.repository.js';
import { getPlateKey } from '../customers/vehicles/vehicle-rules.js';
import { createIdentityKeys, CustomerIndex, getNameKey } from './customer-index.js';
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
import type { RowProblem } from './row-validation.js';
import { CUSTOMER_LAYOUT } from './table-layouts.js';

export type CustomerImportOptions = ImportOptions & { countryCode: string };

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
    // `parseCustomers` sets it for a new customer, after the last row has supplied its details.
    searchText: '',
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

async function createRowParser<ParsedRecord>(
  content: Uint8Array,
  options: CustomerImportOptions,
  now: Date,
  createRecord: (
    row: CustomerRow,
    problems: RowProblem[],
  ) => { record?: ParsedRecord; problem?: RowProblem },
): Promise<RecordParser<ParsedRecord, CustomerRow>> {
  return new RecordParser(await readTable(content, CUSTOMER_LAYOUT, options), options, {
    schema: createCustomerRowSchema(now),
    omittableKeys: OMITTABLE_CUSTOMER_KEYS,
    readValues: (reader, row, problems) =>
      readCustomerRow(reader, row, options.countryCode, problems),
    createRecord,
  });
}

export async function readLookupKeys(
  content: Uint8Array,
  options: CustomerImportOptions,
  now: Date,
): Promise<CustomerLookupKeys> {
  const rows = (await createRowParser(content, options, now, (record) => ({ record }))).parseRows();
  return {
    phones: [...new Set(rows.flatMap(({ phone }) => phone ?? []))],
    nameKeys: [...new Set(rows.map(({ name }) => getNameKey(name)))],
  };
}

/**
 * Rows that `CustomerIndex` matches describe one customer with several vehicles. `identitiesJson`
 * lists the stored customers, and at least those that the results of `readLookupKeys` can match.
 */
export async function parseCustomers(
  content: Uint8Array,
  options: CustomerImportOptions,
  identitiesJson: string,
  now: Date,
): Promise<CustomerFile> {
  const index = new CustomerIndex();
  const customers = new Set<CustomerIdentity>();
  const fileVehicleKeys = new Set<string>();
  const parser = await createRowParser<CustomerRecord>(content, options, now, (row, problems) => {
    const phone = row.phone ?? '';
    const isPhoneShared = index.isPhoneOfOtherName(phone, row.name);
    const rowCustomer = buildCustomer(row, isPhoneShared);
    const keys = createIdentityKeys(rowCustomer);
    const match = index.findCustomer(keys);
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
    index.addCustomer(customer, keys);
    customers.add(customer);
    const isVehicleStored = !isNewCustomer(customer) && customer.plateKeys.includes(plateKey);
    return {
      record: {
        customer: match ? undefined : rowCustomer,
        vehicle: isVehicleStored ? undefined : buildVehicle(row, customer.id),
      },
    };
  });
  for (const customer of JSON.parse(identitiesJson) as CustomerIdentity[]) {
    index.addCustomer(customer, createIdentityKeys(customer));
  }
  const records = parser.parseRows();
  const newCustomers = records.flatMap(({ customer }) => customer ?? []);
  for (const customer of newCustomers) {
    const { name, phone, alternatePhone } = customer;
    customer.searchText = createSearchText(name, phone, false, alternatePhone);
  }
  return {
    report: parser.createReport(),
    newCustomers: serializeBatches(newCustomers),
    newVehicles: serializeBatches(records.flatMap(({ vehicle }) => vehicle ?? [])),
    customerIds: [...customers].map(({ id }) => id),
    phones: [...customers].flatMap(({ phone }) => phone ?? []),
  };
}

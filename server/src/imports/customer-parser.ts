import { z } from 'zod';
import { parsePhone } from '../common/phone.js';
import { noteSchema, phoneInputSchema } from '../common/schemas.js';
import { normalizeSearchText } from '../common/search-text.js';
import { generateUuidV7 } from '../common/uuid-v7.js';
import type { ImportedCustomer } from '../customers/customer-imports.repository.js';
import { createSearchText } from '../customers/customer-rules.js';
import { customerInputSchema } from '../customers/customers.schemas.js';
import type { ImportedVehicle } from '../customers/vehicles/vehicle-imports.repository.js';
import {
  getDefaultOdometerUnit,
  getMaxModelYear,
  getPlateKey,
} from '../customers/vehicles/vehicle-rules.js';
import { vehicleInputSchema } from '../customers/vehicles/vehicles.schemas.js';
import type { CellReader } from './cell-reader.js';
import { readTable } from './import-table.js';
import type { ImportOptions } from './imports.schemas.js';
import { RecordParser } from './record-parser.js';
import type { SheetRow } from './spreadsheet-reader.js';
import { CUSTOMER_LAYOUT } from './table-layouts.js';

const NAME_PART_FIELDS = ['firstName', 'middleName', 'lastName'] as const;

export interface CustomerRecord {
  customer: ImportedCustomer;
  vehicle?: ImportedVehicle;
}

/** `parser` fills the two collections as it parses the rows. */
export interface CustomerFile {
  parser: RecordParser<CustomerRecord>;
  customersByPhone: Map<string, ImportedCustomer>;
  /** The customers with several rows. A later row supplies the details that earlier ones lack. */
  mergedCustomers: Set<ImportedCustomer>;
}

/** Google Contacts joins several values with ":::". */
function getFirstValue(text: string | undefined): string | undefined {
  return text?.split(/:::|[;,\n]/, 1)[0];
}

function findPhone(text: string, countryCode: string): string | undefined {
  try {
    return parsePhone(text, 'phone', countryCode);
  } catch {
    return undefined;
  }
}

function readName(reader: CellReader, row: SheetRow): string | undefined {
  const name = reader.readText(row, 'name');
  const [firstName, middleName, lastName] = NAME_PART_FIELDS.map((field) =>
    reader.readText(row, field),
  );
  // Beside a "Surname" column, "Name" can hold only the first name.
  if (name && (firstName || !lastName || name.includes(lastName))) {
    return name;
  }
  return (
    [name ?? firstName, middleName, lastName].filter(Boolean).join(' ') ||
    reader.readText(row, 'company')
  );
}

function readVehicle(reader: CellReader, row: SheetRow, countryCode: string): object | undefined {
  const values = {
    plate: reader.readText(row, 'plate'),
    make: reader.readText(row, 'make'),
    model: reader.readText(row, 'model'),
    year: reader.readInteger(row, 'year'),
    vin: reader.readText(row, 'vin'),
    odometer: reader.readInteger(row, 'odometer'),
  };
  const defaultUnit = getDefaultOdometerUnit(countryCode);
  return Object.values(values).some(Boolean)
    ? { ...values, odometerUnit: reader.readOdometerUnit(row, defaultUnit) }
    : undefined;
}

/** Rows with the same phone number and name describe one customer with several vehicles. */
export async function openCustomerFile(
  content: Buffer,
  options: ImportOptions,
  countryCode: string,
  now: Date,
): Promise<CustomerFile> {
  const customersByPhone = new Map<string, ImportedCustomer>();
  const mergedCustomers = new Set<ImportedCustomer>();
  const vehicleKeys = new Set<string>();
  const phoneSchema = phoneInputSchema
    .transform((text) => findPhone(text, countryCode))
    .pipe(z.string());
  const parser = new RecordParser(await readTable(content, CUSTOMER_LAYOUT, options), options, {
    schema: customerInputSchema.extend({
      phone: phoneSchema,
      alternatePhone: phoneSchema.optional(),
      notes: noteSchema.optional(),
      vehicleNote: noteSchema.optional(),
      isSmsRefused: z.stringbool().default(false),
      isTaxExempt: z.stringbool().default(false),
      vehicle: vehicleInputSchema
        .extend({ year: vehicleInputSchema.shape.year.max(getMaxModelYear(now)) })
        .partial({ odometer: true })
        .optional(),
    }),
    readValues: (reader, row) => ({
      name: readName(reader, row)?.replace(/\s+/g, ' '),
      phone: getFirstValue(reader.readText(row, 'phone')),
      alternatePhone: getFirstValue(reader.readText(row, 'alternatePhone')),
      notes: reader.readText(row, 'notes'),
      vehicleNote: reader.readText(row, 'vehicleNote'),
      email: getFirstValue(reader.readText(row, 'email')),
      address: reader.readText(row, 'address'),
      isSmsRefused: reader.readText(row, 'isSmsRefused'),
      isTaxExempt: reader.readText(row, 'isTaxExempt'),
      taxId: reader.readText(row, 'taxId'),
      paymentTermsDays: reader.readInteger(row, 'paymentTermsDays'),
      vehicle: readVehicle(reader, row, countryCode),
    }),
    createRecord({ vehicle, vehicleNote, notes: note, ...fields }) {
      const { name, phone, alternatePhone, email, address, isSmsRefused } = fields;
      let customer = customersByPhone.get(phone);
      if (customer && normalizeSearchText(customer.name) !== normalizeSearchText(name)) {
        return { duplicateField: 'phone' };
      }
      if (vehicle) {
        const key = `${phone} ${getPlateKey(vehicle.plate)}`;
        if (vehicleKeys.has(key)) {
          return { duplicateField: 'plate' };
        }
        vehicleKeys.add(key);
      }
      if (customer) {
        customer.alternatePhone ??= alternatePhone;
        customer.searchText = createSearchText(
          customer.name,
          phone,
          false,
          customer.alternatePhone,
        );
        customer.note ??= note;
        customer.email ??= email;
        customer.address ??= address;
        customer.isSmsRefused ||= isSmsRefused;
        customer.isTaxExempt ||= fields.isTaxExempt;
        customer.taxId ??= fields.taxId;
        customer.paymentTermsDays ??= fields.paymentTermsDays;
        mergedCustomers.add(customer);
      } else {
        const searchText = createSearchText(name, phone, false, alternatePhone);
        customer = { id: generateUuidV7(), ...fields, note, searchText };
        customersByPhone.set(phone, customer);
      }
      const importedVehicle = vehicle && {
        id: generateUuidV7(),
        customerId: customer.id,
        phone,
        searchText: normalizeSearchText(vehicle.plate),
        note: vehicleNote,
        ...vehicle,
      };
      return { record: { customer, vehicle: importedVehicle } };
    },
  });
  return { parser, customersByPhone, mergedCustomers };
}

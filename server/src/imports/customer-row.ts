import { z } from 'zod';
import { noteSchema } from '../common/schemas.js';
import { customerInputSchema } from '../customers/customers.schemas.js';
import {
  getDefaultOdometerUnit,
  getMaxModelYear,
  isPlausibleVin,
} from '../customers/vehicles/vehicle-rules.js';
import {
  odometerSchema,
  odometerUnitSchema,
  vehicleInputSchema,
} from '../customers/vehicles/vehicles.schemas.js';
import type { CellReader } from './cell-reader.js';
import { listNameWords } from './customer-index.js';
import { parsePhoneCells } from './phone-cells.js';
import type { RowProblem } from './row-validation.js';
import type { SheetRow } from './spreadsheet-reader.js';

const NAME_PART_FIELDS = ['firstName', 'middleName', 'lastName'] as const;

const flagSchema = z.stringbool().default(false);
const rowVehicleSchema = vehicleInputSchema
  .pick({ plate: true, make: true, model: true, year: true })
  .extend({ odometerUnit: odometerUnitSchema });
const customerRowSchema = customerInputSchema.omit({ note: true }).extend({
  notes: noteSchema.optional(),
  // The default applies to an invalid cell, such as "STOP", which must not permit SMS.
  isSmsRefused: z.stringbool().default(true),
  isTaxExempt: flagSchema,
  isArchived: flagSchema,
  vehicle: rowVehicleSchema.optional(),
  vin: vehicleInputSchema.shape.vin.refine((vin) => !vin || isPlausibleVin(vin)),
  odometer: odometerSchema.optional(),
  vehicleNote: noteSchema.optional(),
  isVehicleArchived: flagSchema,
});
export type CustomerRow = z.output<typeof customerRowSchema>;

export const OMITTABLE_CUSTOMER_KEYS = Object.keys(customerRowSchema.omit({ name: true }).shape);

export function createCustomerRowSchema(now: Date): z.ZodType<CustomerRow> {
  const year = rowVehicleSchema.shape.year.max(getMaxModelYear(now));
  return z.compile(
    customerRowSchema.extend({ vehicle: rowVehicleSchema.extend({ year }).optional() }),
  );
}

function containsLastName(name: string, lastName: string): boolean {
  const nameWords = listNameWords(name);
  return listNameWords(lastName).every((word) => nameWords.includes(word));
}

function readName(reader: CellReader, row: SheetRow): string | undefined {
  const name = reader.readText(row, 'name');
  const [firstName, middleName, lastName] = NAME_PART_FIELDS.map((field) =>
    reader.readText(row, field),
  );
  // Beside a "Surname" column, "Name" can hold only the first name.
  if (name && (firstName || !lastName || containsLastName(name, lastName))) {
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
    year: reader.readYear(row),
  };
  const defaultUnit = getDefaultOdometerUnit(countryCode);
  return Object.values(values).some(Boolean) || reader.readText(row, 'vin')
    ? { odometerUnit: reader.readOdometerUnit(row, defaultUnit), ...values }
    : undefined;
}

/** Returns the input of the row schema. Appends each invalid phone cell to `problems`. */
export function readCustomerRow(
  reader: CellReader,
  row: SheetRow,
  countryCode: string,
  problems: RowProblem[],
): object {
  function readPhones(field: 'phone' | 'alternatePhone'): string[] {
    const { phones, invalidTexts } = parsePhoneCells(reader.listCells(row, field), countryCode);
    problems.push(...invalidTexts.map((value): RowProblem => ({ cause: 'invalid', field, value })));
    return phones;
  }

  const [phone, ...otherPhones] = readPhones('phone');
  return {
    name: readName(reader, row)?.replace(/\s+/g, ' '),
    phone,
    alternatePhone: [...readPhones('alternatePhone'), ...otherPhones][0],
    // Google Contacts joins several values with ":::".
    email: reader.readText(row, 'email')?.split(/:::|[;,\n]/, 1)[0],
    address: reader.readAddress(row),
    notes: reader.readText(row, 'notes'),
    isSmsRefused: reader.readText(row, 'isSmsRefused') ?? 'no',
    isTaxExempt: reader.readText(row, 'isTaxExempt'),
    isArchived: reader.readText(row, 'isArchived'),
    taxId: reader.readText(row, 'taxId'),
    paymentTermsDays: reader.readInteger(row, 'paymentTermsDays'),
    vehicle: readVehicle(reader, row, countryCode),
    vin: reader.readText(row, 'vin'),
    odometer: reader.readInteger(row, 'odometer'),
    vehicleNote: reader.readText(row, 'vehicleNote'),
    isVehicleArchived: reader.readText(row, 'isVehicleArchived'),
  };
}

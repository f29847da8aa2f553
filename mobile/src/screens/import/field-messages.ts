import type { ImportKind } from '@/api/imports';
import type { ImportField, ImportProblem } from '@/api/schema.generated';
import { MESSAGES_BY_KIND } from './import-messages';

const MAX_SAMPLE_LENGTH = 60;
const REQUIRED_VEHICLE_FIELDS: ImportField[] = ['plate', 'make', 'model', 'year', 'odometerUnit'];

const FIELD_LABELS: Record<ImportField, string> = {
  name: 'Name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  company: 'Company',
  phone: 'Phone',
  alternatePhone: 'Alternate phone',
  email: 'Email',
  address: 'Address',
  isSmsRefused: 'No SMS',
  isTaxExempt: 'Tax exempt',
  taxId: 'Tax ID',
  paymentTermsDays: 'Payment terms days',
  plate: 'Plate',
  make: 'Make',
  model: 'Model',
  year: 'Year',
  vin: 'VIN',
  odometer: 'Odometer',
  odometerUnit: 'Odometer unit',
  sku: 'SKU',
  qty: 'Quantity',
  cost: 'Cost',
  price: 'Price',
  minQty: 'Min quantity',
  barcode: 'Barcode',
  shelf: 'Shelf',
  location: 'Location',
  date: 'Date',
  description: 'Description',
  notes: 'Notes',
  vehicleNote: 'Vehicle note',
  total: 'Total',
  documentNumber: 'Old number',
  nextDueDate: 'Next due date',
  vehicle: 'Vehicle',
  recordType: 'Record type',
  currency: 'Currency',
  isArchived: 'Customer archived',
  isVehicleArchived: 'Vehicle archived',
  variation: 'Variation',
};

const EXPECTED_VALUES: Partial<Record<ImportField, string>> = {
  phone: 'a full local number, or one with a country code',
  email: 'an address like name@example.com',
  isSmsRefused: 'yes or no',
  year: 'a year like 2019',
  odometer: 'a whole number',
  odometerUnit: 'km or mi',
  qty: 'a number',
  minQty: 'a number',
  cost: 'an amount',
  price: 'an amount',
  location: 'one of your locations',
  date: 'a date that we can read',
  nextDueDate: 'a date that we can read',
  total: 'an amount',
};

export function getFieldLabel(field: ImportField, kind: ImportKind): string {
  return MESSAGES_BY_KIND[kind].fieldLabels?.[field] ?? FIELD_LABELS[field];
}

/** Says what the import stores for `field` when it has no column. */
export function getUnassignedHint(field: ImportField, kind: ImportKind): string {
  if (field === 'sku') {
    return 'We make one for each part';
  }
  const isZeroByDefault = kind === 'parts' && ['qty', 'cost', 'price'].includes(field);
  return isZeroByDefault ? 'New parts get 0' : 'Not imported';
}

export function formatSampleValues(sampleValues: string[]): string {
  const text = sampleValues.join(' · ').replace(/\s+/g, ' ') || 'Empty';
  return text.length > MAX_SAMPLE_LENGTH ? `${text.slice(0, MAX_SAMPLE_LENGTH)}…` : text;
}

function formatCause({ cause, field, value }: ImportProblem, kind: ImportKind): string {
  const label = field ? getFieldLabel(field, kind) : 'A value';
  const subject = `${label} “${value}”`;
  return {
    missing: `${label} is missing.`,
    invalid: `${subject} isn’t ${(field && EXPECTED_VALUES[field]) ?? 'valid'}.`,
    too_long: `${subject} is too long.`,
    out_of_range: `${subject} is too high or too low.`,
    future_date: `${subject} is in the future.`,
    unknown_vehicle: `${subject} matches none of your customers’ vehicles.`,
    ambiguous_vehicle: `${subject} matches more than one vehicle.`,
    duplicate: `${subject} is already used by an earlier row.`,
    shared_phone: `${subject} belongs to someone with another name, so this becomes a separate customer.`,
    scientific_notation: `${subject} lost digits in the spreadsheet. Format its column as text and enter it again.`,
    extra_cells: 'It has more values than there are headings. Look for a stray comma.',
    unclosed_quote: 'A quotation mark is out of place, which can hide the rows after it.',
  }[cause];
}

export function formatProblem(problem: ImportProblem, kind: ImportKind): string {
  const isVehicleOmitted =
    kind === 'customers' &&
    !problem.isRowRejected &&
    REQUIRED_VEHICLE_FIELDS.some((field) => field === problem.field);
  const cause = formatCause(problem, kind);
  return isVehicleOmitted ? `${cause} The customer is imported without this vehicle.` : cause;
}

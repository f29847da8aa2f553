import { ApiError } from '@/api/api-error';
import { getErrorMessage } from '@/api/error-messages';
import type { ImportField, ImportProblem, ImportResult } from '@/api/schema.generated';
import type { SolidIconName } from '@/constants/icon-names';
import { formatCount } from '@/lib/text';

export type ImportKind = 'customers' | 'parts' | 'log_entries';

export interface ImportMessages {
  icon: SolidIconName;
  singular: string;
  plural: string;
  headline: string;
  introduction: string;
  columnGroups: { title: string; fields: ImportField[] }[];
}

export const MESSAGES_BY_KIND: Record<ImportKind, ImportMessages> = {
  customers: {
    icon: 'user-group',
    singular: 'customer',
    plural: 'customers',
    headline: 'Bring your customers with you',
    introduction:
      'Use a spreadsheet, or an export from Google Contacts, Outlook or QuickBooks. Nobody gets a text.',
    columnGroups: [
      { title: 'Required', fields: ['name', 'phone'] },
      { title: 'For a vehicle, one row each', fields: ['plate', 'make', 'model', 'year'] },
      {
        title: 'Optional',
        fields: [
          'alternatePhone',
          'email',
          'address',
          'isSmsRefused',
          'vin',
          'odometer',
          'odometerUnit',
        ],
      },
    ],
  },
  parts: {
    icon: 'boxes-stacked',
    singular: 'part',
    plural: 'parts',
    headline: 'Fill your shelves in one go',
    introduction:
      'Use your stock list or a supplier’s. Parts that you already have stay as they are.',
    columnGroups: [
      { title: 'Required', fields: ['sku', 'name'] },
      { title: 'Optional, 0 when empty', fields: ['qty', 'cost', 'price'] },
      { title: 'Optional', fields: ['minQty', 'barcode', 'shelf'] },
    ],
  },
  log_entries: {
    icon: 'clock-rotate-left',
    singular: 'log entry',
    plural: 'log entries',
    headline: 'Keep your whole history here',
    introduction: 'Use your own spreadsheet, or an export from another maintenance app.',
    columnGroups: [
      { title: 'Required', fields: ['date', 'description'] },
      { title: 'Optional', fields: ['odometer', 'cost', 'notes'] },
    ],
  },
};

export const FIELD_LABELS: Record<ImportField, string> = {
  name: 'Name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  company: 'Company',
  phone: 'Phone number',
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
  isArchived: 'Customer archived',
  isVehicleArchived: 'Vehicle archived',
  variation: 'Variation',
};

const EXPECTED_VALUES: Partial<Record<ImportField, string>> = {
  phone: 'a full number with its area code',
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
};

export function formatProblem({ cause, field, value }: ImportProblem): string {
  const label = field ? FIELD_LABELS[field] : 'A value';
  const subject = `${label} “${value}”`;
  return {
    missing: `${label} is missing.`,
    invalid: `${subject} isn’t ${(field && EXPECTED_VALUES[field]) ?? 'valid'}.`,
    too_long: `${subject} is too long.`,
    out_of_range: `${subject} is too high or too low.`,
    scientific_notation: `${subject} was shortened by a spreadsheet. Format the column as text and enter it again.`,
    shared_phone: `${subject} belongs to another customer, so it isn’t this one’s main number.`,
    future_date: `${subject} is in the future.`,
    duplicate: `${subject} is already used by an earlier line.`,
    extra_cells: 'It has more values than there are headings. Look for a stray comma.',
    unclosed_quote: 'A quotation mark is out of place, which can hide the lines after it.',
  }[cause];
}

export function formatImportError(error: Error): string {
  if (!(error instanceof ApiError) || error.code !== 'MISSING_COLUMNS') {
    return getErrorMessage(error);
  }
  const labels = Object.entries(FIELD_LABELS).flatMap(([field, label]) =>
    field in error.fieldErrors ? label : [],
  );
  return `${getErrorMessage(error)} Add a heading for: ${labels.join(', ')}.`;
}

/** Returns text like "2 customers and 3 vehicles", or empty text when nothing is new. */
export function formatNewRecords(
  { createdCount, createdVehicleCount = 0 }: ImportResult,
  { singular, plural }: ImportMessages,
): string {
  return [
    createdCount > 0 && formatCount(createdCount, singular, plural),
    createdVehicleCount > 0 && formatCount(createdVehicleCount, 'vehicle'),
  ]
    .filter(Boolean)
    .join(' and ');
}

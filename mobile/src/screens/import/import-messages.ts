import type { ImportKind } from '@/api/imports';
import type { ImportField, ImportResult } from '@/api/schema.generated';
import type { SolidIconName } from '@/constants/icon-names';
import { formatCount } from '@/lib/text';

interface ImportMessages {
  title: string;
  icon: SolidIconName;
  singular: string;
  plural: string;
  headline: string;
  introduction: string;
  columnGroups: { title: string; fields: ImportField[] }[];
  /** The fields that the preview lists outside More even without a column. */
  mainFields: ImportField[];
  /** Overrides the default labels. */
  fieldLabels?: Partial<Record<ImportField, string>>;
}

export const MESSAGES_BY_KIND: Record<ImportKind, ImportMessages> = {
  customers: {
    title: 'Import customers',
    icon: 'user-group',
    singular: 'customer',
    plural: 'customers',
    headline: 'Bring your customers with you',
    introduction:
      'Use a spreadsheet, your phone’s contacts (vCard) or an export from your old software. Nobody gets a text.',
    mainFields: ['phone', 'email', 'address', 'plate', 'make', 'model', 'year'],
    columnGroups: [
      { title: 'Required', fields: ['name'] },
      { title: 'For a vehicle, one row each', fields: ['plate', 'make', 'model', 'year'] },
      {
        title: 'Optional',
        fields: [
          'phone',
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
    title: 'Import parts',
    icon: 'boxes-stacked',
    singular: 'part',
    plural: 'parts',
    headline: 'Fill your shelves in one go',
    introduction:
      'Use your stock list or a supplier’s. You choose whether it updates the prices of parts that you already have.',
    mainFields: ['sku', 'qty', 'cost', 'price'],
    columnGroups: [
      { title: 'Required', fields: ['name'] },
      { title: 'Optional', fields: ['sku', 'qty', 'cost', 'price', 'minQty', 'barcode', 'shelf'] },
    ],
  },
  service_history: {
    title: 'Import service history',
    icon: 'screwdriver-wrench',
    singular: 'past service',
    plural: 'past services',
    headline: 'Know every vehicle’s past',
    introduction:
      'Import your customers and their vehicles first. Only your staff see this history, and nobody gets a text.',
    mainFields: ['plate', 'vin', 'odometer', 'total', 'documentNumber', 'nextDueDate'],
    fieldLabels: { description: 'Work' },
    columnGroups: [
      { title: 'Required', fields: ['date', 'description'] },
      { title: 'To find the vehicle, one of', fields: ['plate', 'vin'] },
      { title: 'Optional', fields: ['odometer', 'total', 'documentNumber', 'nextDueDate'] },
    ],
  },
  log_entries: {
    title: 'Import log entries',
    icon: 'clock-rotate-left',
    singular: 'log entry',
    plural: 'log entries',
    headline: 'Keep your whole history here',
    introduction: 'Use your own spreadsheet, or an export from another maintenance app.',
    mainFields: ['description', 'odometer', 'cost'],
    columnGroups: [
      { title: 'Required', fields: ['date', 'description'] },
      { title: 'Optional', fields: ['odometer', 'cost', 'notes'] },
    ],
  },
};

/** Returns text like "2 customers and 3 vehicles", or empty text when nothing is new. */
export function formatNewRecords(
  { createdCount, createdVehicleCount = 0 }: ImportResult,
  kind: ImportKind,
): string {
  const { singular, plural } = MESSAGES_BY_KIND[kind];
  return [
    createdCount > 0 && formatCount(createdCount, singular, plural),
    createdVehicleCount > 0 && formatCount(createdVehicleCount, 'vehicle'),
  ]
    .filter(Boolean)
    .join(' and ');
}

export function formatOutcome(result: ImportResult, kind: ImportKind): string {
  const { singular, plural } = MESSAGES_BY_KIND[kind];
  const { updatedCount = 0, rejectedRowCount } = result;
  const newRecords = formatNewRecords(result, kind);
  const sentences = [
    newRecords && `Added ${newRecords}.`,
    updatedCount > 0 && `Updated ${formatCount(updatedCount, singular, plural)}.`,
    rejectedRowCount > 0 && `Left out ${formatCount(rejectedRowCount, 'row')}.`,
  ];
  return sentences.filter(Boolean).join(' ') || `These ${plural} were already saved.`;
}

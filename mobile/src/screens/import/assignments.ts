import type { ImportField, ImportHeader, ImportResult } from '@/api/schema.generated';

/** Returns a field other than `field` that is assigned one of `headers`. */
export function findOtherField(
  { fields }: ImportResult,
  field: ImportField,
  headers: string[],
): ImportField | undefined {
  return fields.find(
    (other) => other.field !== field && other.headers.some((header) => headers.includes(header)),
  )?.field;
}

/** Lists the columns in file order, except that those assigned to other fields come last. */
export function listColumnOptions(result: ImportResult, field: ImportField): ImportHeader[] {
  const isAvailable = ({ header }: ImportHeader): boolean =>
    !findOtherField(result, field, [header]);
  return [
    ...result.headers.filter(isAvailable),
    ...result.headers.filter((column) => !isAvailable(column)),
  ];
}

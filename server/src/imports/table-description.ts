import { listFields, MULTI_COLUMN_FIELDS } from './column-mapping.js';
import type { ImportTable } from './import-table.js';
import type { ImportAssignment, ImportField, ImportResult } from './imports.schemas.js';

export const MAX_EXCERPT_LENGTH = 60;
const DISPLAYED_SAMPLE_COUNT = 3;

type TableDescription = Pick<
  ImportResult,
  | 'sheet'
  | 'sheets'
  | 'rowCount'
  | 'headers'
  | 'fields'
  | 'columns'
  | 'ignoredColumns'
  | 'excludedRowCount'
>;

function describeField(table: ImportTable, field: ImportField): ImportAssignment {
  const { headers, indexesByField, layout, pendingFields } = table;
  return {
    field,
    headers: (indexesByField.get(field) ?? []).flatMap((index) => headers[index] ?? []),
    isRequired: layout.requiredFieldGroups.some(
      ([mainField, ...otherFields]) =>
        mainField === field && !otherFields.some((otherField) => indexesByField.has(otherField)),
    ),
    isMultiColumn: MULTI_COLUMN_FIELDS.includes(field),
    isPending: pendingFields.includes(field),
  };
}

export function describeTable(table: ImportTable): TableDescription {
  const fieldsByIndex = new Map(
    [...table.indexesByField].flatMap(([field, indexes]) => indexes.map((index) => [index, field])),
  );
  const columns = table.headers
    .map((header, index) => ({
      header,
      field: fieldsByIndex.get(index),
      sampleValues: [...new Set(table.samplesByColumn[index])]
        .slice(0, DISPLAYED_SAMPLE_COUNT)
        .map((value) => value.slice(0, MAX_EXCERPT_LENGTH)),
    }))
    .filter(({ header }) => header);
  return {
    sheet: table.sheetName,
    sheets: table.sheetNames,
    rowCount: table.rows.length,
    headers: columns.map(({ header, sampleValues }) => ({ header, sampleValues })),
    fields: listFields(table.layout.headersByField).map((field) => describeField(table, field)),
    columns: columns.flatMap(({ header, field, sampleValues: [sampleValue = ''] }) =>
      field ? { header, field, sampleValue } : [],
    ),
    ignoredColumns: columns.filter(({ field }) => !field).map(({ header }) => header),
    excludedRowCount: table.excludedRowCount,
  };
}

import { FieldError } from '../common/errors/api-error.js';
import { normalizeSearchText } from '../common/search-text.js';
import { type ImportField, importFieldSchema, type ImportOptions } from './imports.schemas.js';

export const MULTI_COLUMN_FIELDS: ImportField[] = ['phone', 'email', 'address'];

export type IndexesByField = Map<ImportField, number[]>;
export type HeadersByField = Partial<Record<ImportField, string[]>>;

export function listFields(headersByField: Partial<Record<ImportField, unknown>>): ImportField[] {
  return Object.keys(headersByField).map((field) => importFieldSchema.parse(field));
}

/** Returns a function that proposes the columns of each field for a header row. */
export function createColumnMatcher(
  headersByField: HeadersByField,
): (headers: string[]) => IndexesByField {
  const aliases = listFields(headersByField).flatMap((field) =>
    (headersByField[field] ?? []).map((header) => ({
      field,
      aliasKey: normalizeSearchText(header),
      isPrefix: header.endsWith('*'),
    })),
  );
  return (headers) => {
    // A unit or currency, as in "Cost (CAD)", is not part of the name.
    const keys = headers.map((header) =>
      normalizeSearchText(header.replace(/\(.*\)|\[.*\]|\p{Sc}/gu, '')),
    );
    const indexesByField: IndexesByField = new Map();
    for (const { field, aliasKey, isPrefix } of aliases) {
      const matches = keys.flatMap((key, index) =>
        (isPrefix ? key.startsWith(aliasKey) : key === aliasKey) ? [index] : [],
      );
      // Several columns with one prefix belong to different locations, so the user chooses.
      if (isPrefix ? matches.length === 1 : matches.length > 0) {
        const indexes = [...new Set([...(indexesByField.get(field) ?? []), ...matches])];
        indexesByField.set(
          field,
          MULTI_COLUMN_FIELDS.includes(field) ? indexes : indexes.slice(0, 1),
        );
      }
    }
    return indexesByField;
  };
}

/** Replaces the proposals in `indexesByField` with the user's `columns`. */
export function applyAssignments(
  indexesByField: IndexesByField,
  headers: string[],
  columns: ImportOptions['columns'] = {},
): void {
  for (const field of listFields(columns)) {
    const assignedHeaders = [...new Set([columns[field] ?? []].flat())];
    const indexes = assignedHeaders.map((header) => (header ? headers.indexOf(header) : -1));
    if (indexes.includes(-1) || (indexes.length > 1 && !MULTI_COLUMN_FIELDS.includes(field))) {
      const message = `Expected a header of the sheet for ${field}, received ${JSON.stringify(assignedHeaders)}`;
      throw new FieldError('VALIDATION_FAILED', 'columns', message);
    }
    if (indexes.length > 0) {
      indexesByField.set(field, indexes);
    } else {
      indexesByField.delete(field);
    }
  }
}

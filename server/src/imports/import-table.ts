import { ApiError } from '../common/errors/api-error.js';
import { normalizeSearchText } from '../common/search-text.js';
import {
  enforceLimit,
  MAX_COLUMN_COUNT,
  MAX_HEADING_ROW_COUNT,
  MAX_ROW_COUNT,
} from './import-limits.js';
import { type ImportField, importFieldSchema } from './imports.schemas.js';
import { readSheets, type SheetRow } from './spreadsheet-reader.js';

const MAX_HEADER_LENGTH = 100;
/** Fields that can map to several columns. The first non-empty cell is used. */
const MULTI_COLUMN_FIELDS: ImportField[] = ['phone', 'email', 'address'];

export interface TableLayout {
  /** The accepted headers of each field, preferred first. Case and punctuation are ignored. */
  headersByField: Partial<Record<ImportField, string[]>>;
  /** The file needs a column for at least one field of each group. */
  requiredFieldGroups: [ImportField, ...ImportField[]][];
}

export interface ImportTable {
  headers: string[];
  indexesByField: Map<ImportField, number[]>;
  rows: SheetRow[];
}

function mapColumns(headers: string[], layout: TableLayout): ImportTable['indexesByField'] {
  // A unit or currency, as in "Cost (CAD)", is not part of the name.
  const keys = headers.map((header) =>
    normalizeSearchText(header.replace(/\(.*\)|\[.*\]|\p{Sc}/gu, '')),
  );
  const indexesByField = new Map<ImportField, number[]>();
  for (const field of importFieldSchema.options) {
    const indexes = (layout.headersByField[field] ?? []).flatMap((header) =>
      keys.flatMap((key, index) => (key === normalizeSearchText(header) ? [index] : [])),
    );
    if (indexes.length > 0) {
      indexesByField.set(
        field,
        MULTI_COLUMN_FIELDS.includes(field) ? indexes : indexes.slice(0, 1),
      );
    }
  }
  return indexesByField;
}

/** Returns the table below the first row, in any sheet, that has the required headers. */
export async function readTable(content: Buffer, layout: TableLayout): Promise<ImportTable> {
  let fewestMissingGroups = layout.requiredFieldGroups;
  for (const sheetRows of await readSheets(content)) {
    for (const [index, { cells }] of sheetRows.slice(0, MAX_HEADING_ROW_COUNT).entries()) {
      enforceLimit(cells.length, MAX_COLUMN_COUNT, 'columns');
      const headers = cells.map((cell) => String(cell).slice(0, MAX_HEADER_LENGTH));
      const indexesByField = mapColumns(headers, layout);
      const missingGroups = layout.requiredFieldGroups.filter(
        (fields) => !fields.some((field) => indexesByField.has(field)),
      );
      if (missingGroups.length === 0) {
        const rows = sheetRows
          .slice(index + 1)
          .filter((row) => cells.some((header, columnIndex) => row.cells[columnIndex] !== header));
        enforceLimit(rows.length, MAX_ROW_COUNT, 'rows');
        return { headers, indexesByField, rows };
      }
      if (missingGroups.length < fewestMissingGroups.length) {
        fewestMissingGroups = missingGroups;
      }
    }
  }
  const missingFields = fewestMissingGroups.map(([field]) => field);
  throw new ApiError(
    'MISSING_COLUMNS',
    `file has no column for ${missingFields.join(', ')}`,
    Object.fromEntries(missingFields.map((field) => [field, 'Expected a column'])),
  );
}

import { wrapInBuffer } from '../common/buffers.js';
import { ApiError, FieldError } from '../common/errors/api-error.js';
import { interpretNumber } from './cell-rules.js';
import {
  applyAssignments,
  createColumnMatcher,
  type HeadersByField,
  type IndexesByField,
} from './column-mapping.js';
import { enforceLimit, MAX_ROW_COUNT } from './import-limits.js';
import type { ImportField, ImportOptions, ImportQuestion } from './imports.schemas.js';
import {
  excludeRecordTypes,
  excludeTotalRow,
  findRowsWithExtraCells,
  selectVehicleRows,
} from './row-selection.js';
import { readSheets, type SheetRow } from './spreadsheet-reader.js';
import { createUniqueNames, splitAtHeaderRow } from './table-headers.js';

const SAMPLE_VALUE_COUNT = 20;
/** Sheets with at least this many known columns rank equally, so that the first is read. */
const SUFFICIENT_COLUMN_COUNT = 3;
/** These are 0 or empty without a column. */
const AMOUNT_FIELDS: ImportField[] = ['qty', 'cost', 'price', 'total'];
/** These take a cell's value, because its number format can round it. */
const VALUE_FIELDS: ImportField[] = [
  ...AMOUNT_FIELDS,
  'minQty',
  'odometer',
  'year',
  'paymentTermsDays',
  'date',
  'nextDueDate',
];

export interface TableLayout {
  /**
   * The headers that are proposed for each field, preferred first. Case and punctuation are ignored,
   * and a final `*` matches any suffix.
   */
  headersByField: HeadersByField;
  /** The import needs a column for at least one field of each group. */
  requiredFieldGroups: [ImportField, ...ImportField[]][];
  /** A row with one of these values in its `recordType` column is not imported. */
  excludedRecordTypes?: string[];
}

export interface ImportTable {
  layout: TableLayout;
  sheetName: string;
  sheetNames: string[];
  /** Unique. Empty for a column that has neither a header nor a value. */
  headers: string[];
  samplesByColumn: string[][];
  indexesByField: IndexesByField;
  pendingFields: ImportField[];
  questions: ImportQuestion[];
  /** Empty while a required field has no column. */
  rows: SheetRow[];
  rowsWithExtraCells: Set<SheetRow>;
  excludedRowCount: number;
}

function listSampleValues(rows: SheetRow[], columnIndex: number): string[] {
  const values: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[columnIndex] ?? '';
    if (cell !== '' && values.push(String(cell)) === SAMPLE_VALUE_COUNT) {
      break;
    }
  }
  return values;
}

function isNumericColumn(values: string[]): boolean {
  const numberCount = values.filter((value) => interpretNumber(value).length > 0).length;
  return numberCount > 0 && numberCount >= values.length / 2;
}

function scoreSheet(indexesByField: IndexesByField, { requiredFieldGroups }: TableLayout): number {
  const requiredCount = requiredFieldGroups.filter(([field]) => indexesByField.has(field)).length;
  return requiredCount + Math.min(indexesByField.size, SUFFICIENT_COLUMN_COUNT);
}

/** Returns the amounts that would become 0 unasked, although a numeric column is unused. */
function listUndecidedAmounts(
  {
    layout,
    indexesByField,
    samplesByColumn,
  }: Pick<ImportTable, 'layout' | 'indexesByField' | 'samplesByColumn'>,
  { columns = {} }: ImportOptions,
): ImportField[] {
  const usedIndexes = new Set([...indexesByField.values()].flat());
  return samplesByColumn.some((values, index) => !usedIndexes.has(index) && isNumericColumn(values))
    ? AMOUNT_FIELDS.filter(
        (field) =>
          field in layout.headersByField && !indexesByField.has(field) && !(field in columns),
      )
    : [];
}

/** Reads `options.sheet`, or the best match. A pending field is an error unless `dryRun` is set. */
export async function readTable(
  content: Uint8Array,
  layout: TableLayout,
  options: ImportOptions,
): Promise<ImportTable> {
  const proposeColumns = createColumnMatcher(layout.headersByField);
  const sheets = (await readSheets(wrapInBuffer(content))).map((sheet) => ({
    ...sheet,
    ...splitAtHeaderRow(sheet.rows, (headers) => proposeColumns(headers).size),
  }));
  const sheetNames = createUniqueNames(sheets.map(({ name }) => name));
  const scores = sheets.map(({ headers }) => scoreSheet(proposeColumns(headers), layout));
  const sheetName = options.sheet ?? sheetNames[scores.indexOf(Math.max(...scores))] ?? '';
  const sheet = sheets[sheetNames.indexOf(sheetName)];
  if (!sheet) {
    const message = `Expected one of ${JSON.stringify(sheetNames)}, received "${sheetName}"`;
    throw new FieldError('VALIDATION_FAILED', 'sheet', message);
  }
  enforceLimit(sheet.rows.length, MAX_ROW_COUNT, 'rows');

  const headers = createUniqueNames(
    sheet.headers.map((header, index) =>
      header || listSampleValues(sheet.rows, index).length === 0 ? header : `Column ${index + 1}`,
    ),
  );
  const indexesByField = proposeColumns(headers);
  applyAssignments(indexesByField, headers, options.columns);
  sheet.applyNumberFormats?.(
    [...indexesByField].flatMap(([field, indexes]) =>
      VALUE_FIELDS.includes(field) ? [] : indexes,
    ),
  );
  const selection = selectVehicleRows(excludeTotalRow(sheet.rows), indexesByField, options.vehicle);
  const rows = excludeRecordTypes(selection.rows, indexesByField, layout.excludedRecordTypes);
  const sampleRows = selection.questions.length > 0 ? sheet.rows : rows;
  const samplesByColumn = headers.map((_header, index) => listSampleValues(sampleRows, index));
  const columns = { layout, headers, indexesByField, samplesByColumn };

  const missingFields = layout.requiredFieldGroups
    .filter((fields) => !fields.some((field) => indexesByField.has(field)))
    .map(([field]) => field);
  const pendingFields = [...missingFields, ...listUndecidedAmounts(columns, options)];
  if (pendingFields.length > 0 && (!options.dryRun || headers.length === 0)) {
    throw new ApiError(
      'MISSING_COLUMNS',
      `columns has no assignment for ${pendingFields.join(', ')}`,
      Object.fromEntries(pendingFields.map((field) => [field, 'Expected a column'])),
    );
  }

  return {
    ...columns,
    sheetName,
    sheetNames,
    pendingFields,
    questions: selection.questions,
    rows: missingFields.length > 0 ? [] : rows,
    rowsWithExtraCells: findRowsWithExtraCells(sheet.headers, sheet.rows),
    excludedRowCount: selection.questions.length > 0 ? 0 : sheet.rows.length - rows.length,
  };
}

import { interpretNumber } from './cell-rules.js';
import type { ImportTable } from './import-table.js';
import type { ImportField } from './imports.schemas.js';
import type { Cell, SheetRow } from './spreadsheet-reader.js';

/** Values of these fields can contain letters, but no delimiter. */
const IDENTIFIER_FIELDS: ImportField[] = ['sku', 'plate', 'vin', 'make', 'email', 'odometerUnit'];

function getUsedCellCount(cells: Cell[]): number {
  return cells.findLastIndex((cell) => cell !== '') + 1;
}

function listAdjacentPairs({ cells }: SheetRow): [string, string][] {
  return cells.slice(1).map((cell, index) => [String(cells[index]), String(cell)]);
}

/** True for an unquoted `101,250`, and for `4,90` in a row that has no decimal point. */
function hasSplitNumber(row: SheetRow): boolean {
  const hasDecimalPoint = row.cells.some((cell) => /\d\.\d\d?$/.test(String(cell)));
  const remainderPattern = hasDecimalPoint ? /^\d{3}\b/ : /^\d{1,3}\b/;
  return listAdjacentPairs(row).some(
    ([left, right]) =>
      /(?<!\d)\d{1,6}$/.test(left) &&
      remainderPattern.test(right) &&
      interpretNumber(`${left}${row.delimiter}${right}`).length > 0,
  );
}

function hasSplitValue(row: SheetRow): boolean {
  return row.hasSpaceAfterDelimiter || hasSplitNumber(row);
}

/** Returns the index of the last two cells that could be one text, such as `Berg,Tom`, or -1. */
function findLastWordPairIndex({ indexesByField }: ImportTable, row: SheetRow): number {
  const identifierIndexes = IDENTIFIER_FIELDS.flatMap((field) => indexesByField.get(field) ?? []);
  return listAdjacentPairs(row).findLastIndex(
    (pair, index) =>
      !identifierIndexes.includes(index) &&
      pair.every((text) => /\p{L}/u.test(text) && !text.includes('@')),
  );
}

/** No later cell of such a row can reveal a shift by being invalid for its column. */
function endsWithWordPair(table: ImportTable, row: SheetRow): boolean {
  return findLastWordPairIndex(table, row) === getUsedCellCount(row.cells) - 2;
}

/**
 * Returns the cell count that the file's writer gives each row, including trailing delimiters. A
 * count above the header's needs several rows, of which one shows no sign of a split value.
 */
function findRegularCellCount(table: ImportTable, rows: SheetRow[]): number | undefined {
  const cellCount = rows.reduce((minimum, { cells }) => Math.min(minimum, cells.length), Infinity);
  const shortestRows = rows.filter(({ cells }) => cells.length === cellCount);
  const isRegular =
    cellCount <= table.headers.length ||
    (shortestRows.length > 1 &&
      !shortestRows.every((row) => hasSplitValue(row) || endsWithWordPair(table, row)));
  return isRegular ? cellCount : undefined;
}

/**
 * Returns the CSV rows in which an unquoted delimiter may have shifted the cells. Empty extra cells
 * alone are inconclusive: a trailing delimiter adds one, and so does a shifted empty last column.
 */
export function findShiftedRows(table: ImportTable): Set<SheetRow> {
  const columnCount = getUsedCellCount(table.headers);
  const rows = table.rows.filter((row) => row.delimiter && row.cells.length >= columnCount);
  const regularCellCount = findRegularCellCount(table, rows);

  function isShifted(row: SheetRow): boolean {
    const usedCellCount = getUsedCellCount(row.cells);
    if (usedCellCount > columnCount) {
      return usedCellCount > table.headers.length || hasSplitValue(row);
    }
    return (
      row.cells.length !== regularCellCount &&
      (hasSplitValue(row) || findLastWordPairIndex(table, row) >= 0)
    );
  }

  return new Set(rows.filter(isShifted));
}

import { enforceLimit, MAX_COLUMN_COUNT, MAX_HEADING_ROW_COUNT } from './import-limits.js';
import type { Cell, SheetRow } from './spreadsheet-reader.js';

const MAX_HEADER_LENGTH = 100;
/** A single known word, such as "Service", also occurs in titles and values. */
const MIN_KNOWN_HEADER_COUNT = 2;

function countFilledCells({ cells }: SheetRow): number {
  return cells.filter((cell) => cell !== '').length;
}

/** Counts numbers, dates and phone numbers. */
function countNumerals(texts: string[]): number {
  return texts.filter((text) => /\d/.test(text) && !/\p{L}/u.test(text)).length;
}

function convertToHeaders(cells: Cell[]): string[] {
  enforceLimit(cells.length, MAX_COLUMN_COUNT, 'columns');
  return cells.map((cell) => String(cell).slice(0, MAX_HEADER_LENGTH));
}

/** Appends a number to each repetition of a name, as in "Price (2)". */
export function createUniqueNames(names: string[]): string[] {
  const uniqueNames = new Set<string>();
  return names.map((name) => {
    let uniqueName = name;
    for (let count = 2; name && uniqueNames.has(uniqueName); count += 1) {
      uniqueName = `${name} (${count})`;
    }
    uniqueNames.add(uniqueName);
    return uniqueName;
  });
}

/**
 * The header row is the one with the most known headers, or else the first row that is wider than a
 * title. If that row holds numerals, the table has no header row, and `headers` are empty.
 */
export function splitAtHeaderRow(
  rows: SheetRow[],
  countKnownHeaders: (headers: string[]) => number,
): { headers: string[]; rows: SheetRow[] } {
  const headingRows = rows.slice(0, MAX_HEADING_ROW_COUNT);
  const candidates = headingRows.map(({ cells }) => convertToHeaders(cells));
  const scores = candidates.map((texts) => countKnownHeaders(texts) - countNumerals(texts));
  const cellCounts = headingRows.map(countFilledCells);
  const [maxScore, maxCellCount] = [Math.max(...scores), Math.max(...cellCounts)];
  const index =
    maxScore >= Math.min(MIN_KNOWN_HEADER_COUNT, maxCellCount)
      ? scores.indexOf(maxScore)
      : cellCounts.findIndex((cellCount) => cellCount > maxCellCount / 2);
  const headers = candidates[index] ?? [];
  if ((scores[index] ?? 0) < 0) {
    return { headers: headers.map(() => ''), rows };
  }
  // A printed report repeats its header row on each page.
  const bodyRows = rows
    .slice(index + 1)
    .filter(({ cells }) => headers.some((header, columnIndex) => cells[columnIndex] !== header));
  return { headers, rows: bodyRows };
}

import { normalizeSearchText } from '../common/search-text.js';
import type { IndexesByField } from './column-mapping.js';
import type { ImportQuestion } from './imports.schemas.js';
import type { Cell, SheetRow } from './spreadsheet-reader.js';

const MAX_OPTION_COUNT = 100;
const TOTAL_ROW_PATTERN = /^((grand |sub-?)?totals?|summe|gesamt(summe)?):?(\t\P{L}*)?$/iu;

interface RowSelection {
  rows: SheetRow[];
  questions: ImportQuestion[];
}

function getUsedCellCount(cells: Cell[]): number {
  return cells.findLastIndex((cell) => cell !== '') + 1;
}

/**
 * Returns the rows that have more cells than both `headers` and most other rows, or a value to the
 * right of the header row. An unquoted delimiter has shifted their cells.
 */
export function findRowsWithExtraCells(headers: string[], rows: SheetRow[]): Set<SheetRow> {
  const cellCounts = Uint32Array.from(rows, ({ cells }) => cells.length).toSorted();
  const medianCellCount = cellCounts[Math.floor((rows.length - 1) / 2)] ?? 0;
  const maxCellCount =
    rows.length > 1 ? Math.max(getUsedCellCount(headers), medianCellCount) : headers.length;
  return new Set(
    rows.filter(
      ({ cells }) => cells.length > maxCellCount || getUsedCellCount(cells) > headers.length,
    ),
  );
}

/** Selects no row while the file names several vehicles and `vehicle` is none of them. */
export function selectVehicleRows(
  rows: SheetRow[],
  indexesByField: IndexesByField,
  vehicle = '',
): RowSelection {
  const [index] = indexesByField.get('vehicle') ?? [];
  const names = index === undefined ? [] : rows.map(({ cells }) => String(cells[index] ?? ''));
  const namesByKey = new Map(names.filter(Boolean).map((name) => [name.toLowerCase(), name]));
  const vehicleKey = vehicle.toLowerCase();
  if (namesByKey.size < 2) {
    return { rows, questions: [] };
  }
  if (namesByKey.has(vehicleKey)) {
    const vehicleRows = rows.filter(
      (_row, rowIndex) => names[rowIndex]?.toLowerCase() === vehicleKey,
    );
    return { rows: vehicleRows, questions: [] };
  }
  const options = [...namesByKey.values()]
    .slice(0, MAX_OPTION_COUNT)
    .map((name) => ({ answer: name, result: name }));
  const [line, value] = [rows[0]?.line ?? 1, names[0] ?? ''];
  return { rows: [], questions: [{ parameter: 'vehicle', line, value, options }] };
}

/** Omits a report's last row if its only word is "Total" or "Summe", which would be imported as a name. */
export function excludeTotalRow(rows: SheetRow[]): SheetRow[] {
  const lastRowText = rows.at(-1)?.cells.join('\t').trim() ?? '';
  return rows.length > 1 && TOTAL_ROW_PATTERN.test(lastRowText) ? rows.slice(0, -1) : rows;
}

export function excludeRecordTypes(
  rows: SheetRow[],
  indexesByField: IndexesByField,
  recordTypes: string[] = [],
): SheetRow[] {
  const [index] = indexesByField.get('recordType') ?? [];
  const typeKeys = new Set(recordTypes.map(normalizeSearchText));
  return index === undefined
    ? rows
    : rows.filter(({ cells }) => !typeKeys.has(normalizeSearchText(String(cells[index] ?? ''))));
}

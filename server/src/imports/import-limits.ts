import { unzipSync } from 'fflate';
import { ApiError } from '../common/errors/api-error.js';

export const MAX_FILE_MEGABYTES = 10;
export const MAX_ROW_COUNT = 50_000;
/** The header row and the title rows above it. */
export const MAX_HEADING_ROW_COUNT = 30;
export const MAX_COLUMN_COUNT = 1000;
const MAX_UNZIPPED_BYTES = 100 * 1024 * 1024;
const MAX_CELL_COUNT = 10_000_000;

export function enforceLimit(count: number, limit: number, unit: string): void {
  if (count > limit) {
    throw new ApiError('IMPORT_TOO_LARGE', `file exceeds the limit of ${limit} ${unit}`);
  }
}

function getColumnNumber(columnName: string): number {
  return columnName.split('').reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
}

/** The XLSX parser allocates every cell up to the last row and column, including empty ones. */
function countGridCells(xml: string): number {
  let rowCount = 0;
  let columnCount = 1;
  for (const [, columnName = '', rowNumber] of xml.matchAll(/\sr=["']([A-Z]*)(\d+)["']/g)) {
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, getColumnNumber(columnName));
  }
  return rowCount * columnCount;
}

/** Refuses an oversized XLSX file before its XML is parsed. */
export function enforceWorkbookLimits(content: Buffer): void {
  let byteCount = 0;
  let cellCount = 0;
  const entries = unzipSync(content, {
    filter({ name, originalSize }) {
      byteCount += originalSize;
      enforceLimit(byteCount, MAX_UNZIPPED_BYTES, 'unzipped bytes');
      return name.endsWith('.xml');
    },
  });
  for (const bytes of Object.values(entries)) {
    const xml = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('latin1');
    const filledRowCount = xml.match(/<\/c>\s*<\/row>/g)?.length ?? 0;
    enforceLimit(filledRowCount - MAX_HEADING_ROW_COUNT, MAX_ROW_COUNT, 'rows');
    cellCount += countGridCells(xml);
    enforceLimit(cellCount, MAX_CELL_COUNT, 'cells');
  }
}

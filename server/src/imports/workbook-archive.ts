import { type Unzipped, unzipSync, zipSync } from 'fflate';
import { wrapInBuffer } from '../common/buffers.js';
import { enforceLimit, MAX_HEADING_ROW_COUNT, MAX_ROW_COUNT } from './import-limits.js';

const MAX_UNZIPPED_BYTES = 100 * 1024 * 1024;
const MAX_CELL_COUNT = 10_000_000;
const ERROR_TYPE_ATTRIBUTE = ' t="e"';

function unzipXmlEntries(content: Buffer): Unzipped {
  let byteCount = 0;
  return unzipSync(content, {
    filter({ name, originalSize }) {
      byteCount += originalSize;
      enforceLimit(byteCount, MAX_UNZIPPED_BYTES, 'unzipped bytes');
      return name.endsWith('.xml') || name.endsWith('.rels');
    },
  });
}

export function getColumnNumber(columnName: string): number {
  return columnName.split('').reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
}

/** The XLSX parser allocates every cell up to the last row and column, including empty ones. */
function countGridCells(xml: string): number {
  const columnNames = new Set<string>();
  let rowCount = 0;
  for (const match of xml.matchAll(/\sr=["']([A-Z]*)(\d+)["']/g)) {
    columnNames.add(match[1] ?? '');
    rowCount = Math.max(rowCount, Number(match[2]));
  }
  const columnNumbers = [...columnNames].map(getColumnNumber);
  return rowCount * columnNumbers.reduce((maximum, number) => Math.max(maximum, number), 1);
}

function enforceSheetLimits(entries: Unzipped): void {
  let cellCount = 0;
  for (const bytes of Object.values(entries)) {
    const xml = wrapInBuffer(bytes).toString('latin1');
    const filledRowCount = xml.match(/<\/c>\s*<\/row>/g)?.length ?? 0;
    enforceLimit(filledRowCount - MAX_HEADING_ROW_COUNT, MAX_ROW_COUNT, 'rows');
    cellCount += countGridCells(xml);
    enforceLimit(cellCount, MAX_CELL_COUNT, 'cells');
  }
}

/**
 * Refuses an oversized XLSX file before its XML is parsed. In the returned archive a formula error
 * such as `#N/A` is a text cell, because the XLSX parser reads an error cell as an empty one.
 */
export function prepareWorkbook(content: Buffer): Uint8Array<ArrayBuffer> {
  const entries = unzipXmlEntries(content);
  enforceSheetLimits(entries);
  const sheetsWithErrors = Object.entries(entries).filter(
    ([name, bytes]) =>
      name.includes('worksheets/') && wrapInBuffer(bytes).includes(ERROR_TYPE_ATTRIBUTE),
  );
  for (const [name, bytes] of sheetsWithErrors) {
    const xml = wrapInBuffer(bytes).toString();
    entries[name] = Buffer.from(xml.replaceAll(ERROR_TYPE_ATTRIBUTE, ' t="str"'));
  }
  // Uncompressed, because the parser would start a thread to inflate each large entry again.
  return zipSync(entries, { level: 0 });
}

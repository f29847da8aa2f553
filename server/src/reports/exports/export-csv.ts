import { Readable } from 'node:stream';
import { StreamableFile } from '@nestjs/common';
import Papa from 'papaparse';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { escapeCell } from '../../common/spreadsheet-text.js';
import type { CsvOptions } from '../reports.schemas.js';
import type { ExportTable } from './export-sql.repository.js';
import { type Cell, readBatches } from './exports.repository.js';
import type { ExportRange } from './exports.schemas.js';

/** Without it, Excel decodes the file in the system's legacy code page. */
export const BYTE_ORDER_MARK = '\uFEFF';

export function getDelimiter({ decimalSeparator }: CsvOptions): string {
  return decimalSeparator === 'comma' ? ';' : ',';
}

function applyDecimalComma(cell: Cell): Cell {
  return typeof cell === 'number' ? String(cell).replace('.', ',') : cell;
}

export function formatRows(rows: Cell[][], options: CsvOptions): string {
  const cells =
    options.decimalSeparator === 'comma' ? rows.map((row) => row.map(applyDecimalComma)) : rows;
  return `${Papa.unparse(cells, { delimiter: getDelimiter(options), newline: '\r\n' })}\r\n`;
}

/** Yields the header line, and then one chunk per batch of each of `scopeIds`. */
export async function* generateCsv(
  client: DatabaseClient,
  table: ExportTable,
  scopeIds: string[],
  range: ExportRange,
  options: CsvOptions,
): AsyncGenerator<string> {
  const delimiter = getDelimiter(options);
  // The database formats the date columns, and a spreadsheet should convert them.
  const isDateColumn = table.headers.map((header) => header.endsWith('Date'));

  function escapeRow(cells: Cell[]): Cell[] {
    return cells.map((cell, index) =>
      typeof cell === 'string' && !isDateColumn[index] ? escapeCell(cell, delimiter) : cell,
    );
  }

  const headers = table.headers.map((header) => escapeCell(header, delimiter));
  yield BYTE_ORDER_MARK + formatRows([headers], options);
  for (const scopeId of scopeIds) {
    for await (const rows of readBatches(client, table, scopeId, range)) {
      if (rows.length > 0) {
        yield formatRows(rows.map(escapeRow), options);
      }
    }
  }
}

/** If `chunks` throws, `StreamableFile` destroys the response, so the client sees a failed transfer. */
export function createCsvResponse(fileName: string, chunks: AsyncIterable<string>): StreamableFile {
  return new StreamableFile(Readable.from(chunks, { objectMode: false }), {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${fileName}"`,
  });
}

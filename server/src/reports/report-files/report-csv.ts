import { escapeCell } from '../../common/spreadsheet-text.js';
import { BYTE_ORDER_MARK, formatRows, getDelimiter } from '../exports/export-csv.js';
import type { CsvOptions } from '../reports.schemas.js';
import type { ReportCell, ReportContent } from './report-content.js';

function convertCell(cell: ReportCell, delimiter: string): string | number | null {
  if (typeof cell === 'string') {
    return escapeCell(cell, delimiter);
  }
  if (cell === null || typeof cell === 'number') {
    return cell;
  }
  return 'amount' in cell ? cell.amount : cell.date;
}

/** Yields the report's scope, and then each table after an empty line. */
export async function* generateReportCsv(
  { title, scope, headline, tables }: ReportContent,
  options: CsvOptions,
): AsyncGenerator<string> {
  const delimiter = getDelimiter(options);

  function formatCells(rows: ReportCell[][]): string {
    const cells = rows.map((row) => row.map((cell) => convertCell(cell, delimiter)));
    return formatRows(cells, options);
  }

  yield (
    BYTE_ORDER_MARK +
    formatCells([
      ['Report', 'From', 'To', 'Locations', 'Currency', headline.label],
      [
        title,
        { date: scope.from },
        { date: scope.to },
        scope.locationNames.join(', '),
        scope.currency,
        headline.amount,
      ],
    ])
  );
  for (const table of tables) {
    yield formatCells([[], [table.title], table.columns.map(({ header }) => header)]);
    for await (const rows of table.rowBatches) {
      if (rows.length > 0) {
        yield formatCells(rows);
      }
    }
  }
}

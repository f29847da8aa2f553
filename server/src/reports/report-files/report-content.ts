import { decodeCursor, type Page } from '../../common/pagination.js';
import type { ReportScope } from '../report-scope-rules.js';

const BATCH_SIZE = 1000;

/** A plain number is a count or a percentage. */
export type ReportCell = string | number | null | { amount: number } | { date: string };

export interface ReportColumn {
  header: string;
  isNumeric?: boolean;
  /** Its width in the PDF, relative to the other columns. By default 1. With 0, only the CSV has it. */
  pdfWidth?: number;
}

export interface ReportTable {
  title: string;
  columns: ReportColumn[];
  /** Can be iterated once. */
  rowBatches: AsyncIterable<ReportCell[][]>;
}

/** What both the CSV and the PDF of a report contain. */
export interface ReportContent {
  title: string;
  scope: ReportScope;
  headline: { label: string; amount: number };
  tables: ReportTable[];
}

export interface ItemColumn<Item> extends ReportColumn {
  getCell: (item: Item) => ReportCell;
}

export function createAmountColumn<Item>(
  header: string,
  getAmount: (item: Item) => number,
  pdfWidth?: number,
): ItemColumn<Item> {
  return { header, isNumeric: true, pdfWidth, getCell: (item) => ({ amount: getAmount(item) }) };
}

export function createTable<Item>(
  title: string,
  itemBatches: AsyncIterable<Item[]> | Item[][],
  columns: ItemColumn<NoInfer<Item>>[],
): ReportTable {
  async function* generateRowBatches(): AsyncGenerator<ReportCell[][]> {
    for await (const items of itemBatches) {
      yield items.map((item) => columns.map(({ getCell }) => getCell(item)));
    }
  }
  return { title, columns, rowBatches: generateRowBatches() };
}

export function createFigureTable(
  title: string,
  figures: [label: string, value: ReportCell][],
): ReportTable {
  return createTable(
    title,
    [figures],
    [
      { header: 'Figure', pdfWidth: 3, getCell: ([label]) => label },
      { header: 'Value', isNumeric: true, getCell: ([, value]) => value },
    ],
  );
}

/** Yields the items of each page. A page is queried only when the consumer requests it. */
export async function* readRecordBatches<Item, SortKey>(
  listPage: (query: { cursor?: SortKey; limit: number }) => Promise<Page<Item>>,
): AsyncGenerator<Item[]> {
  let cursor: SortKey | undefined;
  do {
    const { items, nextCursor } = await listPage({ cursor, limit: BATCH_SIZE });
    yield items;
    cursor = nextCursor ? (decodeCursor(nextCursor) as SortKey) : undefined;
  } while (cursor);
}

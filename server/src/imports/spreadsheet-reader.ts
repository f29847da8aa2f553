import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/universal';
import { ApiError } from '../common/errors/api-error.js';
import { unescapeCell } from '../common/spreadsheet-text.js';
import { enforceLimit, MAX_HEADING_ROW_COUNT, MAX_ROW_COUNT } from './import-limits.js';
import { prepareWorkbook } from './workbook-archive.js';

const SAMPLE_BYTES = 32 * 1024;
const ZIP_SIGNATURE = 'PK\x03\x04';
/** The precision of a spreadsheet program. Further digits are binary rounding error. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** Trimmed text, or the value of a numeric XLSX cell. */
export type Cell = string | number;

export interface SheetRow {
  line: number;
  cells: Cell[];
  /** This and the following properties exist only in a CSV file. */
  delimiter?: string;
  hasSpaceAfterDelimiter?: boolean;
  hasUnclosedQuote?: boolean;
}

function hasContent({ cells }: SheetRow): boolean {
  return cells.some((cell) => cell !== '');
}

function normalizeText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replaceAll('\u00a0', ' ')
    .replace(/[\u200b\ufeff]/g, '')
    .normalize()
    .trim();
}

function convertWorkbookCell(value: unknown): Cell {
  if (typeof value === 'number') {
    return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  }
  if (value instanceof Date) {
    return value.toISOString().slice(0, 10);
  }
  return typeof value === 'string' || typeof value === 'boolean'
    ? normalizeText(String(value))
    : '';
}

async function readWorkbook(content: Buffer): Promise<SheetRow[][]> {
  const sheets = await readXlsxFile(prepareWorkbook(content));
  return sheets.map(({ data }) =>
    data
      .map((values, index) => ({ line: index + 1, cells: values.map(convertWorkbookCell) }))
      .filter(hasContent),
  );
}

/**
 * chardet is slow, so it reads only a sample around the first byte that is not ASCII. It also ranks
 * Latin-1 above valid UTF-8 that has few accented letters.
 */
function decodeText(content: Buffer): string {
  const index = content.findIndex((byte) => byte > 0x7f);
  const sample = content.subarray(Math.max(0, index - SAMPLE_BYTES), index + SAMPLE_BYTES);
  return iconv.decode(content, isUtf8(content) ? 'utf8' : (chardet.detect(sample) ?? 'utf8'));
}

function readCsv(content: Buffer): SheetRow[] {
  const text = decodeText(content).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) {
    throw new Error(`content has a NUL character at index ${text.indexOf('\0')}`);
  }
  const { delimiter } = Papa.parse(text, {
    preview: 1,
    skipEmptyLines: 'greedy',
    fastMode: false,
  }).meta;
  const rows: SheetRow[] = [];
  let line = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    // Fast mode splits the whole text before the first step, which would delay the row limit.
    fastMode: false,
    step({ data, errors }) {
      line += 1;
      const row = {
        line,
        cells: data.map((cell) => normalizeText(unescapeCell(cell))),
        delimiter,
        hasSpaceAfterDelimiter: data.some((cell, index) => index > 0 && /^ +\S/.test(cell)),
        hasUnclosedQuote: errors.length > 0,
      };
      if (hasContent(row)) {
        rows.push(row);
        enforceLimit(rows.length - MAX_HEADING_ROW_COUNT, MAX_ROW_COUNT, 'rows');
      }
    },
  });
  return rows;
}

/** Returns the non-empty rows of each sheet. A CSV file has one sheet. */
export async function readSheets(content: Buffer): Promise<SheetRow[][]> {
  try {
    const isWorkbook = content.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
    return isWorkbook ? await readWorkbook(content) : [readCsv(content)];
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError('UNREADABLE_FILE', `file is not valid CSV or XLSX: ${String(error)}`);
  }
}

import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { format } from 'numfmt';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/universal';
import { ApiError } from '../common/errors/api-error.js';
import { unescapeCell } from '../common/spreadsheet-text.js';
import {
  enforceLimit,
  MAX_HEADING_ROW_COUNT,
  MAX_ROW_COUNT,
  MAX_SHEET_COUNT,
} from './import-limits.js';
import { readVcardTable } from './vcard-reader.js';
import { getColumnNumber, prepareWorkbook } from './workbook-archive.js';
import { listFormattedNumbers } from './workbook-formats.js';

const SAMPLE_BYTES = 32 * 1024;
const ZIP_SIGNATURE = 'PK\x03\x04';
/** The precision of a spreadsheet program. Further digits are binary rounding error. */
const SIGNIFICANT_DIGIT_COUNT = 15;
const DELIMITERS = [',', ';', '\t', '|'];
/** A table that was copied from a chat or a Markdown file is enclosed in such lines. */
const CODE_FENCE_PATTERN = /^(`{3,}|~{3,}) ?\w*$/;
/** Excludes the joiners and tags, which change how Persian, Indic scripts and emoji are displayed. */
const INVISIBLE_PATTERN = /[\p{Cc}\p{Cf}](?<![\t\n\p{Join_Control}\p{Emoji_Component}])/gu;

/** Trimmed text, or the value of a numeric XLSX cell. */
export type Cell = string | number;

export interface SheetRow {
  line: number;
  cells: Cell[];
  hasUnclosedQuote?: boolean;
}

interface Sheet {
  name: string;
  rows: SheetRow[];
  /** Replaces the XLSX numbers and dates in `columnIndexes` with the text that they display. */
  applyNumberFormats?: (columnIndexes: number[]) => void;
}

function hasContent({ cells }: SheetRow): boolean {
  return cells.some((cell) => cell !== '');
}

function normalizeText(text: string): string {
  return text
    .replace(/\r\n?|\v/g, '\n')
    .replaceAll('\u00a0', ' ')
    .replace(INVISIBLE_PATTERN, '')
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

async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  const archive = prepareWorkbook(content);
  return (await readXlsxFile(archive.buffer)).map(({ sheet: name, data }, sheetIndex) => {
    // `data` is undefined for a chart sheet.
    const rows = (data ?? []).map((values, index) => ({
      line: index + 1,
      cells: values.map(convertWorkbookCell),
    }));

    function applyNumberFormats(columnIndexes: number[]): void {
      for (const { line, columnName, pattern, value } of listFormattedNumbers(
        archive,
        sheetIndex,
      )) {
        const [row, columnIndex] = [rows[line - 1], getColumnNumber(columnName) - 1];
        if (row && columnIndexes.includes(columnIndex)) {
          const text = format(pattern, value, { throws: false, invalid: String(value) });
          row.cells[columnIndex] = normalizeText(text);
        }
      }
    }

    return { name, rows: rows.filter(hasContent), applyNumberFormats };
  });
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

/**
 * Scores the rows that `delimiter` splits, and those that it splits equally. The widest row breaks a
 * tie. Papa's own guess prefers the decimal comma when a title row precedes the table.
 */
function scoreDelimiter(sample: string, delimiter: string): number {
  const cellCounts = Papa.parse<string[]>(sample, { delimiter, preview: 2 * MAX_HEADING_ROW_COUNT })
    .data.map((cells) => cells.length)
    .filter((cellCount) => cellCount > 1);
  const frequencies = cellCounts.map(
    (count) => cellCounts.filter((other) => other === count).length,
  );
  return cellCounts.length + Math.max(0, ...frequencies) - 1 / Math.max(1, ...cellCounts);
}

function readCsv(text: string): SheetRow[] {
  const scores = DELIMITERS.map((delimiter) =>
    scoreDelimiter(text.slice(0, SAMPLE_BYTES), delimiter),
  );
  const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))];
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
        cells: data.map((cell) => normalizeText(unescapeCell(cell, delimiter))),
        hasUnclosedQuote: errors.length > 0,
      };
      if (hasContent(row) && !CODE_FENCE_PATTERN.test(row.cells.join(''))) {
        rows.push(row);
        enforceLimit(rows.length - MAX_HEADING_ROW_COUNT, MAX_ROW_COUNT, 'rows');
      }
    },
  });
  return rows;
}

/** Fuel log apps write several tables to one file, each below a line such as "## Costs". */
function splitSections(rows: SheetRow[]): Sheet[] {
  const sections: Sheet[] = [{ name: '', rows: [] }];
  for (const row of rows) {
    const name = /^## ?(\p{L}.{0,99})$/u.exec(String(row.cells[0]))?.[1];
    if (name && row.cells.slice(1).every((cell) => cell === '')) {
      sections.push({ name, rows: [] });
    } else {
      sections.at(-1)?.rows.push(row);
    }
  }
  return sections;
}

function readTextFile(content: Buffer): Sheet[] {
  const text = decodeText(content).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) {
    throw new Error(`content has a NUL character at index ${text.indexOf('\0')}`);
  }
  if (!/^\s*BEGIN:VCARD/i.test(text)) {
    return splitSections(readCsv(text));
  }
  // The header row has `line` 0, so that each other row has the number of its card.
  const rows = readVcardTable(text).map((cells, line) => ({
    line,
    cells: cells.map(normalizeText),
  }));
  return [{ name: '', rows }];
}

/** Returns the non-empty rows of each non-empty sheet or section. An empty file has one sheet. */
export async function readSheets(content: Buffer): Promise<Sheet[]> {
  try {
    const isWorkbook = content.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
    const sheets = (isWorkbook ? await readWorkbook(content) : readTextFile(content)).filter(
      ({ rows }) => rows.length > 0,
    );
    enforceLimit(sheets.length, MAX_SHEET_COUNT, 'sheets');
    return sheets.length > 0 ? sheets : [{ name: '', rows: [] }];
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError('UNREADABLE_FILE', `file is not valid CSV, XLSX or vCard: ${String(error)}`);
  }
}

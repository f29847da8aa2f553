import { setImmediate } from 'node:timers/promises';
import type { z } from 'zod';
import { FieldError } from '../common/errors/api-error.js';
import { CellReader } from './cell-reader.js';
import type { ImportTable } from './import-table.js';
import {
  type ImportField,
  importFieldSchema,
  type ImportOptions,
  type ImportProblem,
  type ImportResult,
  MAX_PROBLEM_COUNT,
} from './imports.schemas.js';
import type { SheetRow } from './spreadsheet-reader.js';

/** Other requests run between two batches. */
const BATCH_ROW_COUNT = 250;
const MAX_EXCERPT_LENGTH = 60;

export type FileReport = Omit<
  ImportResult,
  'createdCount' | 'createdVehicleCount' | 'existingCount'
>;

interface RecordHandler<Values> {
  /** The keys of its leaves are `ImportField`s. */
  schema: z.ZodType<Values>;
  readValues(reader: CellReader, row: SheetRow): unknown;
  /** Keeps a valid row, or returns the field that an earlier, different row already uses. */
  collectRecord(values: Values): ImportField | undefined;
}

function getProblemCause(issue: z.core.$ZodIssue): ImportProblem['cause'] {
  if (issue.code === 'too_big' || issue.code === 'too_small') {
    return issue.origin === 'string' ? 'too_long' : 'out_of_range';
  }
  if (issue.code === 'custom' && issue.params?.isFutureDate) {
    return 'future_date';
  }
  return typeof issue.input === 'number' && !Number.isInteger(issue.input)
    ? 'too_many_decimals'
    : 'invalid';
}

function parseRow<Values>(
  table: ImportTable,
  reader: CellReader,
  row: SheetRow,
  handler: RecordHandler<Values>,
): Pick<ImportProblem, 'cause' | 'field'>[] {
  if (row.hasUnclosedQuote) {
    return [{ cause: 'unclosed_quote' }];
  }
  // Even an empty extra cell can mean that an unquoted decimal comma has shifted the columns.
  if (row.cells.length > table.headers.length) {
    return [{ cause: 'extra_cells' }];
  }
  const result = handler.schema.safeParse(handler.readValues(reader, row), { reportInput: true });
  if (result.success) {
    const field = handler.collectRecord(result.data);
    return field ? [{ cause: 'duplicate', field }] : [];
  }
  const causesByField = new Map<ImportField, ImportProblem['cause']>();
  for (const issue of result.error.issues) {
    const field = importFieldSchema.parse(issue.path.at(-1));
    if (!causesByField.has(field)) {
      causesByField.set(field, reader.readText(row, field) ? getProblemCause(issue) : 'missing');
    }
  }
  return [...causesByField].map(([field, cause]) => ({ field, cause }));
}

function describeColumns({
  headers,
  indexesByField,
  rows,
}: ImportTable): Pick<FileReport, 'columns' | 'ignoredColumns'> {
  const fieldsByIndex = new Map(
    [...indexesByField].flatMap(([field, indexes]) => indexes.map((index) => [index, field])),
  );
  return {
    columns: headers.flatMap((header, index) => {
      const field = fieldsByIndex.get(index);
      if (!field) {
        return [];
      }
      const cell = rows.find(({ cells }) => (cells[index] ?? '') !== '')?.cells[index] ?? '';
      return { header, field, sampleValue: String(cell).slice(0, MAX_EXCERPT_LENGTH) };
    }),
    ignoredColumns: headers.filter((header, index) => header && !fieldsByIndex.has(index)),
  };
}

/** Passes each valid row to `handler`. An unanswered question is an error unless `dryRun` is set. */
export async function parseRecords<Values>(
  table: ImportTable,
  options: ImportOptions,
  handler: RecordHandler<Values>,
): Promise<FileReport> {
  const reader = new CellReader(table, options);
  const problems: ImportProblem[] = [];
  let rejectedRowCount = 0;
  for (const [index, row] of table.rows.entries()) {
    const rowProblems = parseRow(table, reader, row, handler);
    rejectedRowCount += rowProblems.length > 0 ? 1 : 0;
    for (const { cause, field } of rowProblems.slice(0, MAX_PROBLEM_COUNT - problems.length)) {
      const text = (field && reader.readText(row, field)) ?? '';
      problems.push({ line: row.line, cause, field, value: text.slice(0, MAX_EXCERPT_LENGTH) });
    }
    if (index % BATCH_ROW_COUNT === 0) {
      await setImmediate();
    }
  }
  const questions = [...reader.questions.values()];
  if (questions[0] && !options.dryRun) {
    const { parameter, value, line } = questions[0];
    throw new FieldError(
      'AMBIGUOUS_IMPORT',
      parameter,
      `Required, because "${value}" on line ${line} is ambiguous`,
    );
  }
  return { ...describeColumns(table), questions, problems, rejectedRowCount };
}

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
import { describeTable, MAX_EXCERPT_LENGTH } from './table-description.js';

export const BATCH_ROW_COUNT = 1000;
/** The event loop runs after this many rows, so that other requests and queries proceed. */
const YIELD_ROW_COUNT = 10;

export type FileReport = Omit<
  ImportResult,
  'createdCount' | 'createdVehicleCount' | 'existingCount'
>;

type RowProblem = Pick<ImportProblem, 'cause' | 'field'>;

interface RowHandler<Values, ParsedRecord> {
  /** The keys of its leaves are `ImportField`s. */
  schema: z.ZodType<Values>;
  readValues(reader: CellReader, row: SheetRow): unknown;
  /** Returns only `duplicateField` when an earlier row already uses that field's value. */
  createRecord(values: Values): {
    record?: ParsedRecord;
    duplicateField?: ImportField;
    problem?: RowProblem;
  };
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

/** Returns one problem per invalid field. */
function listFieldProblems(reader: CellReader, row: SheetRow, error: z.ZodError): RowProblem[] {
  const causesByField = new Map<ImportField, ImportProblem['cause']>();
  for (const issue of error.issues) {
    const field = importFieldSchema.parse(issue.path.at(-1));
    if (!causesByField.has(field)) {
      causesByField.set(field, reader.readText(row, field) ? getProblemCause(issue) : 'missing');
    }
  }
  return [...causesByField].map(([field, cause]) => ({ field, cause }));
}

/** Converts the valid rows of a table to records, and collects the problems of the others. */
export class RecordParser<ParsedRecord, Values = unknown> {
  private readonly reader: CellReader;
  private readonly problems: ImportProblem[] = [];
  private rejectedRowCount = 0;

  constructor(
    private readonly table: ImportTable,
    private readonly options: ImportOptions,
    private readonly handler: RowHandler<Values, ParsedRecord>,
  ) {
    this.reader = new CellReader(table, options);
  }

  async *parseBatches(): AsyncGenerator<ParsedRecord[]> {
    const { rows } = this.table;
    for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
      yield await this.parseRows(rows.slice(index, index + BATCH_ROW_COUNT));
    }
  }

  parseAllRows(): Promise<ParsedRecord[]> {
    return this.parseRows(this.table.rows);
  }

  /** Covers the rows that have been parsed. */
  createReport(): FileReport {
    const { problems, rejectedRowCount } = this;
    const questions = this.listQuestions();
    return { ...describeTable(this.table), questions, problems, rejectedRowCount };
  }

  private listQuestions(): FileReport['questions'] {
    return [...this.table.questions, ...this.reader.questions.values()];
  }

  /** An unanswered question is an error unless `dryRun` is set. */
  private async parseRows(rows: SheetRow[]): Promise<ParsedRecord[]> {
    const records: ParsedRecord[] = [];
    for (const [index, row] of rows.entries()) {
      const result = this.parseRow(row);
      if ('record' in result) {
        records.push(result.record);
      } else {
        this.rejectRow(row, result.problems);
      }
      if (index % YIELD_ROW_COUNT === 0) {
        await setImmediate();
      }
    }
    const [question] = this.listQuestions();
    if (question && !this.options.dryRun) {
      const message = `Required, because "${question.value}" on line ${question.line} is ambiguous`;
      throw new FieldError('AMBIGUOUS_IMPORT', question.parameter, message);
    }
    return records;
  }

  private parseRow(row: SheetRow): { record: ParsedRecord } | { problems: RowProblem[] } {
    if (row.hasUnclosedQuote) {
      return { problems: [{ cause: 'unclosed_quote' }] };
    }
    if (this.table.rowsWithExtraCells.has(row)) {
      return { problems: [{ cause: 'extra_cells' }] };
    }
    const values = this.handler.readValues(this.reader, row);
    const validation = this.handler.schema.safeParse(values, { reportInput: true });
    if (!validation.success) {
      return { problems: listFieldProblems(this.reader, row, validation.error) };
    }
    const { record, duplicateField, problem } = this.handler.createRecord(validation.data);
    return record
      ? { record }
      : { problems: [problem ?? { cause: 'duplicate', field: duplicateField }] };
  }

  private rejectRow(row: SheetRow, problems: RowProblem[]): void {
    this.rejectedRowCount += 1;
    for (const { cause, field } of problems.slice(0, MAX_PROBLEM_COUNT - this.problems.length)) {
      const text = (field && this.reader.readText(row, field)) ?? '';
      this.problems.push({
        line: row.line,
        cause,
        field,
        value: text.slice(0, MAX_EXCERPT_LENGTH),
      });
    }
  }
}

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
import { type RowProblem, validateRow } from './row-validation.js';
import type { SheetRow } from './spreadsheet-reader.js';
import { describeTable, MAX_EXCERPT_LENGTH } from './table-description.js';

export type FileReport = Omit<
  ImportResult,
  'createdCount' | 'createdVehicleCount' | 'existingCount'
>;

interface RowHandler<Values, ParsedRecord> {
  /** The keys of its leaves are `ImportField`s. */
  schema: z.ZodType<Values>;
  /** The keys of `schema` whose invalid value is reported and omitted, while the row is imported. */
  omittableKeys?: string[];
  /** Both methods can append to `problems`, which does not reject the row. */
  readValues(reader: CellReader, row: SheetRow, problems: RowProblem[]): object;
  /** Returns the record, or the `problem` that rejects the row. */
  createRecord(
    values: Values,
    problems: RowProblem[],
  ): { record?: ParsedRecord; problem?: RowProblem };
}

function getProblemCause(issue: z.core.$ZodIssue): ImportProblem['cause'] {
  if (issue.code === 'too_big' || issue.code === 'too_small') {
    return issue.origin === 'string' ? 'too_long' : 'out_of_range';
  }
  if (issue.code === 'custom' && issue.params?.isFutureDate) {
    return 'future_date';
  }
  return issue.code === 'custom' && issue.params?.isScientificNotation
    ? 'scientific_notation'
    : 'invalid';
}

/** Returns one problem per invalid field. */
function listFieldProblems(
  reader: CellReader,
  row: SheetRow,
  issues: z.core.$ZodIssue[],
): RowProblem[] {
  const causesByField = new Map<ImportField, ImportProblem['cause']>();
  for (const issue of issues) {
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
  private readonly rowProblems: ImportProblem[] = [];
  private readonly cellProblems: ImportProblem[] = [];
  private rejectedRowCount = 0;

  constructor(
    private readonly table: ImportTable,
    private readonly options: ImportOptions,
    private readonly handler: RowHandler<Values, ParsedRecord>,
  ) {
    this.reader = new CellReader(table, options);
  }

  /** Call it after `parseRows`. The problems of rejected rows come first. */
  createReport(): FileReport {
    const { rejectedRowCount } = this;
    const problems = [...this.rowProblems, ...this.cellProblems].slice(0, MAX_PROBLEM_COUNT);
    const questions = this.listQuestions();
    return { ...describeTable(this.table), questions, problems, rejectedRowCount };
  }

  private listQuestions(): FileReport['questions'] {
    return [...this.table.questions, ...this.reader.questions.values()];
  }

  /** An unanswered question is an error unless `dryRun` is set. */
  parseRows(): ParsedRecord[] {
    const records: ParsedRecord[] = [];
    for (const row of this.table.rows) {
      const { record, problems } = this.parseRow(row);
      if (record) {
        records.push(record);
      } else {
        this.rejectedRowCount += 1;
      }
      this.addProblems(row, problems, !record);
    }
    const [question] = this.listQuestions();
    if (question && !this.options.dryRun) {
      const message = `Required, because "${question.value}" on line ${question.line} is ambiguous`;
      throw new FieldError('AMBIGUOUS_IMPORT', question.parameter, message);
    }
    return records;
  }

  private parseRow(row: SheetRow): { record?: ParsedRecord; problems: RowProblem[] } {
    if (row.hasUnclosedQuote) {
      return { problems: [{ cause: 'unclosed_quote' }] };
    }
    if (this.table.rowsWithExtraCells.has(row)) {
      return { problems: [{ cause: 'extra_cells' }] };
    }
    const problems: RowProblem[] = [];
    const values = this.handler.readValues(this.reader, row, problems);
    const { data, issues } = validateRow(this.handler.schema, values, this.handler.omittableKeys);
    problems.push(...listFieldProblems(this.reader, row, issues));
    if (!data) {
      return { problems };
    }
    const { record, problem } = this.handler.createRecord(data, problems);
    return problem ? { problems: [problem] } : { record, problems };
  }

  private addProblems(row: SheetRow, problems: RowProblem[], isRowRejected: boolean): void {
    const target = isRowRejected ? this.rowProblems : this.cellProblems;
    for (const { cause, field, value } of problems.slice(0, MAX_PROBLEM_COUNT - target.length)) {
      const text = value ?? (field && this.reader.readText(row, field)) ?? '';
      const excerpt = text.slice(0, MAX_EXCERPT_LENGTH);
      target.push({ line: row.line, cause, field, value: excerpt, isRowRejected });
    }
  }
}

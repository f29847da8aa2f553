import { Decimal } from 'decimal.js';
import { getCurrencyDecimals } from '../common/currencies.js';
import type { OdometerUnit } from '../customers/vehicles/vehicles.schemas.js';
import {
  findOdometerUnit,
  type Interpretation,
  interpretDate,
  interpretNumber,
} from './cell-rules.js';
import type { ImportTable } from './import-table.js';
import type { ImportField, ImportOptions, ImportQuestion } from './imports.schemas.js';
import type { Cell, SheetRow } from './spreadsheet-reader.js';

type FormatParameter = keyof typeof INTERPRETERS;

const INTERPRETERS = { dateOrder: interpretDate, decimalSeparator: interpretNumber };
const DECIMAL_FIELDS: ImportField[] = ['qty', 'cost', 'price', 'minQty'];
const QUANTITY_DECIMAL_COUNT = 3;
const YEAR_OF_DATE_PATTERN = /(?<=^(\d\d?[./-]){1,2})\d{4}$|^\d{4}(?=-\d\d-\d\d)/;

export interface LabelledCell {
  text: string;
  /** The row's cell in the column's label column, or else the header. */
  label: string;
}

function roundCell(cell: Cell | undefined, decimalCount: number): Cell | undefined {
  return typeof cell === 'number' && !Number.isInteger(cell)
    ? new Decimal(cell).toDecimalPlaces(decimalCount, Decimal.ROUND_HALF_UP).toNumber()
    : cell;
}

/** Returns the index of each header's label column ("Phone 1 - Label" for "Phone 1 - Value"), or -1. */
function listLabelIndexes(headers: string[]): number[] {
  const labelledNames = headers.map((header) => /^(.+?)[ _-]*(label|type)$/i.exec(header)?.[1]);
  return headers.map((header) =>
    labelledNames.indexOf(header.replace(/[ _-]*(value|number)$/i, '')),
  );
}

/** Converts cells to values. A blank cell is undefined, and unreadable text stays text. */
export class CellReader {
  /** The first ambiguous value of each format parameter that has no option set. */
  readonly questions = new Map<FormatParameter, ImportQuestion>();
  private readonly formatsByField = new Map<ImportField, string[]>();
  private readonly labelIndexes: number[];

  constructor(
    private readonly table: ImportTable,
    private readonly options: ImportOptions,
  ) {
    this.labelIndexes = listLabelIndexes(table.headers);
  }

  readText(row: SheetRow, field: ImportField): string | undefined {
    return this.getCell(row, field)?.toString();
  }

  /** Returns the non-empty cells of all columns of `field`. */
  listCells(row: SheetRow, field: ImportField): LabelledCell[] {
    return (this.table.indexesByField.get(field) ?? []).flatMap((index) => {
      const text = String(row.cells[index] ?? '');
      const label = row.cells[this.labelIndexes[index] ?? -1] || this.table.headers[index];
      return text ? { text, label: String(label) } : [];
    });
  }

  /** Joins the address columns with commas, but a number with a space, as in "80802 München". */
  readAddress(row: SheetRow): string | undefined {
    const texts = [...new Set(this.listCells(row, 'address').map(({ text }) => text))];
    const parts = texts.map((text, index) => {
      const nextText = texts[index + 1];
      if (nextText === undefined) {
        return text;
      }
      return /^\d+$/.test(text) && /^\p{L}/u.test(nextText) ? `${text} ` : `${text}, `;
    });
    return parts.join('') || undefined;
  }

  /** Also accepts a date of first registration, such as "03/2018" or "15.03.2018". */
  readYear(row: SheetRow): Cell | undefined {
    const match = YEAR_OF_DATE_PATTERN.exec(this.readText(row, 'year') ?? '');
    return match ? Number(match[0]) : this.readInteger(row, 'year');
  }

  /** Rounds a fraction. In a whole number, a separator before three digits can only group thousands. */
  readInteger(row: SheetRow, field: ImportField): Cell | undefined {
    const cell = this.getCell(row, field);
    if (typeof cell !== 'string') {
      return roundCell(cell, 0);
    }
    if (/^\d+$/.test(cell)) {
      return Number(cell);
    }
    const results = interpretNumber(cell).map(({ result }) => Number(result));
    return results.length > 0 ? roundCell(Math.max(...results), 0) : cell;
  }

  readDecimal(
    row: SheetRow,
    field: ImportField,
    decimalCount = QUANTITY_DECIMAL_COUNT,
  ): Cell | undefined {
    return roundCell(this.readFormattedValue(row, field, 'decimalSeparator'), decimalCount);
  }

  /** Rounds to the minor unit of `currency`. */
  readAmount(row: SheetRow, field: ImportField, currency: string): Cell | undefined {
    return this.readDecimal(row, field, getCurrencyDecimals(currency));
  }

  readDate(row: SheetRow, field: ImportField = 'date'): Cell | undefined {
    return this.readFormattedValue(row, field, 'dateOrder');
  }

  /** Takes the unit from its own column, the odometer cell or the odometer header. */
  readOdometerUnit(row: SheetRow, defaultUnit: OdometerUnit): string {
    const unitText = this.readText(row, 'odometerUnit');
    if (unitText) {
      return findOdometerUnit(unitText) ?? unitText;
    }
    const [index = -1] = this.table.indexesByField.get('odometer') ?? [];
    return (
      findOdometerUnit(this.readText(row, 'odometer') ?? '') ??
      findOdometerUnit(this.table.headers[index] ?? '') ??
      defaultUnit
    );
  }

  private getCell({ cells }: SheetRow, field: ImportField): Cell | undefined {
    return this.table.indexesByField
      .get(field)
      ?.map((index) => cells[index] ?? '')
      .find((cell) => cell !== '');
  }

  private readFormattedValue(
    row: SheetRow,
    field: ImportField,
    parameter: FormatParameter,
  ): Cell | undefined {
    const cell = this.getCell(row, field);
    if (typeof cell !== 'string') {
      return cell;
    }
    const options = INTERPRETERS[parameter](cell);
    const [first, second] = options;
    if (!first || !second || first.result === second.result) {
      return first?.result ?? cell;
    }
    const format = this.detectFormat(field, parameter) ?? this.options[parameter];
    if (!format && !this.questions.has(parameter)) {
      this.questions.set(parameter, { parameter, line: row.line, value: cell, options });
    }
    return format === second.answer ? second.result : first.result;
  }

  /** A number column without an unambiguous value uses the formats of the other number columns. */
  private detectFormat(field: ImportField, parameter: FormatParameter): string | undefined {
    const columnFormats = this.listUnambiguousFormats(field, INTERPRETERS[parameter]);
    const formats =
      columnFormats.length === 0 && parameter === 'decimalSeparator'
        ? DECIMAL_FIELDS.flatMap((otherField) =>
            this.listUnambiguousFormats(otherField, interpretNumber),
          )
        : columnFormats;
    return new Set(formats).size === 1 ? formats[0] : undefined;
  }

  /** Returns the formats of the column's values that are valid in only one format. */
  private listUnambiguousFormats(
    field: ImportField,
    interpretText: (text: string) => Interpretation[],
  ): string[] {
    let formats = this.formatsByField.get(field);
    if (!formats) {
      const answers = this.table.rows.flatMap((row) => {
        const cell = this.getCell(row, field);
        const options = typeof cell === 'string' ? interpretText(cell) : [];
        return options.length === 1 ? options.map(({ answer }) => answer) : [];
      });
      formats = [...new Set(answers)];
      this.formatsByField.set(field, formats);
    }
    return formats;
  }
}

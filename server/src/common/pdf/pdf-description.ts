/** A falsy element is omitted, so that a caller can write `condition && element`. */
export type SparseList<Element> = (Element | false | '' | null | undefined)[];

/** An entry without `value` is omitted. */
export interface PdfField {
  label: string;
  value: string | null | undefined;
  /** Printed below `value` as a hyperlink. */
  url?: string | null;
}

export interface PdfParty {
  name: string;
  details: SparseList<string>;
}

/** The box at the top of the first page. */
export interface PdfSummary {
  label: string;
  value: string;
  note?: string;
  /** Draws `value` as a status mark, with a tick or a cross. */
  mark?: 'positive' | 'negative';
}

export interface PdfColumn {
  title: string;
  /** The fraction of the width between the page margins. */
  widthRatio: number;
  align?: 'right';
}

export interface PdfRow {
  /** With fewer cells than columns, the first cell spans the surplus columns. */
  cells: string[];
  /** A caption below the first cell. */
  detail?: string;
  /** A `group` row heads the `member` rows after it, and is repeated above them on a new page. */
  variant?: 'group' | 'member' | 'total';
  /** Draws a checkbox in the last column. */
  hasCheckbox?: boolean;
}

/** A table without `rows` is omitted. */
export interface PdfTable {
  kind: 'table';
  title?: string;
  columns: PdfColumn[];
  rows: PdfRow[];
}

export interface PdfTotal {
  label: string;
  value: string;
  variant?: 'detail' | 'total' | 'final';
}

export interface PdfTotals {
  kind: 'totals';
  rows: SparseList<PdfTotal>;
  /** Printed beside the rows, or below them where they do not fit. */
  notes?: PdfField[];
}

export interface PdfSignature {
  kind: 'signature';
  /** A filled SVG path within `viewBox`. */
  path: string;
  viewBox: { width: number; height: number };
  caption: string;
}

export type PdfSection =
  | PdfSignature
  /** A grid of the `PdfDescription.photos` with these keys. */
  | { kind: 'photos'; mediaIds: string[] }
  | { kind: 'heading'; text: string }
  | PdfTable
  | PdfTotals
  /** Short values in a grid. */
  | { kind: 'facts'; fields: PdfField[] }
  /** Paragraphs of any length. Short ones are printed side by side. */
  | { kind: 'notes'; fields: PdfField[] }
  /** One line for handwriting per label. */
  | { kind: 'blanks'; labels: string[] }
  | { kind: 'caption'; text: string };

/** The input of `renderPdf`. Every amount and date is already formatted. */
export interface PdfDescription {
  /** The kind of document, such as "Tax invoice". */
  title: string;
  /** Its number or period. */
  subtitle: string;
  /** ASCII, without quotes. */
  fileName: string;
  /** Selects Letter or A4 paper. */
  countryCode: string;
  issuer: PdfParty;
  logo?: Uint8Array;
  /** JPEG files by media ID. */
  photos?: Map<string, Uint8Array | undefined>;
  /** At most two. */
  parties?: (PdfParty & { label: string })[];
  summary?: PdfSummary;
  sections: SparseList<PdfSection>;
  /** Printed on every page if it has at most four lines, and otherwise after `sections`. */
  footer?: string | null;
}

export function compactList<Element>(elements: SparseList<Element>): Element[] {
  return elements.filter((element): element is Element => Boolean(element));
}

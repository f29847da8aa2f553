/** A spreadsheet that splits on another delimiter also starts a cell after these characters. */
const CELL_START = String.raw`(?<=^|[;\t\r\n])`;
/** Includes the apostrophe itself, which makes escaping reversible. */
const FORMULA = String.raw`(?=[ "]*['=+\-@＝＋－＠])`;
/** Omits `june`, which `jun` and `e` match. A second way to match it backtracks exponentially. */
const MONTH_NAME =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|jun|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?';
/** A whole cell that a spreadsheet converts to a boolean, number, date or time. */
const TYPED_VALUE = String.raw`(?=(?:true|false|(?=\D*\d)(?:\P{L}|${MONTH_NAME}|e)+(?:[ap]m?)?)$)`;
/** A spreadsheet shows these integers unchanged. It shows longer ones in scientific notation. */
const NOT_PLAIN_INTEGER = String.raw`(?![1-9]\d{0,10}$)`;

const UNESCAPED_PATTERN = new RegExp(
  `${CELL_START}${FORMULA}|^${NOT_PLAIN_INTEGER}${TYPED_VALUE}`,
  'giu',
);
const ESCAPED_PATTERN = new RegExp(`${CELL_START}'${FORMULA}|^'${TYPED_VALUE}`, 'giu');

/** A spreadsheet that expects commas starts a cell after each comma of a semicolon-separated file. */
const UNESCAPED_COMMA_PATTERN = new RegExp(`,${FORMULA}`, 'gu');
const ESCAPED_COMMA_PATTERN = new RegExp(`,'${FORMULA}`, 'gu');

/** Puts an apostrophe before `text` that a spreadsheet would evaluate or convert. */
export function escapeCell(text: string, delimiter = ','): string {
  const cell = text.replace(UNESCAPED_PATTERN, "'");
  return delimiter === ';' ? cell.replace(UNESCAPED_COMMA_PATTERN, ",'") : cell;
}

/** The inverse of `escapeCell`. Keeps an apostrophe that precedes neither a formula nor a value. */
export function unescapeCell(cell: string, delimiter = ','): string {
  const text = delimiter === ';' ? cell.replace(ESCAPED_COMMA_PATTERN, ',') : cell;
  return text.replace(ESCAPED_PATTERN, '');
}

import { strFromU8, unzipSync } from 'fflate';

/** The formats that ECMA-376 implies by `numFmtId`, without General and the scientific ones. */
const BUILT_IN_PATTERNS: Record<string, string> = {
  1: '0',
  2: '0.00',
  3: '#,##0',
  4: '#,##0.00',
  9: '0%',
  10: '0.00%',
  12: '# ?/?',
  13: '# ??/??',
  15: 'd-mmm-yy',
  16: 'd-mmm',
  17: 'mmm-yy',
  20: 'h:mm',
  21: 'h:mm:ss',
};
/** These formats would drop digits of a long part number. */
const LOSSY_PATTERN = /^general$|^@$|e[+-]/i;
const STYLED_NUMBER_PATTERN =
  /<c(?![^<>]* t="[^n])(?=[^<>]* s="(\d+)")(?=[^<>]* r="([A-Z]+)(\d+)")[^<>]*>(?:<f[^<>]*>(?:[^<]*<\/f>)?)?<v>([^<]+)/g;
const CHARACTERS_BY_ENTITY: Record<string, string> = {
  '&quot;': '"',
  '&apos;': "'",
  '&lt;': '<',
  '&gt;': '>',
  '&amp;': '&',
};

interface FormattedNumber {
  line: number;
  columnName: string;
  pattern: string;
  value: number;
}

function readEntry(archive: Uint8Array, path: string): string {
  const entries = unzipSync(archive, { filter: ({ name }) => name === path });
  return strFromU8(entries[path] ?? new Uint8Array());
}

/** Returns the attributes of each element that has `tagName`. */
function listElements(xml: string, tagName: string): Record<string, string>[] {
  return [...xml.matchAll(new RegExp(`<${tagName}\\b[^<>]*`, 'g'))].map(([tag]) =>
    Object.fromEntries(
      [...tag.matchAll(/\s([\w:]+)="([^"]*)"/g)].map(([, name = '', value = '']) => [
        name,
        value.replace(/&\w+;/g, (entity) => CHARACTERS_BY_ENTITY[entity] ?? entity),
      ]),
    ),
  );
}

function listStylePatterns(archive: Uint8Array): (string | undefined)[] {
  const xml = readEntry(archive, 'xl/styles.xml');
  const patternsById = new Map(
    listElements(xml, 'numFmt').map(({ numFmtId, formatCode }) => [numFmtId, formatCode]),
  );
  return listElements(xml.slice(xml.indexOf('<cellXfs')), 'xf')
    .map(({ numFmtId = '0' }) => patternsById.get(numFmtId) ?? BUILT_IN_PATTERNS[numFmtId])
    .map((pattern) => (pattern && LOSSY_PATTERN.test(pattern) ? undefined : pattern));
}

function readSheetXml(archive: Uint8Array, sheetIndex: number): string {
  const sheet = listElements(readEntry(archive, 'xl/workbook.xml'), 'sheet')[sheetIndex];
  const relations = listElements(readEntry(archive, 'xl/_rels/workbook.xml.rels'), 'Relationship');
  const target = relations.find(({ Id }) => Id === sheet?.['r:id'])?.Target ?? '';
  return readEntry(archive, target.startsWith('/') ? target.slice(1) : `xl/${target}`);
}

/** Yields a sheet's cells that have a number format, which the XLSX parser does not expose. */
export function* listFormattedNumbers(
  archive: Uint8Array,
  sheetIndex: number,
): Generator<FormattedNumber> {
  const patterns = listStylePatterns(archive);
  const xml = patterns.some(Boolean) ? readSheetXml(archive, sheetIndex) : '';
  for (const [, styleIndex, columnName = '', line, value] of xml.matchAll(STYLED_NUMBER_PATTERN)) {
    const pattern = patterns[Number(styleIndex)];
    if (pattern) {
      yield { line: Number(line), columnName, pattern, value: Number(value) };
    }
  }
}

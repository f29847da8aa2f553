import fc from 'fast-check';
import { expect, it } from 'vitest';
import { escapeCell, unescapeCell } from './spreadsheet-text.js';

it.each(['=1+1', '+SUM(A1)', '-A1', '@A1', ' =A1', '＝A1'])('escapes the formula %j', (text) => {
  expect(escapeCell(text)).toBe(`'${text}`);
});

it.each(['00417', '400638133393', '+14165550142', '12E3', '3-4', '1/2', 'MAR1', '5 pm', 'TRUE'])(
  'keeps %j from being converted',
  (text) => {
    expect(escapeCell(text)).toBe(`'${text}`);
  },
);

it('escapes a formula that follows a semicolon', () => {
  expect(escapeCell('Pads;=A1')).toBe("Pads;'=A1");
});

it('escapes a formula that follows a comma in a semicolon-separated file', () => {
  expect(escapeCell('Pads,=A1', ';')).toBe("Pads,'=A1");
});

it.each(['', '208', 'Renée Dubois', "O'Neil", '214 Dupont St', 'OIL-0W20', 'May', 'a@example.com'])(
  'leaves %j unchanged',
  (text) => {
    expect(escapeCell(text)).toBe(text);
  },
);

it('keeps an apostrophe that belongs to a name', () => {
  expect(unescapeCell("'t Hooft")).toBe("'t Hooft");
});

it.each([',', ';'])('restores every text that is escaped for the delimiter %s', (delimiter) => {
  const unit = fc.constantFrom(
    "'",
    '"',
    '=',
    '-',
    ';',
    ',',
    '\n',
    '\t',
    ' ',
    '0',
    'e',
    'x',
    'mar',
    'true',
  );

  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(unescapeCell(escapeCell(text, delimiter), delimiter)).toBe(text);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

it('leaves many repeated month names before a word unchanged', () => {
  const text = `1 ${'June '.repeat(500)}visit`;

  expect(escapeCell(text)).toBe(text);
});

import { extractText } from 'unpdf';
import { expect, it } from 'vitest';
import { renderPdf } from './pdf-document.js';

const MEMBER_ROWS = Array.from({ length: 50 }, () => ({ cells: ['Pad'], variant: 'member' }));
const HEADER = {
  title: 'Invoice',
  subtitle: '1',
  fileName: 'invoice.pdf',
  countryCode: 'US',
  issuer: { name: 'Northside Auto', details: [] },
};

async function renderTablePages(rows, footer?) {
  const { content } = await renderPdf({
    ...HEADER,
    footer,
    sections: [{ kind: 'table', columns: [{ title: 'Work', widthRatio: 1 }], rows }],
  });
  return (await extractText(new Uint8Array(content))).text;
}

it("repeats the column titles and the group's title on a new page", async () => {
  const pages = await renderTablePages([{ cells: ['Brakes'], variant: 'group' }, ...MEMBER_ROWS]);

  expect(pages[1]).toMatch(/^WORK\sBrakes \(continued\)\sPad/);
});

it.each([
  [4, [true, true]],
  [5, [false, true]],
])('prints a footer of %d lines on the pages %j', async (lineCount, expectedPresence) => {
  const pages = await renderTablePages(MEMBER_ROWS, Array(lineCount).fill('Warranty').join('\n'));

  expect(pages.map((text) => text.includes('Warranty'))).toEqual(expectedPresence);
});

it('encodes the target of a link as ASCII', async () => {
  const fields = [{ label: 'How to pay', value: null, url: 'https://müller.example/überweisen' }];

  const { content } = await renderPdf({ ...HEADER, sections: [{ kind: 'notes', fields }] });

  expect(content.includes('/URI (https://xn--mller-kva.example/%C3%BCberweisen)')).toBe(true);
});

import { extractText } from 'unpdf';
import { expect, it } from 'vitest';
import { renderPdf } from './pdf-document.js';

async function renderTablePages(rows) {
  const { content } = await renderPdf({
    title: 'Invoice',
    subtitle: '1',
    fileName: 'invoice.pdf',
    countryCode: 'US',
    issuer: { name: 'Northside Auto', details: [] },
    sections: [{ kind: 'table', columns: [{ title: 'Work', widthRatio: 1 }], rows }],
  });
  return (await extractText(new Uint8Array(content))).text;
}

it("repeats the column titles and the group's title on a new page", async () => {
  const members = Array.from({ length: 50 }, () => ({ cells: ['Pad'], variant: 'member' }));

  const pages = await renderTablePages([{ cells: ['Brakes'], variant: 'group' }, ...members]);

  expect(pages[1]).toMatch(/^WORK\sBrakes \(continued\)\sPad/);
});

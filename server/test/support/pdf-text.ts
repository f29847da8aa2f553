import { extractText } from 'unpdf';
import { readBody } from './api-client.js';

/** Returns the text of each page of the PDF that `request` receives. */
export async function readPdfPages(request) {
  const { text } = await extractText(new Uint8Array(await readBody(request)));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

export async function readPdfText(request) {
  return (await readPdfPages(request)).join(' ');
}

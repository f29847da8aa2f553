import PDFDocument from 'pdfkit';
import { expect, it } from 'vitest';
import { FONTS } from './pdf-fonts.js';
import { layOutText } from './pdf-text-layout.js';

const OPTIONS = { font: FONTS.regular, size: 10, color: 'black', width: 500 };

function layOutLines(text, options = {}) {
  return layOutText(new PDFDocument(), text, { ...OPTIONS, ...options }).lines;
}

/** Returns the non-blank runs of each line, from left to right. */
function listRunTexts(text, options = {}) {
  return layOutLines(text, options).map((runs) =>
    runs.map((run) => run.text.trim()).filter(Boolean),
  );
}

it.each([
  ['محمد', 'NotoSansArabic-Regular'],
  ['כהן', 'NotoSansHebrew-Regular'],
  ['น้ำทิพย์', 'NotoSansThai-Regular'],
  ['张小雨', 'NotoSansSC-Regular'],
  ['髙橋さくら', 'NotoSansJP-Regular'],
  ['김민준', 'NotoSansKR-Regular'],
  ['Łukasz Иванов', 'NotoSans-Regular'],
])('draws %s in %s', (name, expectedFontName) => {
  const runs = layOutLines(name).flat();

  expect(runs.map(({ text, font }) => [text, font.postscriptName])).toEqual([
    [name, expectedFontName],
  ]);
});

it('uses the bold fallback for bold text', () => {
  const [run] = layOutLines('محمد', { font: FONTS.bold }).flat();

  expect(run?.font.postscriptName).toBe('NotoSansArabic-Bold');
});

it('transliterates a script that has no font', () => {
  expect(listRunTexts('Արամ')).toEqual([['Aram']]);
});

it('orders Arabic words from right to left', () => {
  expect(listRunTexts('محمد عبد الله')).toEqual([['الله', 'عبد', 'محمد']]);
});

it('keeps Latin text and digits left-to-right within Hebrew', () => {
  expect(listRunTexts('מוסך BMW 320 חיפה')).toEqual([['חיפה', 'BMW 320', 'מוסך']]);
});

it('keeps Arabic-Indic digits left-to-right', () => {
  expect(listRunTexts('شارع ١٢')).toEqual([['١', '٢', 'شارع']]);
});

it('mirrors brackets in right-to-left text', () => {
  expect(listRunTexts('דוד (כהן)')).toEqual([['(', 'כהן', ')', 'דוד']]);
});

it('keeps the order of fields after an Arabic name', () => {
  expect(listRunTexts('محمد · 9 January')).toEqual([['محمد', '·', '9 January']]);
});

it('puts the first words of wrapped right-to-left text on the first line', () => {
  expect(listRunTexts('דוד בן אברהם', { width: 40 })).toEqual([['בן', 'דוד'], ['אברהם']]);
});

it('wraps Thai between words', () => {
  expect(listRunTexts('เปลี่ยนน้ำมัน', { width: 45 })).toEqual([['เปลี่ยน'], ['น้ำมัน']]);
});

it('continues long text on a new page', () => {
  const document = new PDFDocument({ bufferPages: true });

  layOutText(document, 'Line\n'.repeat(60), OPTIONS).drawText(72, 72);

  expect(document.bufferedPageRange().count).toBe(2);
});

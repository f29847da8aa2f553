import { LineBreaker } from 'linebreak';

const MAX_UNBROKEN_WORD_LENGTH = 40;
/** A code point with its combining marks. */
const CHARACTER_PATTERN = /.\p{Mark}{0,4}/gu;

function breakWord(document: PDFKit.PDFDocument, word: string, maxWidth: number): string {
  // pdfkit counts the newline's glyph in the width of the line that it ends.
  const availableWidth = maxWidth - document.widthOfString('\n');
  let lineWidth = 0;
  return word.replace(CHARACTER_PATTERN, (character) => {
    const width = document.widthOfString(character);
    const isOverflowing = lineWidth + width > availableWidth;
    lineWidth = isOverflowing ? width : lineWidth + width;
    return isOverflowing ? `\n${character}` : character;
  });
}

/**
 * Inserts newlines into long words at `maxWidth`, measured in the document's current font. pdfkit
 * lays out and caches a word's remainder for each line, which takes quadratic time and memory.
 * `LineBreaker` is pdfkit's own segmenter, in which a word can contain spaces.
 */
export function breakLongWords(
  document: PDFKit.PDFDocument,
  text: string,
  maxWidth: number,
): string {
  return Array.from(new LineBreaker(text), ({ substring: word }) =>
    word.length > MAX_UNBROKEN_WORD_LENGTH ? breakWord(document, word, maxWidth) : word,
  ).join('');
}

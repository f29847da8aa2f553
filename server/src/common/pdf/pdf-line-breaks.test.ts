import { expect, it, vi } from 'vitest';
import { wrapParagraph } from './pdf-line-breaks.js';

it('wraps a long word without measuring all of it', () => {
  const word = 'a'.repeat(1000);
  const measureWidth = vi.fn((text) => text.length);

  expect(wrapParagraph(word, 50, measureWidth)).toHaveLength(20);
  expect(measureWidth).not.toHaveBeenCalledWith(word);
});

it('measures a word within a line only with its trailing space', () => {
  const measureWidth = vi.fn((text) => text.length);

  expect(wrapParagraph('front brake pads', 11, measureWidth)).toEqual(['front brake ', 'pads']);
  expect(measureWidth).not.toHaveBeenCalledWith('front');
});

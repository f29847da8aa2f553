import { createRequire } from 'node:module';
import type { Bidi } from 'bidi-js';
import type { Font } from 'fontkit';
import { type FontStack, hasGlyph } from './pdf-fonts.js';
import { CLUSTER_PATTERN } from './pdf-line-breaks.js';

// bidi-js assigns its factory to `module.exports`, but its types declare a default export.
const BIDI = (createRequire(import.meta.url)('bidi-js') as () => Bidi)();

const RIGHT_TO_LEFT_PATTERN = /^[\p{scx=Arabic}\p{scx=Hebrew}]/u;
const FIELD_SEPARATOR = ' · ';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Text that is shaped in one font and one direction. */
export interface TextRun {
  text: string;
  font: Font;
}

/** Gives each field its own direction, so that an Arabic name does not reorder the date after it. */
export function isolateFields(paragraph: string): string {
  return paragraph
    .split(FIELD_SEPARATOR)
    .map((field) => `${FIRST_STRONG_ISOLATE}${field}${POP_DIRECTIONAL_ISOLATE}`)
    .join(FIELD_SEPARATOR);
}

/** Returns the runs of `line` by start index. An odd embedding level in `levels` is right-to-left. */
export function splitRuns(
  line: string,
  fonts: FontStack,
  levels?: Uint8Array,
): Map<number, TextRun> {
  const runByIndex = new Map<number, TextRun>();
  let openRun: (TextRun & { level: number }) | undefined;
  for (const { 0: cluster, index } of line.matchAll(CLUSTER_PATTERN)) {
    if (/\p{Bidi_Control}/u.test(cluster)) {
      continue;
    }
    const isRightToLeftScript = RIGHT_TO_LEFT_PATTERN.test(cluster);
    const level = levels?.[index] ?? Number(isRightToLeftScript);
    const isRightToLeft = level % 2 === 1;
    const font = fonts.find((candidate) => hasGlyph(candidate, cluster)) ?? fonts[0];
    // fontkit takes a run's direction from its script. A cluster with the other direction, such as
    // an Arabic-Indic digit or a bracket in Hebrew text, is therefore a run of its own.
    const isJoinable = isRightToLeft === isRightToLeftScript;
    if (isJoinable && openRun?.font === font && openRun.level === level) {
      openRun.text += cluster;
    } else {
      const text = isRightToLeft ? (BIDI.getMirroredCharacter(cluster) ?? cluster) : cluster;
      const run = { text, font, level };
      runByIndex.set(index, run);
      openRun = isJoinable ? run : undefined;
    }
  }
  return runByIndex;
}

/** Returns the runs of each of one paragraph's `lines`, from left to right (Unicode Annex 9). */
export function orderRuns(lines: string[], fonts: FontStack): TextRun[][] {
  const paragraphLevels = BIDI.getEmbeddingLevels(lines.join(''), 'ltr').levels;
  let offset = 0;
  return lines.map((untrimmedLine) => {
    const line = untrimmedLine.trimEnd();
    const levels = paragraphLevels.subarray(offset, offset + line.length);
    offset += untrimmedLine.length;
    const runByIndex = splitRuns(line, fonts, levels);
    const paragraphs = [{ start: 0, end: line.length - 1, level: 0 }];
    return BIDI.getReorderedIndices(line, { levels, paragraphs }).flatMap(
      (index) => runByIndex.get(index) ?? [],
    );
  });
}

import { getStroke } from 'perfect-freehand';

/** The view box of `SignatureInput.path`. */
export const SIGNATURE_SIZE = { width: 1000, height: 600 };

const STROKE_OPTIONS = { size: 12, thinning: 0.5, last: true };

/** The `[x, y]` positions of one touch, in view box units. */
export type Stroke = [number, number][];

function clampCoordinate(value: number, size: number): number {
  return Math.min(size - 1, Math.max(0, Math.round(value)));
}

function formatPoint([x = 0, y = 0]: number[]): string {
  return `${clampCoordinate(x, SIGNATURE_SIZE.width)} ${clampCoordinate(y, SIGNATURE_SIZE.height)}`;
}

/** Returns one closed polygon per stroke, or an empty string without `strokes`. */
export function createSignaturePath(strokes: Stroke[]): string {
  return strokes
    .map((stroke) => `M${getStroke(stroke, STROKE_OPTIONS).map(formatPoint).join('L')}Z`)
    .join('');
}

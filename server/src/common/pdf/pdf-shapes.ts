import type { PdfSignature } from './pdf-description.js';

/** No colour carries meaning alone, so a monochrome print loses nothing. */
const COLORS = {
  accent: '#FF8C00',
  accentSurface: '#FFF6EA',
  positive: '#1B8A3C',
  positiveSurface: '#EDF9F0',
  negative: '#C9302C',
  negativeSurface: '#FDF0EF',
  surface: '#F3F4F5',
  light: '#D9DBDE',
  medium: '#8A8D91',
  dark: '#111214',
  paper: '#FFFFFF',
};

type ColorName = keyof typeof COLORS;

export const MARK_SIZE = 20;
const MARK_PATHS = {
  positive: 'M5.5 10.4 8.7 13.5 14.5 7',
  negative: 'M6.5 6.5l7 7M13.5 6.5l-7 7',
};

/** A horizontal range in points, measured from the left margin. */
export interface Frame {
  left: number;
  width: number;
}

interface BoxStyle {
  radius: number;
  fill: ColorName;
  border?: ColorName;
}

/** Draws at `document.y`. */
export function drawRule(
  document: PDFKit.PDFDocument,
  { left, width }: Frame,
  color: ColorName,
  lineWidth = 0.5,
): void {
  const x = document.page.margins.left + left;
  document
    .lineWidth(lineWidth)
    .moveTo(x, document.y)
    .lineTo(x + width, document.y)
    .stroke(COLORS[color]);
}

/** The top edge is at `document.y`. */
export function drawBox(
  document: PDFKit.PDFDocument,
  { left, width }: Frame,
  height: number,
  { radius, fill, border = fill }: BoxStyle,
): void {
  document
    .lineWidth(1)
    .roundedRect(document.page.margins.left + left, document.y, width, height, radius)
    .fillAndStroke(COLORS[fill], COLORS[border]);
}

/** Draws a tick or a cross in a disc whose top is at `document.y`. */
export function drawMark(
  document: PDFKit.PDFDocument,
  left: number,
  mark: keyof typeof MARK_PATHS,
): void {
  const radius = MARK_SIZE / 2;
  document.save().translate(document.page.margins.left + left, document.y);
  document.circle(radius, radius, radius).fill(COLORS[mark]);
  document.lineWidth(2).lineCap('round').lineJoin('round');
  document.path(MARK_PATHS[mark]).stroke(COLORS.paper).restore();
}

/** Fills `path` at the left margin and `document.y`, clipped to `viewBox` and scaled to `height`. */
export function drawOutline(
  document: PDFKit.PDFDocument,
  { path, viewBox }: PdfSignature,
  height: number,
): void {
  document.save().translate(document.page.margins.left, document.y);
  document.scale(height / viewBox.height);
  document.rect(0, 0, viewBox.width, viewBox.height).clip();
  document.path(path).fill(COLORS.dark).restore();
}

import { FONTS } from './pdf-fonts.js';

const BLACK = '#000000';
const GREY = '#555555';

export const TEXT_STYLES = {
  display: { font: FONTS.bold, size: 68, color: BLACK },
  title: { font: FONTS.bold, size: 20, color: BLACK },
  subtitle: { font: FONTS.regular, size: 14, color: BLACK },
  heading: { font: FONTS.bold, size: 12, color: BLACK },
  strong: { font: FONTS.bold, size: 9.5, color: BLACK },
  body: { font: FONTS.regular, size: 9.5, color: BLACK },
  label: { font: FONTS.bold, size: 8, color: GREY },
  caption: { font: FONTS.regular, size: 8, color: GREY },
};

export type TextStyle = keyof typeof TEXT_STYLES;

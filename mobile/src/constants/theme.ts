import { Platform } from 'react-native';

export const colors = {
  background: '#111214',
  surface: '#1A1C1E',
  surfaceElevated: '#222426',
  border: '#2A2C2E',
  switchTrack: '#4A4C50',
  backdrop: '#000000B8',
  text: '#ECEDEE',
  textMuted: '#9A9AA0',
  accent: '#FF8C00',
  textOnAccent: '#111214',
  success: '#34C759',
  warning: '#FFD60A',
  warningSurface: '#28271D',
  warningBorder: '#736418',
  danger: '#FF6B61',
  cyan: '#00B8D9',
  violet: '#C98BF0',
  blue: '#7FA8FF',
} as const;

export const paintColors = {
  silver: '#B8BEC6',
  white: '#F2F3F5',
  gray: '#737A84',
  black: '#2E3238',
  blue: '#3D78E0',
  green: '#2F8F63',
  yellow: '#EDC233',
  orange: '#E8742A',
  red: '#C9303A',
  brown: '#8F6847',
} as const;

/** The materials of the vehicle drawings and the bay scene. */
export const drawingColors = {
  highlight: '#FFFFFF',
  shadow: '#000000',
  rubber: '#08090A',
  glass: '#14171B',
  darkMetal: '#34373B',
  metal: '#737A84',
  lightMetal: '#C4C8CD',
  headlight: '#FFF4D6',
  taillight: '#E5484D',
} as const;

/** Returns a six-digit hex `color` at 13% opacity: the background of tiles and badges. */
export function getTint(color: string): string {
  return `${color}21`;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { badge: 6, control: 12, card: 16, chip: 18, sheet: 20, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 50,
  floatingButton: 52,
  row: 58,
  tile: 40,
  maxContentWidth: 720,
} as const;

/** Window widths in points. */
export const breakpoints = { narrow: 360, wide: 900 } as const;

/** Limits of the system's text size, for `maxFontSizeMultiplier`. */
export const maxFontScales = { content: 1.6, header: 1.15, tile: 1.1 } as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

export const shadows = { floating: '0 6px 16px #00000080' } as const;

/** Animation durations in milliseconds. */
export const durations = { short: 240, medium: 360 } as const;

/** A browser shows these until a font is downloaded. A phone accepts only one family. */
const FONT_FALLBACKS = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

export const fonts = {
  regular: `Geist_400Regular${FONT_FALLBACKS}`,
  semiBold: `Geist_600SemiBold${FONT_FALLBACKS}`,
  bold: `Geist_700Bold${FONT_FALLBACKS}`,
  mono: `GeistMono_700Bold${FONT_FALLBACKS}`,
} as const;

/** Each weight is its own family, because Android ignores `fontWeight` for a loaded font. */
export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  headline: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  section: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  timer: { fontFamily: fonts.mono, fontSize: 30, lineHeight: 36 },
  plate: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 16, letterSpacing: 0.8 },
} as const;

/** Centres content at a readable width on a tablet or in a browser. */
export const readableWidth = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
} as const;

import type solidGlyphMap from '../../assets/fonts/font-awesome-solid.json';

export type SolidIconName = keyof typeof solidGlyphMap;

import type solidGlyphMap from '../../assets/fonts/solid-icons.json';

export type SolidIconName = keyof typeof solidGlyphMap;

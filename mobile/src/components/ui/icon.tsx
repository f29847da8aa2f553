import createIconSet from '@expo/vector-icons/createIconSet';
import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import type { SolidIconName } from '@/constants/icon-names';
import { colors } from '@/constants/theme';
import solidGlyphMap from '../../../assets/fonts/solid-icons.json';

// Only the icons in use. After adding one, run `npm run generate:icon-font -w baylight-mobile`.
const FontAwesomeSolid = createIconSet<SolidIconName, string>(
  solidGlyphMap,
  'BaylightSolidIcons',
  require('../../../assets/fonts/solid-icons.ttf'),
);

/** An icon renders empty until its font is loaded, so the app loads these behind the splash. */
export const ICON_FONT_SOURCES = { ...Feather.font, ...FontAwesomeSolid.font };

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps<Name> {
  name: Name;
  size?: number;
  color?: string;
}

/** A Feather outline icon, for headers and buttons. */
export function Icon({ name, size = 20, color = colors.text }: IconProps<IconName>): ReactElement {
  return <Feather name={name} size={size} color={color} aria-hidden />;
}

/** A FontAwesome 6 solid icon, for tiles and tabs. */
export function SolidIcon({
  name,
  size = 16,
  color = colors.text,
}: IconProps<SolidIconName>): ReactElement {
  return <FontAwesomeSolid name={name} size={size} color={color} aria-hidden />;
}

import createIconSet from '@expo/vector-icons/createIconSet';
import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import type { SolidIconName } from '@/constants/icon-names';
import { colors } from '@/constants/theme';
import solidGlyphMap from '../../../assets/fonts/font-awesome-solid.json';

// A custom icon set, because the package's FontAwesome6 also bundles the brands and regular fonts.
const FontAwesomeSolid = createIconSet<SolidIconName, string>(
  solidGlyphMap,
  'FontAwesomeSolid',
  require('../../../assets/fonts/font-awesome-solid.ttf'),
);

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

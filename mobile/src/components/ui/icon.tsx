import Feather from '@expo/vector-icons/Feather';
import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import type { ReactElement } from 'react';
import { colors } from '@/constants/theme';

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
}: IconProps<string>): ReactElement {
  return <FontAwesome6 name={name} size={size} color={color} solid aria-hidden />;
}

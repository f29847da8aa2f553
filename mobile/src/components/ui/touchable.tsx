import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { opacities } from '@/constants/theme';
import { useDoubleTapGuard } from './double-tap-guard';

export interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
  /** Runs `onPress` for both taps of a double tap, as a stepper must. The default for a checkbox. */
  isRepeatable?: boolean;
}

/** A button without an appearance of its own, which dims while it is pressed or disabled. */
export function Touchable({
  role = 'button',
  isRepeatable = role === 'checkbox',
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  const handleGuardedPress = useDoubleTapGuard(onPress);
  return (
    <Pressable
      role={role}
      onPress={isRepeatable ? onPress : handleGuardedPress}
      style={({ pressed }) => [props.disabled && styles.disabled, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});

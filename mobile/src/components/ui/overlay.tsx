import { Portal } from '@gorhom/portal';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useEffect } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '@/constants/theme';
import { useDoubleTapGuard } from './double-tap-guard';
import { useIsTopOverlay } from './overlay-stack';

interface OverlayProps {
  label: string;
  position: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the current screen. It uses a portal, because iOS cannot present one native modal while
 * another is closing. Its children do not receive context that is provided inside the screen.
 * They receive props one render late, so the state of a text input belongs in a child component.
 */
export function Overlay({ label, position, onClose, children }: OverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isTopOverlay = useIsTopOverlay();
  const handleBackdropPress = useDoubleTapGuard(onClose);

  useEffect(() => Keyboard.dismiss(), []);
  useFocusEffect(
    useCallback(() => {
      if (process.env.EXPO_OS !== 'android' || !isTopOverlay) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [isTopOverlay, onClose]),
  );

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal={isTopOverlay}
        aria-label={label}
        importantForAccessibility={isTopOverlay ? 'auto' : 'no-hide-descendants'}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={handleBackdropPress}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[
            styles.content,
            { justifyContent: position, paddingTop: insets.top + spacing.xl },
          ]}
        >
          {children}
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flex: 1, pointerEvents: 'box-none' },
});

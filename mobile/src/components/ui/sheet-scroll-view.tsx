import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View, type ViewStyle } from 'react-native';
import { KEYBOARD_DISMISS_MODE } from '@/constants/gestures';

/** Keeps the label above the focused input visible. */
const INPUT_TOP_MARGIN = 48;

interface SheetScrollViewProps {
  contentStyle: ViewStyle;
  children: ReactNode;
}

/** Scrolls to the focused input after the keyboard has reduced the height of the sheet. */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
          scrollViewRef.current?.scrollTo({ y: Math.max(0, top - INPUT_TOP_MARGIN) }),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}

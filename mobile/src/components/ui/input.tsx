import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, maxFontScales } from '@/constants/theme';
import { inputStyles } from './input-styles';

/** iOS makes the highlight translucent itself. Android draws the colour as given. */
const SELECTION_COLOR = Platform.OS === 'android' ? `${colors.accent}59` : colors.accent;

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

export function Input({
  leading,
  trailing,
  isInvalid,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        inputStyles.box,
        isFocused && inputStyles.focusedBox,
        isInvalid && inputStyles.invalidBox,
      ]}
    >
      {leading}
      <TextInput
        keyboardAppearance="dark"
        maxFontSizeMultiplier={maxFontScales.content}
        placeholderTextColor={colors.textMuted}
        selectionColor={SELECTION_COLOR}
        selectionHandleColor={colors.accent}
        cursorColor={colors.accent}
        style={[inputStyles.text, props.multiline && styles.multiline]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 84, maxHeight: 180, textAlignVertical: 'top' },
});

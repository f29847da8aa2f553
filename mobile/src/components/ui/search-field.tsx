import type { ReactElement, ReactNode } from 'react';
import { colors } from '@/constants/theme';
import { Icon } from './icon';
import { Input } from './input';
import { inputStyles } from './input-styles';
import { Touchable } from './touchable';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
  /** Shown in place of the clear button while `value` is empty. */
  accessory?: ReactNode;
}

export function SearchField({
  placeholder,
  value,
  onChange,
  autoFocus,
  accessory,
}: SearchFieldProps): ReactElement {
  return (
    <Input
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      maxLength={200}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" color={colors.textMuted} />}
      trailing={
        value === '' ? (
          accessory
        ) : (
          <Touchable
            aria-label="Clear search"
            onPress={() => onChange('')}
            style={inputStyles.accessory}
          >
            <Icon name="x" color={colors.textMuted} />
          </Touchable>
        )
      }
    />
  );
}

import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, type TextStyle, View } from 'react-native';
import { colors } from '@/constants/theme';
import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import { Icon } from './icon';
import { inputStyles } from './input-styles';
import { OptionSearchList, type SelectOption } from './option-search-list';
import { Text } from './text';
import { Touchable } from './touchable';

const MAX_PICKER_OPTION_COUNT = 12;

interface SelectInputProps {
  label: string;
  options: SelectOption[];
  value: string;
  onChange: (value: string) => void;
  /** Defaults to true above `MAX_PICKER_OPTION_COUNT` options. */
  isSearchable?: boolean;
}

function OptionPicker({
  label,
  options,
  value,
  onChange,
  style,
}: SelectInputProps & { style?: TextStyle }): ReactElement {
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      itemStyle={styles.wheelItem}
      style={style}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}

/** Holds its own selection: a sheet gets `value` one render late, and `Picker` would scroll back. */
function WheelPicker({ value, onChange, ...props }: SelectInputProps): ReactElement {
  const [selectedValue, setSelectedValue] = useState(value);

  function selectValue(newValue: string): void {
    setSelectedValue(newValue);
    onChange(newValue);
  }

  return <OptionPicker {...props} value={selectedValue} onChange={selectValue} />;
}

/**
 * With `isSearchable`, it opens a sheet with a search field. Otherwise it uses the system
 * picker: a wheel in a sheet on iOS, and elsewhere a transparent layer over the box.
 */
export function SelectInput({
  label,
  options,
  value,
  onChange,
  isSearchable = options.length > MAX_PICKER_OPTION_COUNT,
}: SelectInputProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const pickerProps = { label, options, value, onChange };

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  function selectOption(selectedValue: string): void {
    closeSheet();
    onChange(selectedValue);
  }

  const content = (
    <>
      <Text numberOfLines={1} isFlexible>
        {selectedLabel}
      </Text>
      <Icon name="chevron-down" color={colors.textMuted} />
    </>
  );

  if (!isWheel && !isSearchable) {
    return (
      <View style={inputStyles.box}>
        {content}
        <OptionPicker {...pickerProps} style={styles.transparentLayer} />
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityValue={{ text: selectedLabel }}
        onPress={() => setIsSheetOpen(true)}
        style={inputStyles.box}
      >
        {content}
      </Touchable>
      {isSheetOpen && (
        <BottomSheet
          title={label}
          isFullHeight={isSearchable}
          onClose={closeSheet}
          footer={!isSearchable && <Button label="Done" onPress={closeSheet} />}
        >
          {isSearchable ? (
            <OptionSearchList options={options} value={value} onSelect={selectOption} />
          ) : (
            <WheelPicker {...pickerProps} />
          )}
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wheelItem: { color: colors.text },
  transparentLayer: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    // TalkBack skips a view whose opacity is 0.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
});

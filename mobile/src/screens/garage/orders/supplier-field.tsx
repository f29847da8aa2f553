import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { Supplier } from '@/api/schema.generated';
import { useSuppliers } from '@/api/suppliers';
import { FieldFrame, type FieldProps } from '@/components/form/field-frame';
import { Icon } from '@/components/ui/icon';
import { inputStyles } from '@/components/ui/input-styles';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors } from '@/constants/theme';
import { SuppliersSheet } from './suppliers-sheet';

/** `initialSupplier` names the default value, which the list omits while loading or if it is archived. */
export function SupplierField<Values extends FieldValues>(
  props: FieldProps<Values> & { initialSupplier?: Supplier | null },
): ReactElement {
  const { field, fieldState } = useController(props);
  const { data: suppliers = [] } = useSuppliers();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = [...suppliers, props.initialSupplier].find(
    (supplier) => supplier?.id === field.value,
  )?.name;
  return (
    <FieldFrame {...props} errorMessage={fieldState.error?.message}>
      <Touchable
        aria-label={props.label}
        accessibilityValue={{ text: name }}
        onPress={() => setIsSheetOpen(true)}
        style={inputStyles.box}
      >
        <Text numberOfLines={1} color={name ? colors.text : colors.textMuted} isFlexible>
          {name ?? 'Choose or add'}
        </Text>
        <Icon name="chevron-down" color={colors.textMuted} />
      </Touchable>
      {isSheetOpen && (
        <SuppliersSheet
          onSelect={({ id }) => field.onChange(id)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

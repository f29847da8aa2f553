import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldError } from '@/components/form/field-frame';
import { Icon } from '@/components/ui/icon';
import { Input } from '@/components/ui/input';
import { inputStyles } from '@/components/ui/input-styles';
import { Column, Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { colors } from '@/constants/theme';

interface ChecklistItemFieldProps {
  index: number;
  onMoveUp: () => void;
  /** Absent for the only item. */
  onRemove?: () => void;
}

export function ChecklistItemField({
  index,
  onMoveUp,
  onRemove,
}: ChecklistItemFieldProps): ReactElement {
  const { field, fieldState } = useController<
    { items: { name: string }[] },
    `items.${number}.name`
  >({ name: `items.${index}.name` });
  const { ref, value, onChange, onBlur } = field;
  const itemNumber = index + 1;

  const buttons = (
    <Row>
      <Touchable
        aria-label={`Move item ${itemNumber} up`}
        disabled={index === 0}
        onPress={onMoveUp}
        style={inputStyles.accessory}
      >
        <Icon name="arrow-up" size={18} color={colors.textMuted} />
      </Touchable>
      <Touchable
        aria-label={`Remove item ${itemNumber}`}
        disabled={!onRemove}
        onPress={onRemove}
        style={inputStyles.accessory}
      >
        <Icon name="trash-2" size={18} color={colors.textMuted} />
      </Touchable>
    </Row>
  );

  return (
    <Column gap="xs">
      <Input
        ref={ref}
        aria-label={`Item ${itemNumber}`}
        placeholder="What to check"
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        enterKeyHint="done"
        trailing={buttons}
      />
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { SignUpInput } from '@/api/schema.generated';
import { FieldError } from '@/components/form/field-frame';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { Touchable } from '@/components/ui/touchable';
import { Icon } from '@/components/ui/icon';
import { colors, radii, spacing } from '@/constants/theme';
import { useRoleOptions } from './use-role-options';

export function RoleField(): ReactElement {
  const { field, fieldState } = useController<SignUpInput>({ name: 'role' });
  const roleOptions = useRoleOptions();
  return (
    <Column gap="xs">
      <Row role="radiogroup" aria-label="Account type" align="stretch">
        {roleOptions.map(({ role, icon, title, description }) => {
          const isSelected = role === field.value;
          const color = isSelected ? colors.accent : colors.textMuted;
          return (
            <Touchable
              key={role}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(role)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Row justify="space-between" align="flex-start" style={styles.iconRow}>
                <IconTile icon={icon} color={color} />
                <Icon name={isSelected ? 'check-circle' : 'circle'} color={color} />
              </Row>
              <Text variant="label">{title}</Text>
              <Text variant="caption">{description}</Text>
            </Touchable>
          );
        })}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.accent },
  iconRow: { marginBottom: spacing.sm },
});

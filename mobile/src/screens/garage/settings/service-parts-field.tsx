import { type ReactElement, useState } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { TextField } from '@/components/form/text-fields';
import { Icon } from '@/components/ui/icon';
import { inputStyles } from '@/components/ui/input-styles';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors } from '@/constants/theme';
import { localizeSpelling } from '@/lib/spelling';
import { joinDetails } from '@/lib/text';
import { PartPickerSheet } from './part-picker-sheet';
import type { ServiceValues } from './service-schema';

const MAX_PART_COUNT = 30;

export function ServicePartsField({ control }: { control: Control<ServiceValues> }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'parts' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isAtLimit = fields.length >= MAX_PART_COUNT;
  return (
    <Section
      title="Usual parts"
      action={isAtLimit ? undefined : { label: 'Add part', onPress: () => setIsPickerOpen(true) }}
    >
      {fields.map(({ id, name, sku }, index) => (
        <TextField
          key={id}
          control={control}
          name={`parts.${index}.qty`}
          label={joinDetails(name, sku)}
          kind="decimal"
          selectTextOnFocus
          leading={<Text color={colors.textMuted}>Quantity</Text>}
          trailing={
            <Touchable
              aria-label={`Remove ${name}`}
              onPress={() => remove(index)}
              style={inputStyles.accessory}
            >
              <Icon name="trash-2" size={18} color={colors.textMuted} />
            </Touchable>
          }
        />
      ))}
      <Text variant="caption">
        {isAtLimit
          ? `A service can have up to ${MAX_PART_COUNT} parts.`
          : localizeSpelling('Added to a job with the labour, at that location’s prices.')}
      </Text>
      {isPickerOpen && (
        <PartPickerSheet
          excludedSkus={fields.map(({ sku }) => sku)}
          onSelect={({ sku, name }) => append({ sku, name, qty: 1 }, { shouldFocus: false })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

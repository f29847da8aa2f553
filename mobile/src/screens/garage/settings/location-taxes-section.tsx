import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import type { LocationTax } from '@/api/schema.generated';
import { formatTaxLabel } from '@/components/money/tax-rows';
import { ListCard } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { IconTile } from '@/components/ui/tiles';
import { useCurrentGarage } from '@/context/account-context';
import { formatLineKinds, TAXABLE_KINDS } from './line-kind-options';
import type { LocationFormValues } from './location-form-schema';
import { TaxSheet } from './tax-sheet';

const MAX_TAX_COUNT = 4;

function describeTaxScope({ lineKinds }: LocationTax): string {
  return `On ${lineKinds.length === TAXABLE_KINDS.length ? 'everything' : formatLineKinds(lineKinds)}`;
}

interface LocationTaxesSectionProps {
  control: Control<LocationFormValues>;
  savedTaxes?: LocationTax[] | null;
}

export function LocationTaxesSection({
  control,
  savedTaxes,
}: LocationTaxesSectionProps): ReactElement {
  const { taxName, taxRatePct } = useCurrentGarage();
  const { value: taxes, onChange } = useController({ control, name: 'taxes' }).field;
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const garageTax = { name: taxName, ratePct: taxRatePct, lineKinds: TAXABLE_KINDS };
  const canAddTax = taxes !== null && taxes.length < MAX_TAX_COUNT;
  return (
    <Section
      title="Taxes"
      action={
        canAddTax ? { label: 'Add tax', onPress: () => setEditedIndex(taxes.length) } : undefined
      }
    >
      <ListCard>
        <SwitchRow
          title="This location has its own taxes"
          subtitle={
            taxes
              ? `Up to ${MAX_TAX_COUNT}, in place of the garage’s tax.`
              : `Off: it charges ${formatTaxLabel(garageTax)} on everything.`
          }
          value={taxes !== null}
          onChange={(hasOwnTaxes) =>
            void onChange(hasOwnTaxes ? (savedTaxes ?? [garageTax]) : null)
          }
        />
        {taxes?.map((tax, index) => (
          <ListRow
            key={tax.name}
            title={formatTaxLabel(tax)}
            subtitle={describeTaxScope(tax)}
            leading={<IconTile icon="percent" />}
            control={
              <IconButton
                icon="trash-2"
                label={`Remove ${tax.name}`}
                onPress={() => onChange(taxes.filter((other) => other !== tax))}
              />
            }
            onPress={() => setEditedIndex(index)}
          />
        ))}
        {taxes?.length === 0 && (
          <ListRow
            title="No tax is charged here"
            subtitle="Add the taxes that apply, if any."
            leading={<IconTile icon="percent" />}
          />
        )}
      </ListCard>
      {taxes && editedIndex !== null && (
        <TaxSheet
          taxes={taxes}
          index={editedIndex}
          onChange={onChange}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}

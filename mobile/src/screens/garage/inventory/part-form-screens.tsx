import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useCreatePart, usePart, useUpdatePart } from '@/api/parts';
import type { Part, PartInput } from '@/api/schema.generated';
import type { ApiMutation } from '@/api/use-api-mutation';
import { FieldRow } from '@/components/form/field-frame';
import { FormContent } from '@/components/form/form-screen';
import { MoreFields } from '@/components/form/more-fields';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { LocationField } from '@/components/garage/location-field';
import { PriceProposalRow } from '@/components/inventory/price-proposal-row';
import { BarcodeField } from '@/components/scanner/barcode-field';
import { PART_FORMAT } from '@/components/scanner/barcode-formats';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useCanBill, useCurrentGarage } from '@/context/account-context';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { showSuccessToast } from '@/lib/toasts';
import { createPartSchema } from './part-schema';

interface PartFormProps {
  /** Absent for a new part. */
  part?: Part;
  /** The scanned barcode of a new part. */
  barcode?: string;
  onSubmit: ApiMutation<PartInput, Part>;
}

function PartForm({ part, barcode, onSubmit }: PartFormProps): ReactElement {
  const navigation = useNavigation();
  const { currency, isTaxInclusive, markupPct } = useCurrentGarage();
  const canBill = useCanBill();
  const selectedLocation = useSelectedLocation();
  const serverValues = part && {
    locationId: part.locationId,
    name: part.name,
    sku: part.sku,
    cost: part.cost,
    price: part.price,
    minQty: part.minQty,
    barcode: part.barcode,
    shelf: part.shelf,
  };
  const form = useAppForm({
    schema: createPartSchema(currency),
    defaultValues: serverValues ?? {
      locationId: selectedLocation?.id,
      name: '',
      sku: '',
      barcode,
      price: canBill ? undefined : 0,
    },
    serverValues,
    onSubmit,
    onSuccess() {
      showSuccessToast('Part saved');
      navigation.goBack();
    },
  });
  const { control } = form;
  const taxHint = isTaxInclusive ? 'Including tax.' : 'Before tax.';
  const locationId = useWatch({ control, name: 'locationId' });
  return (
    <FormContent form={form} submitLabel="Save part">
      {!part && <LocationField />}
      <TextField control={control} name="name" label="Name" />
      <TextField
        control={control}
        name="sku"
        label="SKU"
        kind="code"
        hint="Your own code, or the maker’s part number."
      />
      <FieldRow>
        <TextField control={control} name="cost" label="Your cost" kind="money" unit={currency} />
        <TextField
          control={control}
          name="price"
          label="Selling price"
          kind="money"
          unit={currency}
          readOnly={!canBill}
          hint={canBill ? taxHint : 'Set by an advisor.'}
        />
      </FieldRow>
      {canBill && markupPct !== null && Boolean(locationId) && (
        <PriceProposalRow
          markupPct={markupPct}
          costFieldName="cost"
          priceFieldName="price"
          query={{ locationId }}
        />
      )}
      <FieldRow>
        {!part && (
          <TextField
            control={control}
            name="qty"
            label="In stock now"
            kind="decimal"
            placeholder="0"
          />
        )}
        <TextField
          control={control}
          name="minQty"
          label="Minimum level"
          kind="decimal"
          placeholder="No alert"
          hint="Alerts at or below this."
        />
      </FieldRow>
      <MoreFields
        summary="Barcode, shelf"
        fieldNames={['barcode', 'shelf']}
        isInitiallyExpanded={Boolean(barcode ?? part?.barcode ?? part?.shelf)}
      >
        <BarcodeField control={control} name="barcode" label="Barcode" format={PART_FORMAT} />
        <TextField control={control} name="shelf" label="Shelf" kind="code" placeholder="e.g. B3" />
      </MoreFields>
    </FormContent>
  );
}

export function NewPartScreen({
  route,
}: StaticScreenProps<{ barcode?: string } | undefined>): ReactElement {
  const createPart = useCreatePart();
  const location = useSelectedLocation();
  return (
    <Screen header={<ScreenHeader title="Add a part" subtitle={location?.name} />}>
      <PartForm barcode={route.params?.barcode} onSubmit={createPart} />
    </Screen>
  );
}

export function EditPartScreen({ route }: StaticScreenProps<{ partId: string }>): ReactElement {
  const query = usePart(route.params.partId);
  const updatePart = useUpdatePart(route.params.partId);
  return (
    <Screen header={<ScreenHeader title="Edit part" subtitle={query.data?.locationName} />}>
      <QueryState query={query} shape="form">
        {(part) => (
          <PartForm
            part={part}
            onSubmit={({ locationId: _locationId, ...update }) => updatePart(update)}
          />
        )}
      </QueryState>
    </Screen>
  );
}

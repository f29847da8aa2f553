import type { ReactElement } from 'react';
import type { DirectoryLocation } from '@/api/schema.generated';
import { FormContent } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import type { AppForm } from '@/components/form/use-app-form';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { VehicleIdentityFields } from '@/components/vehicles/vehicle-fields';
import { formatDateAtTime } from '@/lib/dates';
import { MAX_LONG_TEXT_LENGTH } from '@/lib/field-schemas';
import type { GuestValues, VisitValues } from './guest-schemas';

interface DetailsStepProps {
  form: AppForm<GuestValues>;
  visitForm: AppForm<VisitValues>;
  location: DirectoryLocation;
  onChangeVisit: () => void;
}

export function DetailsStep({
  form,
  visitForm,
  location,
  onChangeVisit,
}: DetailsStepProps): ReactElement {
  const { control } = form;
  const { serviceId, start } = visitForm.getValues();
  const service = location.services.find(({ id }) => id === serviceId);
  return (
    <FormContent form={form} submitLabel="Text me a code">
      <ListCard>
        <ListRow
          title={formatDateAtTime(start, location.timeZone)}
          subtitle={service?.name ?? 'Something else'}
          control={
            <Button
              label="Change"
              accessibilityLabel="Change service or time"
              variant="secondary"
              isCompact
              onPress={onChangeVisit}
            />
          }
        />
      </ListCard>
      <Section title="Your details">
        <TextField control={control} name="name" label="Name" kind="name" autoComplete="name" />
        <TextField
          control={control}
          name="phone"
          label="Mobile phone"
          kind="phone"
          autoComplete="tel"
          hint="For your code, and texts about this visit."
        />
      </Section>
      <Section title="Your vehicle">
        <VehicleIdentityFields />
      </Section>
      {service && (
        <TextField
          control={visitForm.control}
          name="note"
          label="Note (optional)"
          kind="multiline"
          maxLength={MAX_LONG_TEXT_LENGTH}
          placeholder="Anything the garage should know?"
        />
      )}
    </FormContent>
  );
}

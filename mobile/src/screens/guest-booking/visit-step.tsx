import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { DirectoryLocation } from '@/api/schema.generated';
import { SlotField } from '@/components/bookings/slot-picker';
import { FormContent } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import type { AppForm } from '@/components/form/use-app-form';
import { Text } from '@/components/ui/text';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { formatDateAtTime } from '@/lib/dates';
import { getListedServiceId, UNLISTED_SERVICE_ID } from '../owner/bookings/booking-schema';
import { ServiceChoice } from '../owner/bookings/service-choice';
import type { VisitValues } from './guest-schemas';

interface VisitStepProps {
  form: AppForm<VisitValues>;
  location: DirectoryLocation;
}

export function VisitStep({ form, location }: VisitStepProps): ReactElement {
  const { control } = form;
  const { timeZone } = location;
  const isNarrowWindow = useIsNarrowWindow();
  const [serviceId, start] = useWatch({ control, name: ['serviceId', 'start'] });
  return (
    <FormContent
      form={form}
      submitLabel={
        start && !isNarrowWindow ? `Continue with ${formatDateAtTime(start, timeZone)}` : 'Continue'
      }
    >
      <ServiceChoice location={location} title="Book a visit" />
      {serviceId === UNLISTED_SERVICE_ID && (
        <TextField
          control={control}
          name="note"
          label="Note"
          kind="multiline"
          placeholder="What does your vehicle need?"
        />
      )}
      <SlotField
        control={control}
        name="start"
        isClearedWhenTaken
        locationId={location.id}
        timeZone={timeZone}
        serviceId={getListedServiceId(serviceId)}
      />
      <Text variant="caption" isCentered>
        No account needed. We’ll text you a code.
      </Text>
    </FormContent>
  );
}

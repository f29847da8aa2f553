import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { hasErrorCode } from '@/api/api-error';
import { useDirectoryLocation } from '@/api/directory';
import { SlotField } from '@/components/bookings/slot-picker';
import { FormContent } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import type { AppForm } from '@/components/form/use-app-form';
import { ListCard } from '@/components/ui/card';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { StateMessage } from '@/components/ui/state-message';
import { type BookingValues, clearGarage } from './booking-schema';
import { formatRequestLabel } from './booking-messages';
import { LocationChoice } from './location-choice';
import { ServiceChoice } from './service-choice';
import { VehicleChoice } from './vehicle-choice';

interface BookingFormProps {
  form: AppForm<BookingValues>;
  locationId: string;
}

export function BookingForm({ form, locationId }: BookingFormProps): ReactElement {
  const { control } = form;
  const query = useDirectoryLocation(locationId);
  const [start, serviceId] = useWatch({ control, name: ['start', 'serviceId'] });
  if (hasErrorCode(query.error, 'NOT_FOUND')) {
    return (
      <Screen header={<ScreenHeader title="Book a visit" />}>
        <StateMessage
          icon="store-slash"
          title="No longer taking bookings"
          message="This location has closed or left Baylight."
          action={{
            label: 'Choose another garage',
            onPress: () => clearGarage(form.setValue),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={<ScreenHeader title="Book a visit" subtitle={query.data?.garageName} />}>
      <QueryState query={query}>
        {(location) => (
          <FormContent
            form={form}
            submitLabel={start ? formatRequestLabel(start, location.timeZone) : 'Request booking'}
          >
            <ListCard>
              <VehicleChoice />
              <LocationChoice location={location} />
            </ListCard>
            <ServiceChoice location={location} />
            <SlotField
              control={control}
              name="start"
              isClearedWhenTaken
              locationId={location.id}
              timeZone={location.timeZone}
              serviceId={location.services.find(({ id }) => id === serviceId)?.id}
            />
            <TextField
              control={control}
              name="note"
              label="Note"
              kind="multiline"
              placeholder="Anything the garage should know?"
            />
          </FormContent>
        )}
      </QueryState>
    </Screen>
  );
}

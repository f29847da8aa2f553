import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCreateLocation, useUpdateLocation } from '@/api/locations';
import type { Location } from '@/api/schema.generated';
import { useAppForm } from '@/components/form/use-app-form';
import { MissingRecordMessage } from '@/components/garage/missing-record-message';
import { useGarageLocation } from '@/components/garage/use-garage-locations';
import { createLocationInput } from '@/components/locations/location-schema';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useCurrentGarage } from '@/context/account-context';
import { useCurrentTime } from '@/hooks/use-current-time';
import { showSuccessToast } from '@/lib/toasts';
import { LocationForm } from './location-form';
import { createLocationValues, locationFormSchema } from './location-form-schema';
import { LocationMenu } from './location-menu';
import { ScheduleConflictsButton } from './schedule-conflicts-button';

/** Starts with the country, schedule and taxes of the first location. */
export function NewLocationScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const [firstLocation] = useCurrentGarage().locations;
  const createLocation = useCreateLocation();
  const form = useAppForm({
    schema: locationFormSchema,
    defaultValues: {
      ...(firstLocation && createLocationValues(firstLocation, now)),
      name: '',
      address: '',
      town: '',
      postcode: '',
      phone: '',
      timeZone: '',
      closureDates: [],
    },
    onSubmit: (values) =>
      createLocation({ ...createLocationInput(values), timeZone: values.timeZone || undefined }),
    onSuccess() {
      showSuccessToast('Location added');
      navigation.goBack();
    },
  });
  return (
    <Screen header={<ScreenHeader title="Add a location" />}>
      <LocationForm form={form} />
    </Screen>
  );
}

function EditLocationForm({ location }: { location: Location }): ReactElement {
  const navigation = useNavigation();
  const updateLocation = useUpdateLocation(location.id);
  const serverValues = createLocationValues(location, useCurrentTime());
  const form = useAppForm({
    schema: locationFormSchema,
    defaultValues: serverValues,
    serverValues,
    // An unchanged time zone is omitted, so that it follows a changed town.
    onSubmit: ({ timeZone, ...values }) =>
      updateLocation({
        ...createLocationInput(values),
        ...(timeZone !== location.timeZone && { timeZone }),
      }),
    onSuccess({ id, conflictCount }) {
      showSuccessToast('Location saved');
      navigation.dispatch(
        conflictCount > 0
          ? StackActions.replace('ScheduleConflicts', { locationId: id })
          : StackActions.pop(),
      );
    },
  });
  return <LocationForm form={form} location={location} />;
}

export function EditLocationScreen({
  route,
}: StaticScreenProps<{ locationId: string }>): ReactElement {
  const location = useGarageLocation(route.params.locationId);
  const header = (
    <ScreenHeader
      title="Edit location"
      subtitle={location?.name}
      actions={location && <LocationMenu location={location} />}
    >
      {location && <ScheduleConflictsButton locationId={location.id} />}
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      {location ? (
        <EditLocationForm location={location} />
      ) : (
        <MissingRecordMessage
          icon="magnifying-glass"
          title="We can’t find that"
          message="This location isn’t part of your garage."
        />
      )}
    </Screen>
  );
}

import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useCreateJob } from '@/api/jobs';
import { useStaff } from '@/api/staff';
import { ChipsField } from '@/components/form/choice-fields';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { Section } from '@/components/ui/section';
import { BLANK_VEHICLE } from '@/components/vehicles/vehicle-schema';
import { useCurrentGarage, useCurrentUser } from '@/context/account-context';
import { useGarageCountryCode, useSelectedLocation } from '@/hooks/use-selected-location';
import { showSuccessToast } from '@/lib/toasts';
import { ExistingCustomerSections } from './existing-customer-sections';
import { createJobInput, createJobSchema } from './job-schema';
import { NewCustomerSections } from './new-customer-sections';

export function NewJobScreen({
  route,
}: StaticScreenProps<{ customerId?: string } | undefined>): ReactElement {
  const navigation = useNavigation();
  const { staff } = useCurrentUser();
  const { locations } = useCurrentGarage();
  const selectedLocation = useSelectedLocation();
  const countryCode = useGarageCountryCode();
  const { data: staffMembers = [] } = useStaff();
  const createJob = useCreateJob();
  const [customerSearchText, setCustomerSearchText] = useState('');

  const form = useAppForm({
    schema: createJobSchema(countryCode),
    defaultValues: {
      ...BLANK_VEHICLE,
      locationId: selectedLocation?.id,
      customerId: route.params?.customerId ?? null,
      vehicleId: null,
      mechanicId: staff?.role === 'mechanic' ? staff.id : null,
      name: '',
      phone: '',
      complaint: '',
    },
    onSubmit: (values) => createJob(createJobInput(values)),
    onSuccess(job) {
      showSuccessToast(`${job.number} opened`);
      navigation.dispatch(StackActions.replace('JobCard', { jobId: job.id }));
    },
  });
  const { control, setValue } = form;
  const [locationId, customerId, mechanicId] = useWatch({
    control,
    name: ['locationId', 'customerId', 'mechanicId'],
  });

  function selectCustomer(id: string | null, searchText = ''): void {
    setCustomerSearchText(searchText);
    setValue('vehicleId', null);
    setValue('customerId', id);
  }

  const mechanicOptions = staffMembers
    .filter((member) => member.locationIds.includes(locationId))
    .map((member) => ({ value: member.id, label: member.name }));

  // Choosing another location hides the selected mechanic's chip if they do not work there.
  const isMechanicUnavailable = staffMembers.some(
    (member) => member.id === mechanicId && !member.locationIds.includes(locationId),
  );
  useEffect(() => {
    if (isMechanicUnavailable) {
      setValue('mechanicId', null);
    }
  }, [isMechanicUnavailable, setValue]);

  return (
    <FormScreen
      title="New job card"
      subtitle={selectedLocation?.name}
      form={form}
      submitLabel="Open job card"
    >
      {!selectedLocation && (
        <ChipsField
          control={control}
          name="locationId"
          label="Location"
          options={locations.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {customerId ? (
        <ExistingCustomerSections
          customerId={customerId}
          searchText={customerSearchText}
          onClearCustomer={() => selectCustomer(null)}
        />
      ) : (
        <NewCustomerSections onSelectCustomer={selectCustomer} />
      )}
      <Section title="Work">
        <TextField
          control={control}
          name="complaint"
          label="What the customer reported"
          kind="multiline"
        />
        <ChipsField
          control={control}
          name="mechanicId"
          label="Mechanic"
          options={[{ value: null, label: 'Decide later' }, ...mechanicOptions]}
        />
      </Section>
    </FormScreen>
  );
}

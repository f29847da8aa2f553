import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useCustomerVehicle } from '@/api/customer-vehicles';
import { useEditJob, useJob } from '@/api/jobs';
import type { Job } from '@/api/schema.generated';
import { ChipsField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { FormContent } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { StateMessage } from '@/components/ui/state-message';
import { UNIT_OPTIONS } from '@/components/vehicles/vehicle-fields';
import { colors } from '@/constants/theme';
import { showSuccessToast } from '@/lib/toasts';
import { createJobEditSchema, createJobUpdate } from './job-edit-schema';
import { JobPartyFields } from './job-party-fields';
import { useEditConfirmation } from './use-edit-confirmation';

function JobEditForm({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const editJob = useEditJob(job.id);
  const { customerId, vehicleId, odometerIn, odometerUnit } = job;
  const defaultValues = { customerId, vehicleId: vehicleId ?? '', odometerIn, odometerUnit };
  const form = useAppForm({
    schema: createJobEditSchema(job),
    defaultValues,
    serverValues: defaultValues,
    confirmSubmission: useEditConfirmation(job),
    onSubmit: (values) => editJob(createJobUpdate(job, values)),
    onSuccess() {
      showSuccessToast(`${job.number} updated`);
      navigation.goBack();
    },
  });
  const { control } = form;
  const selectedIds = useWatch({ control, name: ['customerId', 'vehicleId'] });
  const { query, customer, vehicle } = useCustomerVehicle(...selectedIds);
  return (
    <FormContent form={form} submitLabel="Save changes">
      <QueryState query={query} isInline>
        {() =>
          customer && <JobPartyFields job={job} customer={customer} selectedVehicle={vehicle} />
        }
      </QueryState>
      <FieldRow>
        <TextField control={control} name="odometerIn" label="Odometer on arrival" kind="integer" />
        <ChipsField control={control} name="odometerUnit" label="Unit" options={UNIT_OPTIONS} />
      </FieldRow>
    </FormContent>
  );
}

export function EditJobScreen({ route }: StaticScreenProps<{ jobId: string }>): ReactElement {
  const navigation = useNavigation();
  const query = useJob(route.params.jobId);
  const invoice = query.data?.invoice;
  return (
    <Screen header={<ScreenHeader title="Edit job" subtitle={query.data?.number} />}>
      <QueryState query={query} shape="form">
        {(job) =>
          invoice ? (
            <StateMessage
              icon="lock"
              color={colors.textMuted}
              title="This job is invoiced"
              message={`To change its customer, vehicle or odometer, an admin must first void ${invoice.number}.`}
              action={{
                label: 'View invoice',
                variant: 'secondary',
                onPress: () => navigation.navigate('Invoice', { invoiceId: invoice.id }),
              }}
            />
          ) : (
            <JobEditForm job={job} />
          )
        }
      </QueryState>
    </Screen>
  );
}

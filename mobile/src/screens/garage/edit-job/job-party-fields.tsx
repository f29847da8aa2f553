import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import type { Customer, Job, Vehicle } from '@/api/schema.generated';
import { FieldError } from '@/components/form/field-frame';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { RadioRow } from '@/components/ui/radio-row';
import { Section } from '@/components/ui/section';
import { InitialsTile } from '@/components/ui/tiles';
import { CustomerVehicleList } from '@/components/vehicles/customer-vehicle-list';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { colors } from '@/constants/theme';
import { useCanBill } from '@/context/account-context';
import { formatPhone } from '@/lib/phone';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import { CustomerPickerSheet } from './customer-picker-sheet';
import { DepositMoveField } from './deposit-move-field';
import { isDepositChoiceRequired, type JobEditValues } from './job-edit-schema';

const DIRTY_OPTIONS = { shouldDirty: true };

interface JobPartyFieldsProps {
  job: Job;
  customer: Customer;
  selectedVehicle?: Vehicle;
}

/** The customer and vehicle of `job`. `customer` is the one that the form has selected. */
export function JobPartyFields({
  job,
  customer,
  selectedVehicle,
}: JobPartyFieldsProps): ReactElement {
  const canBill = useCanBill();
  const navigation = useNavigation();
  const { control, setValue } = useFormContext<JobEditValues>();
  const { field, fieldState } = useController({ control, name: 'vehicleId' });
  const { value: vehicleId, onChange: setVehicleId } = field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const jobVehicle = { ...job.vehicle, id: job.vehicleId, odometerUnit: job.odometerUnit };
  const isCustomerChanged = customer.id !== job.customerId;

  function selectVehicle({ id, odometerUnit }: typeof jobVehicle): void {
    setVehicleId(id);
    setValue('odometerUnit', odometerUnit, DIRTY_OPTIONS);
  }

  function selectCustomer(customerId: string): void {
    setIsPickerOpen(false);
    setValue('customerId', customerId, DIRTY_OPTIONS);
    if (customerId === job.customerId) {
      selectVehicle(jobVehicle);
    } else {
      // No default: `jobVehicle` can be the previous customer's own, and would be disclosed.
      setValue('vehicleId', '', DIRTY_OPTIONS);
    }
  }

  return (
    <>
      <Section title="Customer">
        <ListCard>
          <ListRow
            title={customer.name}
            subtitle={customer.phone && formatPhone(customer.phone)}
            leading={<InitialsTile name={customer.name} />}
            control={
              <Button
                label="Change"
                accessibilityLabel="Choose another customer"
                variant="secondary"
                isCompact
                onPress={() => setIsPickerOpen(true)}
              />
            }
          />
        </ListCard>
      </Section>
      {isDepositChoiceRequired(job, customer.id) &&
        (canBill ? (
          <DepositMoveField job={job} customer={customer} />
        ) : (
          <Banner
            icon="lock"
            color={colors.warning}
            message="This job has a deposit. Ask an advisor or admin to change its customer."
          />
        ))}
      <Section
        title="Vehicle"
        action={{
          label: 'Add vehicle',
          onPress: () => navigation.navigate('CustomerVehicle', { customerId: customer.id }),
        }}
      >
        <CustomerVehicleList customer={customer} selectedVehicle={selectedVehicle} isPicker>
          {(vehicles) => (
            <View role="radiogroup" aria-label="Vehicle">
              <ListCard>
                {[jobVehicle, ...vehicles.filter(({ id }) => id !== job.vehicleId)].map(
                  (vehicle) => (
                    <RadioRow
                      key={vehicle.id}
                      title={formatVehicleName(vehicle)}
                      subtitle={joinDetails(
                        vehicle.plate,
                        isCustomerChanged && vehicle === jobVehicle && 'goes with the job',
                      )}
                      trailing={<VehicleDrawing vehicle={vehicle} width={60} />}
                      isSelected={vehicle.id === vehicleId}
                      onPress={() => selectVehicle(vehicle)}
                    />
                  ),
                )}
              </ListCard>
            </View>
          )}
        </CustomerVehicleList>
        <FieldError message={fieldState.error?.message} />
      </Section>
      {isPickerOpen && (
        <CustomerPickerSheet onSelect={selectCustomer} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useCustomerVehicle } from '@/api/customer-vehicles';
import { useCustomer } from '@/api/customers';
import type { Customer } from '@/api/schema.generated';
import { formatOptionalPhone } from '@/components/customers/contact-rules';
import { UnreachableBanner } from '@/components/customers/unreachable-banner';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { InitialsTile } from '@/components/ui/tiles';
import { CustomerVehicleList } from '@/components/vehicles/customer-vehicle-list';
import type { IntakeValues } from './intake-schema';
import { NewVehicleFields } from './new-vehicle-fields';
import { OdometerField } from './odometer-field';
import { OpenJobWarning } from './open-job-warning';
import { useDefaultVehicle } from './use-default-vehicle';
import { VehicleOptions } from './vehicle-options';

interface VehicleOptionProps {
  /** The search that found the customer, which may be part of a plate. */
  searchText: string;
  hasOdometer: boolean;
  /** Replaces `NewVehicleFields`. */
  newVehicleFields?: ReactElement;
  /** Preselects no stored vehicle, because a quote's `vehicleDescription` may denote another one. */
  isVehicleChoiceRequired?: boolean;
}

interface VehicleChoiceProps extends VehicleOptionProps {
  customer: Customer;
  isCustomerFixed: boolean;
}

function VehicleChoice({
  customer,
  searchText,
  hasOdometer,
  newVehicleFields,
  isVehicleChoiceRequired,
  isCustomerFixed,
}: VehicleChoiceProps): ReactElement {
  const { control } = useFormContext<IntakeValues>();
  const vehicleId = useWatch({ control, name: 'vehicleId' });
  const { vehicle } = useCustomerVehicle(customer.id, vehicleId);
  useDefaultVehicle(customer, searchText, isVehicleChoiceRequired);

  return (
    <>
      {(customer.activeVehicleCount > 0 || vehicle) && (
        <CustomerVehicleList customer={customer} selectedVehicle={vehicle} isPicker>
          {(vehicles) => <VehicleOptions vehicles={vehicles} />}
        </CustomerVehicleList>
      )}
      {vehicleId === null &&
        (newVehicleFields ?? (
          <NewVehicleFields hasOdometer={hasOdometer} isCustomerFixed={isCustomerFixed} />
        ))}
      {vehicle && hasOdometer && (
        <>
          <OpenJobWarning customerId={customer.id} vehicleId={vehicle.id} />
          <OdometerField vehicle={vehicle} />
        </>
      )}
    </>
  );
}

interface ExistingCustomerSectionsProps extends VehicleOptionProps {
  customerId: string;
  /** Absent when the customer is fixed. */
  onClearCustomer?: () => void;
}

export function ExistingCustomerSections({
  customerId,
  onClearCustomer,
  ...vehicleProps
}: ExistingCustomerSectionsProps): ReactElement {
  const query = useCustomer(customerId);
  return (
    <QueryState query={query} isInline>
      {(customer) => (
        <>
          <ListCard>
            <ListRow
              title={customer.name}
              subtitle={formatOptionalPhone(customer.phone ?? customer.alternatePhone)}
              leading={<InitialsTile name={customer.name} />}
              control={
                onClearCustomer && (
                  <Button
                    label="Change"
                    accessibilityLabel="Change customer"
                    variant="secondary"
                    isCompact
                    onPress={onClearCustomer}
                  />
                )
              }
            />
          </ListCard>
          <UnreachableBanner reason={customer.unreachableReason} />
          <VehicleChoice customer={customer} {...vehicleProps} isCustomerFixed={!onClearCustomer} />
        </>
      )}
    </QueryState>
  );
}

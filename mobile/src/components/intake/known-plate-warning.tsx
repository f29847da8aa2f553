import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useVehicleSearch } from '@/api/customers';
import type { VehicleMatch } from '@/api/schema.generated';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { colors } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import type { IntakeValues } from './intake-schema';

/** Lists the garage's vehicles that have the form's `plate`, and offers to select one. */
export function KnownPlateWarning({
  isCustomerFixed,
}: {
  isCustomerFixed?: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const { control, setValue } = useFormContext<IntakeValues>();
  const customerId = useWatch({ control, name: 'customerId' });
  const plate = useDebouncedValue(useWatch({ control, name: 'plate' }).trim());
  const query = useVehicleSearch({ plate }, { enabled: plate !== '' });
  if (query.isPlaceholderData || !query.data?.length) {
    return null;
  }

  function selectVehicle(match: VehicleMatch): void {
    setValue('vehicleId', match.id);
    setValue('customerId', match.customerId);
  }

  return (
    <>
      <Banner
        icon="alert-triangle"
        color={colors.warning}
        message="You already have this plate. If the vehicle was sold, open it to transfer it."
      />
      <ListCard>
        {query.data.map((match) => (
          <ListRow
            key={match.id}
            title={formatVehicleName(match.vehicle)}
            subtitle={joinDetails(match.isArchived && 'Archived', match.customerName)}
            control={
              (!isCustomerFixed || match.customerId === customerId) && (
                <Button
                  label="Use"
                  accessibilityLabel={`Use the vehicle of ${match.customerName}`}
                  variant="tinted"
                  isCompact
                  onPress={() => selectVehicle(match)}
                />
              )
            }
            onPress={() =>
              navigation.navigate('GarageVehicle', {
                customerId: match.customerId,
                vehicleId: match.id,
              })
            }
          />
        ))}
      </ListCard>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Customer } from '@/api/schema.generated';
import { ListCard } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { VehicleRow } from '@/components/vehicles/vehicle-row';
import { formatPhone } from '@/lib/phone';
import { startPhoneCall } from '@/platform/phone-call';

function describeUpdateChannel({
  linkedUserId,
  isSmsRefused,
  isPhoneUnconfirmed,
}: Customer): string {
  if (isPhoneUnconfirmed) {
    return 'Number not confirmed';
  }
  if (linkedUserId) {
    return 'Follows jobs in the app';
  }
  return isSmsRefused ? 'Does not want SMS' : 'Gets updates by SMS';
}

/** The customer's contact details and vehicles. */
export function CustomerOverview({ customer }: { customer: Customer }): ReactElement {
  const navigation = useNavigation();
  const { id: customerId, phone, email, address, vehicles } = customer;
  return (
    <>
      <ListCard>
        <ListRow
          title={formatPhone(phone)}
          subtitle={describeUpdateChannel(customer)}
          leading={<IconTile icon="mobile-screen" />}
          control={<IconButton icon="phone" label="Call" onPress={() => startPhoneCall(phone)} />}
        />
        {email !== null && <ListRow title={email} leading={<IconTile icon="envelope" />} />}
        {address !== null && <ListRow title={address} leading={<IconTile icon="location-dot" />} />}
      </ListCard>
      <Section
        title="Vehicles"
        action={{
          label: 'Add vehicle',
          onPress: () => navigation.navigate('CustomerVehicle', { customerId }),
        }}
      >
        <ListCard>
          {vehicles.length === 0 && (
            <ListRow title="No vehicles yet" leading={<VehicleDrawing width={60} />} />
          )}
          {vehicles.map((vehicle) => (
            <VehicleRow
              key={vehicle.id}
              vehicle={vehicle}
              onPress={() =>
                navigation.navigate('CustomerVehicle', { customerId, vehicleId: vehicle.id })
              }
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}

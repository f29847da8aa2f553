import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePhoneConflicts } from '@/api/merges';
import type { Customer } from '@/api/schema.generated';
import { UnreachableBanner } from '@/components/customers/unreachable-banner';
import { Banner } from '@/components/ui/banner';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { VehicleRow } from '@/components/vehicles/vehicle-row';
import { colors } from '@/constants/theme';
import { PhoneConflictRow } from '../merges/phone-conflict-row';
import { ContactCard } from './contact-card';

/** The customer's contact details and vehicles. */
export function CustomerOverview({ customer }: { customer: Customer }): ReactElement {
  const navigation = useNavigation();
  const { id: customerId, vehicles } = customer;
  const { data: conflicts = [] } = usePhoneConflicts(customerId);
  const activeFirstVehicles = [...vehicles].sort(
    (first, second) => Number(first.isArchived) - Number(second.isArchived),
  );
  return (
    <>
      {customer.isArchived && (
        <Banner
          icon="archive"
          color={colors.textMuted}
          message="Archived. A new job or booking restores this customer."
        />
      )}
      <UnreachableBanner reason={customer.unreachableReason} />
      {conflicts.length > 0 && (
        <ListCard>
          {conflicts.map((conflict) => (
            <PhoneConflictRow key={conflict.customerId} conflict={conflict} />
          ))}
        </ListCard>
      )}
      <ContactCard customer={customer} />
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
          {activeFirstVehicles.map((vehicle) => (
            <VehicleRow
              key={vehicle.id}
              vehicle={vehicle}
              onPress={() =>
                navigation.navigate('GarageVehicle', { customerId, vehicleId: vehicle.id })
              }
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}

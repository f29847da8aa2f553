import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useJobs } from '@/api/jobs';
import type { Customer } from '@/api/schema.generated';
import { JobRow } from '@/components/jobs/job-row';
import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { StateMessage } from '@/components/ui/state-message';
import { CustomerVehicleList } from '@/components/vehicles/customer-vehicle-list';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { VehicleRow } from '@/components/vehicles/vehicle-row';

/** The customer's vehicles and open jobs. */
export function VehiclesSegment({ customer }: { customer: Customer }): ReactElement {
  const navigation = useNavigation();
  const { id: customerId, vehicleCount } = customer;
  const { data: jobs = [] } = useJobs({ customerId });
  const openJobs = jobs.filter((job) => job.isOpen);
  const addVehicleAction = {
    label: 'Add vehicle',
    onPress: () => navigation.navigate('CustomerVehicle', { customerId }),
  };
  if (vehicleCount === 0) {
    return (
      <StateMessage
        drawing={<VehicleDrawing width={200} />}
        title="No vehicles yet"
        message="Add one now, or on the first job card."
        action={{ ...addVehicleAction, icon: 'plus', variant: 'tinted' }}
      />
    );
  }
  return (
    <>
      <Section title="Vehicles" action={addVehicleAction}>
        <CustomerVehicleList customer={customer}>
          {(vehicles) =>
            vehicles.length > 0 && (
              <ListCard>
                {vehicles.map((vehicle) => (
                  <VehicleRow
                    key={vehicle.id}
                    vehicle={vehicle}
                    onPress={() =>
                      navigation.navigate('GarageVehicle', { customerId, vehicleId: vehicle.id })
                    }
                  />
                ))}
              </ListCard>
            )
          }
        </CustomerVehicleList>
      </Section>
      {openJobs.length > 0 && (
        <Section title="In the workshop">
          <ListCard>
            {openJobs.map((job) => (
              <JobRow key={job.id} job={job} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

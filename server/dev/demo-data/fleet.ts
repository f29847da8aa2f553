import type { Staff } from '../../src/common/access/session.js';
import { CustomersService } from '../../src/customers/customers.service.js';
import type { DevApp } from '../create-dev-app.js';
import { addVehicle, type DemoVehicle } from './customers.js';

const FLEET_CUSTOMER = {
  name: 'Lakeshore Couriers',
  phone: '+14165550170',
  address: '310 Lake Shore Blvd E, Toronto',
  paymentTermsDays: 30,
};

const VAN = {
  year: 2021,
  make: 'Ford',
  model: 'Transit',
  bodyType: 'van',
  paintColor: 'white',
} as const;

/** One job per vehicle. The unpaid ones cover three ageing periods. */
const FLEET_JOBS = [
  { plate: 'AX48203', odometer: 131_900, ageInDays: 96, isPaid: true },
  { plate: 'AX48205', odometer: 97_310, ageInDays: 82, isPaid: true },
  { plate: 'AX48207', odometer: 124_060, ageInDays: 68, isPaid: false },
  { plate: 'AX48211', odometer: 117_580, ageInDays: 39, isPaid: false },
  { plate: 'AX48215', odometer: 88_740, ageInDays: 11, isPaid: false },
];

interface FleetJob {
  vehicle: DemoVehicle;
  ageInDays: number;
  isPaid: boolean;
}

/** Creates a customer with payment terms and its vehicles. Returns the jobs to seed for them. */
export async function seedFleetCustomer(devApp: DevApp, staff: Staff): Promise<FleetJob[]> {
  const { id } = await devApp.app.get(CustomersService).createCustomer(staff, FLEET_CUSTOMER);
  const fleetJobs: FleetJob[] = [];
  for (const { plate, odometer, ...job } of FLEET_JOBS) {
    const vehicle = await addVehicle(devApp, staff, id, { ...VAN, plate, odometer });
    fleetJobs.push({ ...job, vehicle });
  }
  return fleetJobs;
}

import type { Staff } from '../../src/common/access/session.js';
import { CustomersService } from '../../src/customers/customers.service.js';
import { CustomerVehiclesService } from '../../src/customers/vehicles/customer-vehicles.service.js';
import { OwnVehiclesService } from '../../src/customers/vehicles/own-vehicles.service.js';
import type { VehicleInput } from '../../src/customers/vehicles/vehicles.schemas.js';
import type { DevApp } from '../create-dev-app.js';
import { createAccount, DEMO_ACCOUNTS } from './accounts.js';

/** A garage's vehicle row. */
export interface DemoVehicle {
  vehicleId: string;
  customerId: string;
  odometer: number;
}

export interface DemoCustomers {
  ownerUserId: string;
  ownerCivic: DemoVehicle;
  ownerRav4: DemoVehicle;
  walkInVehicles: DemoVehicle[];
}

const CIVIC: VehicleInput = {
  plate: 'CKTR482',
  year: 2019,
  make: 'Honda',
  model: 'Civic',
  odometer: 80_460,
  bodyType: 'sedan',
  paintColor: 'blue',
};
const RAV4: VehicleInput = {
  plate: 'BXLM207',
  year: 2016,
  make: 'Toyota',
  model: 'RAV4',
  odometer: 130_000,
  bodyType: 'suv',
  paintColor: 'silver',
};

type WalkIn = [
  name: string,
  plate: string,
  year: number,
  make: string,
  model: string,
  bodyType: VehicleInput['bodyType'],
  paintColor: VehicleInput['paintColor'],
];

const WALK_INS: WalkIn[] = [
  ['Noor Haddad', 'AYDP930', 2021, 'Subaru', 'Outback', 'suv', 'green'],
  ['Chris Lam', 'BRWN115', 2014, 'Volkswagen', 'Golf', 'hatchback', 'yellow'],
  ['Priya Nair', 'CFHT264', 2020, 'Mazda', 'CX-5', 'suv', 'red'],
  ['Tom Becker', 'AX48213', 2018, 'Ford', 'F-150', 'pickup', 'red'],
  ['Lena Ortiz', 'CMZE771', 2022, 'Kia', 'Soul', 'hatchback', 'orange'],
  ['Émile Gagnon', 'BTKA508', 2017, 'Hyundai', 'Elantra', 'sedan', 'gray'],
  ['Hannah Weiss', '7H4K2', 2023, 'Yamaha', 'MT-07', 'motorcycle', 'blue'],
  ['Marcus Bell', 'BJRE642', 2015, 'BMW', '328i', 'sedan', 'black'],
  ['Sofia Romano', 'CAXW917', 2019, 'Nissan', 'Rogue', 'suv', 'brown'],
  ['Dovercourt Plumbing', 'BA90476', 2020, 'Ford', 'Transit', 'van', 'white'],
  ['Ravi Menon', 'CDNL408', 2020, 'Toyota', 'Camry', 'sedan', 'silver'],
  ['Claire Dufour', 'BWSA726', 2016, 'Mini', 'Cooper', 'hatchback', 'green'],
  ['Jamal Carter', 'CHBE152', 2019, 'Audi', 'A4', 'sedan', 'black'],
  ['Ingrid Berg', 'CPTM847', 2021, 'Volvo', 'XC60', 'suv', 'blue'],
  ['Luis Moreno', 'AZ31659', 2017, 'Ram', '1500', 'pickup', 'gray'],
  ['Aisha Bello', 'CLRV305', 2022, 'Hyundai', 'Tucson', 'suv', 'brown'],
  ['Fatima Rahman', 'CRSY120', 2021, 'Chevrolet', 'Equinox', 'suv', 'white'],
  ['Owen Price', 'BEHV854', 2013, 'Jeep', 'Wrangler', 'suv', 'yellow'],
  ['Daniel Cho', 'BZPN386', 2018, 'Honda', 'CR-V', 'suv', 'gray'],
  ['Mei Tanaka', 'CJUB593', 2022, 'Lexus', 'NX 350', 'suv', 'silver'],
];

export async function addVehicle(
  { app }: DevApp,
  staff: Staff,
  customerId: string,
  input: VehicleInput,
): Promise<DemoVehicle> {
  const vehicle = await app.get(CustomerVehiclesService).createVehicle(staff, customerId, input);
  return { vehicleId: vehicle.id, customerId, odometer: input.odometer };
}

/** Creates `customerCount` customers without an account, each with one vehicle. */
export async function seedWalkInCustomers(
  devApp: DevApp,
  staff: Staff,
  customerCount = WALK_INS.length,
): Promise<DemoVehicle[]> {
  const vehicles: DemoVehicle[] = [];
  for (const [index, walkIn] of WALK_INS.slice(-customerCount).entries()) {
    const [name, plate, year, make, model, bodyType, paintColor] = walkIn;
    const { id } = await devApp.app
      .get(CustomersService)
      .createCustomer(staff, { name, phone: `+14165550${120 + index}` });
    const odometer = (2025 - year) * 14_310 + index * 137;
    const input = { plate, year, make, model, odometer, bodyType, paintColor };
    vehicles.push(await addVehicle(devApp, staff, id, input));
  }
  return vehicles;
}

export async function seedCustomers(devApp: DevApp, staff: Staff): Promise<DemoCustomers> {
  const { app } = devApp;
  const ownerUserId = await createAccount(devApp, DEMO_ACCOUNTS.owner, 'owner');
  await app.get(OwnVehiclesService).createVehicle({ userId: ownerUserId }, CIVIC);
  await app.get(OwnVehiclesService).createVehicle({ userId: ownerUserId }, RAV4);
  const ownerInput = { ...DEMO_ACCOUNTS.owner, address: '58 Brunswick Ave, Toronto' };
  const owner = await app.get(CustomersService).createCustomer(staff, ownerInput);

  return {
    ownerUserId,
    ownerCivic: await addVehicle(devApp, staff, owner.id, CIVIC),
    ownerRav4: await addVehicle(devApp, staff, owner.id, RAV4),
    walkInVehicles: await seedWalkInCustomers(devApp, staff),
  };
}

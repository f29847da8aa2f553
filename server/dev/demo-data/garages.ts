import type { Staff } from '../../src/common/access/session.js';
import { Database } from '../../src/common/database/database.js';
import { requireFound } from '../../src/common/errors/api-error.js';
import type { LocationInput } from '../../src/garages/locations/locations.schemas.js';
import { LocationsService } from '../../src/garages/locations/locations.service.js';
import { insertStaffMember } from '../../src/garages/staff/staff.repository.js';
import { GarageSetupService } from '../../src/workflows/garage-setup/garage-setup.service.js';
import type { DevApp } from '../create-dev-app.js';
import { createAccount, DEMO_ACCOUNTS, type DemoAccount, getStaff } from './accounts.js';
import { DEMO_HOURS } from './calendar.js';

export interface DemoLocation {
  id: string;
  mechanic: Staff;
}

export interface DemoGarage {
  admin: Staff;
  advisor: Staff;
  mainLocation: DemoLocation;
  secondLocation: DemoLocation;
}

type Address = Pick<LocationInput, 'name' | 'address' | 'postcode' | 'phone' | 'lat' | 'lng'>;

const DUPONT_STREET: Address = {
  name: 'Dupont Street',
  address: '214 Dupont St',
  postcode: 'M5R 2E6',
  phone: '+14165550110',
  lat: 43.6756,
  lng: -79.4046,
};
const QUEEN_EAST: Address = {
  name: 'Queen East',
  address: '1130 Queen St E',
  postcode: 'M4M 1K9',
  phone: '+14165550111',
  lat: 43.6622,
  lng: -79.3354,
};

const NEARBY_GARAGES: { garageName: string; adminName: string; address: Address }[] = [
  {
    garageName: 'Harbour Garage',
    adminName: 'Marta Silva',
    address: {
      name: 'Cherry Street',
      address: '9 Cherry St',
      postcode: 'M5A 3L1',
      phone: '+14165550112',
      lat: 43.6497,
      lng: -79.3566,
    },
  },
  {
    garageName: 'Junction Motor Works',
    adminName: 'Ivan Petrov',
    address: {
      name: 'Keele Street',
      address: '480 Keele St',
      postcode: 'M6N 3C9',
      phone: '+14165550113',
      lat: 43.6688,
      lng: -79.4662,
    },
  },
  {
    garageName: 'Eastend Tyre and Brake',
    adminName: 'Grace Kim',
    address: {
      name: 'Coxwell Avenue',
      address: '77 Coxwell Ave',
      postcode: 'M4L 3B1',
      phone: '+14165550114',
      lat: 43.6683,
      lng: -79.3175,
    },
  },
];

function createLocationInput(address: Address): LocationInput {
  return {
    ...address,
    town: 'Toronto',
    countryCode: 'CA',
    slotMinutes: 60,
    bays: 2,
    hours: DEMO_HOURS,
  };
}

/** Returns the admin of a new garage. */
async function createGarage(
  devApp: DevApp,
  name: string,
  account: DemoAccount,
  address: Address,
): Promise<Staff> {
  const userId = await createAccount(devApp, account, 'garage');
  const input = {
    name,
    currency: 'CAD',
    taxName: 'HST',
    taxRatePct: 13,
    location: createLocationInput(address),
  };
  await devApp.app.get(GarageSetupService).createGarage({ userId }, input);
  return getStaff(devApp, userId);
}

async function addStaffMember(
  devApp: DevApp,
  account: DemoAccount,
  membership: Pick<Staff, 'garageId' | 'role' | 'locationIds'>,
): Promise<Staff> {
  const userId = await createAccount(devApp, account, 'garage');
  await insertStaffMember(devApp.app.get(Database), { ...membership, userId });
  return getStaff(devApp, userId);
}

export async function seedMainGarage(devApp: DevApp): Promise<DemoGarage> {
  const { app } = devApp;
  const { garageId, userId, locationIds } = await createGarage(
    devApp,
    'Northside Auto',
    DEMO_ACCOUNTS.admin,
    DUPONT_STREET,
  );
  const secondLocation = await app
    .get(LocationsService)
    .addLocation(app.get(Database), garageId, createLocationInput(QUEEN_EAST));
  const admin = await getStaff(devApp, userId);

  return {
    admin,
    advisor: await addStaffMember(devApp, DEMO_ACCOUNTS.advisor, { ...admin, role: 'advisor' }),
    mainLocation: {
      id: requireFound(locationIds[0], 'location', { garageId }),
      mechanic: await addStaffMember(devApp, DEMO_ACCOUNTS.mechanic, {
        garageId,
        role: 'mechanic',
        locationIds,
      }),
    },
    secondLocation: {
      id: secondLocation.id,
      // Has access to both locations.
      mechanic: await addStaffMember(devApp, DEMO_ACCOUNTS.secondMechanic, {
        ...admin,
        role: 'mechanic',
      }),
    },
  };
}

/** Returns the admin of each garage. */
export async function seedNearbyGarages(devApp: DevApp): Promise<Staff[]> {
  const admins: Staff[] = [];
  for (const [index, { garageName, adminName, address }] of NEARBY_GARAGES.entries()) {
    const account = {
      name: adminName,
      email: `garage${index + 2}@baylight.test`,
      phone: `+1416555011${index + 5}`,
    };
    admins.push(await createGarage(devApp, garageName, account, address));
  }
  return admins;
}

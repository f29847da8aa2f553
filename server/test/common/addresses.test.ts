import { expect, it } from 'vitest';
import { FULL_LOCATION_ADDRESS } from '../../src/common/addresses.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it.each([
  ['DE', 'München', '80802', 'Ring 1, 80802 München'],
  ['DE', 'München', null, 'Ring 1, München'],
  ['CA', 'Toronto', 'M5V 2T6', 'Ring 1, Toronto M5V 2T6'],
  ['US', 'Austin', '78704', 'Ring 1, Austin, TX 78704'],
  ['US', 'Austin TX', '78704', 'Ring 1, Austin TX 78704'],
  ['US', 'Austin, Texas', null, 'Ring 1, Austin, Texas'],
])('orders the address in %s for %s and %s', async (countryCode, town, postcode, address) => {
  const row = await server.database.queryRow(
    `SELECT ${FULL_LOCATION_ADDRESS} AS address
     FROM (VALUES ('Ring 1', $1, $2, $3, 'TX')) AS locations (address, town, postcode, country_code, region)`,
    [town, postcode, countryCode],
  );

  expect(row).toEqual({ address });
});

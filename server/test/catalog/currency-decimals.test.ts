import { describe, expect, it } from 'vitest';
import { createOwnVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { requestLogEntry } from '../factories/history.js';
import { importFile } from '../factories/imports.js';
import { buildPartInput, createPart } from '../factories/parts.js';
import { buildServiceInput, createService } from '../factories/services.js';
import { signUpUser } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe.each([
  { currency: 'KWD', amount: 2.875, expectedStatus: 201, expectedPrice: 2.875 },
  { currency: 'CAD', amount: 2.875, expectedStatus: 400, expectedPrice: 2.88 },
  { currency: 'JPY', amount: 1985.5, expectedStatus: 400, expectedPrice: 1986 },
])('$amount $currency', ({ currency, amount, expectedStatus, expectedPrice }) => {
  it(`answers ${expectedStatus} as the price of a part`, async () => {
    const admin = await createGarage(server, { currency });

    const response = await admin.post('/parts').send(buildPartInput(admin, { price: amount }));

    expect(response.status).toBe(expectedStatus);
  });

  it(`answers ${expectedStatus} as the rate of a service`, async () => {
    const admin = await createGarage(server, { currency });

    const response = await admin.post('/services').send(buildServiceInput({ labourRate: amount }));

    expect(response.status).toBe(expectedStatus);
  });

  it(`answers ${expectedStatus} as the cost of a log entry`, async () => {
    const owner = await signUpUser(server);
    const vehicle = await createOwnVehicle(owner);

    const response = await requestLogEntry(owner, vehicle, { cost: amount, currency });

    expect(response.status).toBe(expectedStatus);
  });

  it(`becomes ${expectedPrice} in an import`, async () => {
    const admin = await createGarage(server, { currency });
    const content = `SKU,Name,Price\nOF-1,Oil filter,${amount}`;

    await importFile(admin, 'parts', content, { decimalSeparator: 'point' });

    expect((await readBody(admin.get('/parts'))).items).toMatchObject([{ price: expectedPrice }]);
  });
});

describe.each([
  { currency: 'JPY', labourRate: 1985, expectedPrice: 993 },
  { currency: 'KWD', labourRate: 2.875, expectedPrice: 1.438 },
])('half an hour at $labourRate $currency', ({ currency, labourRate, expectedPrice }) => {
  const input = { defaultLabourHours: 0.5, labourRate };

  it(`costs ${expectedPrice} in the catalog`, async () => {
    const admin = await createGarage(server, { currency });

    expect((await createService(admin, input)).price).toBe(expectedPrice);
  });

  it(`costs ${expectedPrice} in the directory`, async () => {
    const admin = await createGarage(server, { currency });
    await createService(admin, input);

    const { services } = await readBody(admin.get(`/locations/${admin.locationId}`));

    expect(services[0].price).toBe(expectedPrice);
  });
});

it('accepts an unchanged price that has more decimals than the currency', async () => {
  const admin = await createGarage(server);
  const { id } = await createPart(admin, { price: 30.5 });
  await readBody(admin.patch(`/garages/${admin.garage.id}`).send({ currency: 'JPY' }));

  const response = await admin.patch(`/parts/${id}`).send({ name: 'Air filter', price: 30.5 });

  expect(response.body).toMatchObject({ name: 'Air filter', price: 30.5 });
});

import { beforeEach, expect, it } from 'vitest';
import { buildVehicleInput, createCustomer } from '../../factories/customers.js';
import { sendLines } from '../../factories/estimates.js';
import { createGarage } from '../../factories/garages.js';
import { getTrackingToken } from '../../factories/jobs.js';
import { bookQuote, createAcceptedQuote, createQuote } from '../../factories/quotes.js';
import { createApiClient, readBody } from '../../support/api-client.js';
import { listSentMessages, useTestServer } from '../../support/test-server.js';

const server = useTestServer();
let admin;
let customer;

beforeEach(async () => {
  admin = await createGarage(server);
  customer = await createCustomer(admin);
});

function requestCustomerChange(quote, customerId = customer.id) {
  return admin.patch(`/quotes/${quote.id}`).send({ customerId });
}

it("gives the quote's vehicle to the new customer", async () => {
  const quote = await createQuote(admin, {
    newVehicle: buildVehicleInput({ odometer: undefined }),
  });

  const { vehicleId } = await readBody(requestCustomerChange(quote));

  const { vehicles } = await readBody(admin.get(`/customers/${customer.id}`));
  expect(vehicles).toMatchObject([{ id: vehicleId, plate: quote.vehicle.plate }]);
});

it('revokes the previous link', async () => {
  const quote = await createQuote(admin);

  await readBody(requestCustomerChange(quote));

  const response = await createApiClient(server).get(`/tracking/${getTrackingToken(quote)}`);
  expect(response.status).toBe(404);
});

it('returns a sent quote to draft', async () => {
  const quote = await createQuote(admin);
  await sendLines(admin, quote);

  expect(await readBody(requestCustomerChange(quote))).toMatchObject({
    customerId: customer.id,
    quote: { status: 'draft' },
  });
});

it("withdraws the previous customer's acceptance", async () => {
  const quote = await createQuote(admin);
  const { id } = await sendLines(admin, quote);
  const path = `/tracking/${getTrackingToken(quote)}/estimates/${id}/response`;
  await readBody(createApiClient(server).post(path).send({ status: 'approved' }));

  expect((await readBody(requestCustomerChange(quote))).quote.status).toBe('draft');
});

it('sends no link to the new customer', async () => {
  await readBody(requestCustomerChange(await createQuote(admin)));

  expect(await listSentMessages(server, customer.phone)).toEqual([]);
});

it('rejects a booked quote', async () => {
  const quote = await createAcceptedQuote(admin);
  await bookQuote(admin, quote);

  expect((await requestCustomerChange(quote)).body.code).toBe('QUOTE_BOOKED');
});

it("rejects another garage's customer", async () => {
  const { id } = await createCustomer(await createGarage(server));

  expect((await requestCustomerChange(await createQuote(admin), id)).status).toBe(404);
});

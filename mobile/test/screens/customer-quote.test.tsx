import { screen, waitFor } from '@testing-library/react-native';
import { createOwnVehicle } from '../../../server/test/factories/customers';
import { sendLines } from '../../../server/test/factories/estimates';
import { getTrackingToken } from '../../../server/test/factories/jobs';
import {
  bookQuote,
  createAcceptedQuote,
  createQuote,
  markQuoteLost,
} from '../../../server/test/factories/quotes';
import { createOwner } from '../../../server/test/factories/users';
import {
  fillFields,
  pressButton,
  pressControl,
  selectChip,
  waitUntilVisible,
} from '../support/interactions';
import { createMorningGarage } from '../support/morning-garage';
import { renderApp, server } from '../support/render-app';

let admin;

beforeEach(async () => {
  admin = await createMorningGarage();
});

function openQuoteLink(quote) {
  return renderApp({ path: `t/${getTrackingToken(quote)}` });
}

it('offers a time after the customer accepts', async () => {
  const quote = await createQuote(admin);
  await sendLines(admin, quote);
  await openQuoteLink(quote);

  await pressButton(/^Accept /);

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Pick a time' })).toBeVisible());
});

it('requests a time with only the plate of a described vehicle', async () => {
  await openQuoteLink(await createAcceptedQuote(admin));
  await pressButton('Pick a time');
  await selectChip(/^11:00/);
  await fillFields({ Plate: 'cdmx 204' });

  await pressButton('Request this time');

  await waitUntilVisible('Time requested');
});

it('requests a time from Home with one of the owner’s vehicles', async () => {
  const owner = await createOwner(server);
  const vehicle = await createOwnVehicle(owner);
  await createAcceptedQuote(admin, { customer: { phone: owner.user.phone } });
  await renderApp({ account: owner });
  await pressButton('Pick a time');
  await selectChip(/^11:00/);
  await pressButton(/Choose a vehicle/);
  await pressControl(/radio|button/, new RegExp(vehicle.plate));

  await pressButton('Request this time');

  await waitUntilVisible('Time requested');
});

it('stays accepted after the customer cancels its booking', async () => {
  const quote = await createAcceptedQuote(admin);
  await bookQuote(admin, quote);
  await openQuoteLink(quote);
  await pressButton('Cancel booking');

  await pressButton('Yes, cancel it');

  await waitUntilVisible('Quote accepted');
});

it('offers no acceptance of a lost quote', async () => {
  const quote = await createQuote(admin);
  await sendLines(admin, quote);
  await markQuoteLost(admin, quote);

  await openQuoteLink(quote);

  await screen.findByText('This quote is closed');
  expect(screen.queryByRole('button', { name: /^Accept/ })).not.toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';
import { addLineItem } from '../../../server/test/factories/estimates';
import {
  bookQuote,
  createAcceptedQuote,
  createQuote,
  markQuoteLost,
} from '../../../server/test/factories/quotes';
import { readBody } from '../../../server/test/support/api-client';
import { SEARCH_PLACEHOLDER } from '@/components/garage/garage-tab-header';
import { fillFields, pressButton, selectChip, waitUntilVisible } from '../support/interactions';
import { createMorningGarage } from '../support/morning-garage';
import { renderApp } from '../support/render-app';

let admin;

beforeEach(async () => {
  admin = await createMorningGarage();
});

function openQuote(quote) {
  return renderApp({ account: admin, path: `jobs/${quote.id}` });
}

it('starts a quote from a vehicle description', async () => {
  await renderApp({ account: admin, path: 'garage/jobs?segment=quotes' });
  await pressButton('New quote');
  await fillFields({
    Name: 'Priya Nair',
    'Mobile phone': '416 555 0134',
    'Year, make and model': '2018 Mazda 3',
    'What they want priced': 'Front brakes',
  });

  await pressButton('Start quote');

  await waitUntilVisible('Q-000001 · Priya Nair');
});

it('finds a quote by its vehicle description', async () => {
  await createQuote(admin);
  await renderApp({ account: admin, path: 'search' });

  await fillFields({ [SEARCH_PLACEHOLDER]: 'golf' });

  await waitUntilVisible('Q-000001 · 2016 Golf TDI');
});

it('sends a draft quote', async () => {
  const quote = await createQuote(admin);
  await addLineItem(admin, quote);
  await openQuote(quote);

  await pressButton('Send quote');

  await waitFor(() => expect(screen.queryByLabelText('Quote: Awaiting answer')).toBeVisible());
});

it('shows no expiry date on an accepted quote', async () => {
  await openQuote(await createAcceptedQuote(admin));

  await screen.findAllByLabelText(/^Total/);

  expect(screen.queryByText(/^Valid until/)).not.toBeOnTheScreen();
});

it('books an accepted quote with a new vehicle', async () => {
  await openQuote(await createAcceptedQuote(admin));
  await pressButton('Book a time');
  await fillFields({ Plate: 'cdmx 204', Year: '2016', Make: 'Volkswagen', Model: 'Golf' });
  await selectChip(/^11:00/);

  await pressButton('Save booking');

  await waitFor(() => expect(screen.queryByLabelText('Quote: Booked')).toBeVisible());
});

it('checks in a quote as a received job', async () => {
  const quote = await createAcceptedQuote(admin);
  await bookQuote(admin, quote);
  await openQuote(quote);
  await pressButton('More actions');
  await pressButton(/^Check in now/);
  await fillFields({ Odometer: '81000' });

  await pressButton('Open job card');

  await waitFor(() => expect(screen.queryByLabelText('Stage: Received')).toBeVisible());
});

it('keeps the complaint of the quote when its booking is checked in', async () => {
  const { booking } = await bookQuote(admin, await createAcceptedQuote(admin));
  await renderApp({ account: admin, path: `jobs/new?bookingId=${booking.id}` });
  await fillFields({ Odometer: '81000' });

  await pressButton('Open job card');

  await screen.findByLabelText('Stage: Received');
  await waitUntilVisible('Price for front brakes');
});

it('marks a quote lost with a reason', async () => {
  await openQuote(await createQuote(admin));
  await pressButton('More actions');
  await pressButton('Mark as lost');
  await selectChip('Too expensive');

  await pressButton('Close as lost');

  await waitUntilVisible('Lost: Too expensive');
});

it('reopens a lost quote', async () => {
  await openQuote(await markQuoteLost(admin, await createAcceptedQuote(admin)));

  await pressButton('Reopen quote');

  await waitFor(() => expect(screen.queryByLabelText('Quote: Accepted')).toBeVisible());
});

it('shows a concurrent change in the edit sheet, so that a save does not revert it', async () => {
  const quote = await createQuote(admin);
  await openQuote(quote);
  await pressButton('More actions');
  await pressButton('Edit quote');
  await screen.findByDisplayValue(quote.complaint);

  await readBody(admin.patch(`/quotes/${quote.id}`).send({ complaint: 'Clutch and flywheel' }));

  await waitFor(() => expect(screen.queryByDisplayValue('Clutch and flywheel')).toBeVisible());
});

import { screen, waitFor } from '@testing-library/react-native';
import {
  addLineItem,
  approveLines,
  PART_LINE,
  requestResponse,
  sendLines,
} from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { advanceJob, createJob } from '../../../server/test/factories/jobs';
import { createPart } from '../../../server/test/factories/parts';
import { createService } from '../../../server/test/factories/services';
import { readBody } from '../../../server/test/support/api-client';
import {
  fillFields,
  pressButton,
  selectChip,
  selectSegment,
  toggleSwitch,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let job;
let part;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
  part = await createPart(admin, { name: 'Brake pad set', qty: 3 });
});

function openJobCard() {
  return renderApp({ account: admin, path: `jobs/${job.id}` });
}

function buildStockLine(overrides = {}) {
  return { ...PART_LINE, partId: part.id, ...overrides };
}

async function getStockQty() {
  return (await readBody(admin.get(`/parts/${part.id}`))).qty;
}

describe('lines', () => {
  it('subtracts a discount that is typed with a decimal comma', async () => {
    await addLineItem(admin, job);
    await openJobCard();
    await pressButton('Add work');
    await pressButton('Add discount');
    await fillFields({ 'Amount off': '12,50' });

    await pressButton('Add to job');

    await waitFor(() => expect(screen.queryByLabelText(/^Total with tax .*93\.00$/)).toBeVisible());
  });

  it('keeps a price that a colleague changed while the line was being edited', async () => {
    const line = await addLineItem(admin, job);
    await openJobCard();
    await pressButton(/^Labour/);
    await fillFields({ Hours: '3' });
    await readBody(admin.patch(`/line-items/${line.id}`).send({ unitPrice: 50 }));
    await screen.findByDisplayValue('50.00');

    await pressButton('Save');

    await waitUntilVisible(/^3 h × .*50\.00/);
  });

  it('keeps typed text when the customer declines the line that is being edited', async () => {
    const estimate = await sendLines(admin, job);
    await openJobCard();
    await pressButton(/^Labour/);
    await fillFields({ Description: 'Pads and discs' });

    await readBody(requestResponse(admin, estimate, 'declined'));

    await screen.findByText(/The customer declined this work/);
    expect(screen.getByDisplayValue('Pads and discs')).toBeOnTheScreen();
  });

  it('shows the empty state after the only sent group is removed', async () => {
    const estimate = await sendLines(admin, job, [PART_LINE]);
    await readBody(admin.delete(`/line-groups/${estimate.groups[0].id}`));

    await openJobCard();

    await waitUntilVisible('No work added yet');
  });

  it('updates the draft total when another device changes the tax rate', async () => {
    await openJobCard();
    await screen.findByText('No work added yet');
    await addLineItem(admin, job);
    await screen.findByLabelText(/^Total .*108\.00$/);

    await readBody(admin.patch(`/garages/${admin.garage.id}`).send({ taxRatePct: 10 }));

    await waitFor(() => expect(screen.queryByLabelText(/^Total .*99\.00$/)).toBeVisible());
  });

  it('explains when a changed discount needs the estimate sent again', async () => {
    const discount = { kind: 'discount', description: 'Loyalty', qty: 1, unitPrice: -5 };
    await sendLines(admin, job, [PART_LINE, discount]);
    await openJobCard();

    await pressButton(/Loyalty/);

    await waitFor(() => expect(screen.queryByText(/until you send it again/)).toBeOnTheScreen());
  });

  it('finds a service by its name without accents', async () => {
    await Promise.all(['Révision', 'Alignment'].map((name) => createService(admin, { name })));
    await renderApp({ account: admin, path: `jobs/${job.id}/add-work` });
    await screen.findByText('Alignment');

    await fillFields({ 'Service, part or SKU': 'revision' });

    await screen.findByText('No matching parts');
    expect(screen.getByText('Révision')).toBeVisible();
  });

  it('removes a line after a confirmation', async () => {
    await addLineItem(admin, job);
    await openJobCard();
    await pressButton(/^Labour/);
    await pressButton('Remove line');

    await pressButton('Remove');

    await waitUntilVisible('No work added yet');
  });
});

describe('estimates', () => {
  it('clears the declined badge when a revision starts', async () => {
    await readBody(requestResponse(admin, await sendLines(admin, job), 'declined'));
    await openJobCard();
    await screen.findAllByText('Declined');

    await pressButton('Revise estimate');

    await screen.findByText('Send estimate');
    expect(screen.queryByText('Declined')).not.toBeOnTheScreen();
  });

  it('returns from the catalog to the job card after sending with a note', async () => {
    await addLineItem(admin, job);
    await openJobCard();
    await pressButton('Add work');
    await screen.findByText('Total with tax');
    await pressButton('Send with a note');
    await fillFields({ 'Note for the customer': 'Pads are at 2 mm' });
    await pressButton('Send');

    await pressButton(/Estimate 1/);

    await waitFor(() => expect(screen.queryByText('Pads are at 2 mm')).toBeOnTheScreen());
  });

  it('shows an approval given in person in Activity', async () => {
    await sendLines(admin, job);
    await openJobCard();
    await pressButton('Record answer');
    await selectChip('In person');
    await pressButton('Record approval');

    await selectSegment('Activity');

    await waitUntilVisible('Approved in person, recorded by Amira Malik');
  });

  it('marks a declined job in the list', async () => {
    await readBody(requestResponse(admin, await sendLines(admin, job), 'declined'));

    await renderApp({ account: admin, path: 'garage/jobs' });

    await waitUntilVisible('Declined');
  });
});

describe('stock', () => {
  it('deducts a part that is added with Use now', async () => {
    await openJobCard();
    await pressButton('Add work');
    await selectChip('Use now');

    await pressButton(/Brake pad set/);

    await screen.findByText(/· used$/);
    expect(await getStockQty()).toBe(2);
  });

  it('goes below zero after an admin confirms', async () => {
    await addLineItem(admin, job, buildStockLine({ qty: 4 }));
    await openJobCard();
    await pressButton('Use Brake pad set');

    await pressButton('Go below zero');

    await screen.findByText(/· used$/);
    expect(await getStockQty()).toBe(-1);
  });

  it('returns the used part of a declined line', async () => {
    const estimate = await sendLines(admin, job, [buildStockLine({ isUsed: true })]);
    await readBody(requestResponse(admin, estimate, 'declined'));
    await openJobCard();

    await pressButton('Return Brake pad set');

    await waitUntilVisible(/declined · 3 in stock$/);
  });

  it('returns used parts on cancellation when asked', async () => {
    await addLineItem(admin, job, buildStockLine({ isUsed: true }));
    await openJobCard();
    await pressButton('More actions');
    await pressButton('Cancel this job');
    await fillFields({ Reason: 'Customer left' });
    await toggleSwitch('Return used parts to stock');

    await pressButton('Cancel job');

    await screen.findByLabelText('Stage: Cancelled');
    await waitFor(async () => expect(await getStockQty()).toBe(3));
  });
});

describe('a ready job with an unpaid invoice', () => {
  beforeEach(async () => {
    await approveLines(admin, job, [buildStockLine()]);
    await advanceJob(admin, job, 'ready');
    await readBody(admin.post(`/jobs/${job.id}/invoice`));
  });

  it('is listed as unpaid', async () => {
    await renderApp({ account: admin, path: 'garage/jobs' });

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /JC-000001/ })).toHaveTextContent(/Unpaid/),
    );
  });

  it('warns of the balance before delivery', async () => {
    await openJobCard();

    await pressButton('Move to delivered');

    await waitFor(() => expect(screen.queryByText(/36\.00 is still unpaid/)).toBeOnTheScreen());
  });

  it('deducts the remaining approved parts on delivery', async () => {
    await openJobCard();
    await pressButton('Move to delivered');

    await pressButton('Mark as delivered');

    await screen.findByLabelText('Stage: Delivered');
    await waitFor(async () => expect(await getStockQty()).toBe(2));
  });
});

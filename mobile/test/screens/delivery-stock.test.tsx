import { screen, waitFor } from '@testing-library/react-native';
import { approveLines, PART_LINE } from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { advanceJob, createJob } from '../../../server/test/factories/jobs';
import { createPart } from '../../../server/test/factories/parts';
import { pressButton } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let part;

async function submitDelivery(stockQty, lineQuantities) {
  admin = await createGarage(server);
  part = await createPart(admin, { qty: stockQty });
  const job = await createJob(admin);
  const lines = lineQuantities.map((qty) => ({ ...PART_LINE, partId: part.id, qty }));
  await approveLines(admin, job, lines);
  await advanceJob(admin, job, 'ready');
  await renderApp({ account: admin, path: `jobs/${job.id}` });
  await pressButton('Move to delivered');
  await pressButton('Mark as delivered');
}

function expectStockQty(expectedQty) {
  return waitFor(async () =>
    expect((await admin.get(`/parts/${part.id}`)).body.qty).toBe(expectedQty),
  );
}

it('asks for confirmation when the lines of one part together exceed its stock', async () => {
  await submitDelivery(3, [2, 2]);

  await pressButton('Go below zero');

  await expectStockQty(-1);
});

it('names the short part in the confirmation', async () => {
  await submitDelivery(3, [4]);

  await waitFor(() =>
    expect(screen.queryByText(/^Brake pad set: 4 needed, 3 in stock\./)).toBeOnTheScreen(),
  );
});

it('delivers fractional lines that sum to the exact stock', async () => {
  await submitDelivery(0.3, [0.1, 0.2]);

  await expectStockQty(0);
});

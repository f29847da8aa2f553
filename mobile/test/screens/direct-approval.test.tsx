import { screen, waitFor } from '@testing-library/react-native';
import { addLineItem } from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob } from '../../../server/test/factories/jobs';
import { readBody } from '../../../server/test/support/api-client';
import { pressButton, pressControl, selectChip, waitUntilVisible } from '../support/interactions';
import { BRAKE_LINES, waitForAmount, TAX_RATE_PCT, WIPER_LINE } from '../support/job-work';
import { renderApp, server } from '../support/render-app';

let admin;
let job;
let labourLine;
let network;

beforeEach(async () => {
  admin = await createGarage(server, { taxRatePct: TAX_RATE_PCT });
  job = await createJob(admin);
  labourLine = await addLineItem(admin, job, BRAKE_LINES[0]);
  await addLineItem(admin, job, BRAKE_LINES[1]);
  ({ network } = await renderApp({ account: admin, path: `jobs/${job.id}` }));
  await pressButton('Approved now');
  await selectChip('By phone');
});

it('records the channel and starts the work', async () => {
  await pressButton(/^Record approval .*378\.88$/);

  await waitUntilVisible(/^Approved by phone, recorded by/);
  await waitFor(() => expect(screen.queryByLabelText('Stage: In progress')).toBeVisible());
});

it('leaves an unchecked group in the draft', async () => {
  await pressControl('checkbox', /Brake pad set/);

  await pressButton(/^Record approval .*324\.75$/);

  await waitForAmount('Approved so far', '324.75');
});

it('does not check work that a colleague adds meanwhile', async () => {
  await addLineItem(admin, job, WIPER_LINE);

  await waitFor(() =>
    expect(screen.queryByRole('checkbox', { name: /Wiper blades/ })).not.toBeChecked(),
  );
});

it('shows the new total when it changes during the request', async () => {
  network.sendRequest.mockImplementation(async (request, options) => {
    if (request.url.endsWith('/estimate/approval')) {
      await readBody(admin.patch(`/line-items/${labourLine.id}`).send({ qty: 3.5 }));
    }
    return fetch(request, options);
  });

  await pressButton(/^Record approval .*378\.88$/);

  await waitFor(() => expect(screen.queryByText(/Check the new total/)).toBeOnTheScreen());
  await waitFor(() => expect(screen.queryByText(/^Record approval .*433\.00$/)).toBeOnTheScreen());
});

import { screen } from '@testing-library/react-native';
import { sendLines } from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob, getTrackingToken } from '../../../server/test/factories/jobs';
import { OPTIONAL_LINE, sendOptionalEstimate } from '../../../server/test/factories/optional-work';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

it('approves an estimate without its unchecked line', async () => {
  await sendOptionalEstimate(admin, job);
  await renderApp({ path: `t/${getTrackingToken(job)}` });
  await pressControl('checkbox', /Brake pad set/);

  await pressButton(/^Approve .*108\.00$/);

  expect(await screen.findByText('Estimate approved in part')).toBeVisible();
  expect(screen.getByLabelText(/^Total .*108\.00$/)).toBeVisible();
});

it('disables approval while no line is checked', async () => {
  await sendLines(admin, job, [OPTIONAL_LINE]);
  await renderApp({ path: `t/${getTrackingToken(job)}` });

  await pressControl('checkbox', /Brake pad set/);

  await screen.findByText('Nothing to approve');
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

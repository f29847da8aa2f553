import { screen } from '@testing-library/react-native';
import { addLineItem, updateLineItem } from '../../../server/test/factories/estimates';
import { createJob } from '../../../server/test/factories/jobs';
import { pressButton, selectChip, selectSegment, waitUntilVisible } from '../support/interactions';
import { createMorningGarage } from '../support/morning-garage';
import { renderApp } from '../support/render-app';

let admin;
let job;

beforeEach(async () => {
  admin = await createMorningGarage();
  job = await createJob(admin);
  await updateLineItem(admin, await addLineItem(admin, job), { unitPrice: 60 });
});

it("shows a line's old and new price in the job's Activity", async () => {
  await renderApp({ account: admin, path: `jobs/${job.id}` });
  await selectSegment('Activity');

  await selectChip('Changes');

  await waitUntilVisible(/Price: .*45\.00 → .*60\.00/);
});

it('filters the log by period', async () => {
  await renderApp({ account: admin, path: 'settings/changes' });
  await screen.findByText('Line changed');

  await pressButton('Period: All time');
  await selectChip(/Last month/);

  await waitUntilVisible('No matching changes');
});

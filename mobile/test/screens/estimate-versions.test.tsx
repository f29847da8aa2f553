import { sendVersions, updateLineItem } from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob, reloadJob } from '../../../server/test/factories/jobs';
import { pressButton, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

it('loads the lines of a version that the job does not embed', async () => {
  const admin = await createGarage(server);
  const job = await createJob(admin);
  await sendVersions(admin, job, 4);
  const [firstLine] = (await reloadJob(admin, job)).lineItems;
  await updateLineItem(admin, firstLine, { description: 'Renamed part' });
  await renderApp({ account: admin, path: `jobs/${job.id}` });
  await pressButton(/earlier versions/);

  await pressButton(/^Estimate 1/);

  await waitUntilVisible('Part 1');
});

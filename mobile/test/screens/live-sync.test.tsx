import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import {
  advanceJob,
  createJob,
  editJob,
  requestStageMove,
} from '../../../server/test/factories/jobs';
import { readBody } from '../../../server/test/support/api-client';
import { openTab, selectSegment, waitUntilAbsent, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let job;
let app;

function setForeground(isForeground) {
  act(() => focusManager.setFocused(isForeground));
}

function listRequestPaths() {
  return app.network.sendRequest.mock.calls.map(([request]) => new URL(request.url).pathname);
}

function waitUntilCached(expectedFields) {
  return waitFor(() => {
    expect(app.queryClient.getQueryData(['job', job.id, 'detail'])).toMatchObject(expectedFields);
    expect(app.queryClient.isFetching()).toBe(0);
  });
}

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin, { vehicle: { plate: 'FIRST1' } });
  app = await renderApp({ account: admin, path: 'garage/jobs' });
  await waitUntilVisible(/FIRST1/);
  await waitFor(() => expect([...app.liveConnections][0].hasCursor()).toBe(true));
  await waitUntilCached({ id: job.id });
  app.network.sendRequest.mockClear();
});

afterEach(() => focusManager.setFocused(undefined));

it('downloads only the changed card after a return to the foreground', async () => {
  setForeground(false);
  await advanceJob(admin, job, 'inspection');

  setForeground(true);

  await waitUntilCached({ stage: 'inspection' });
  const paths = listRequestPaths().filter((path) => !/push-token|server-settings/.test(path));
  expect(new Set(paths)).toEqual(new Set(['/job-cards']));
});

it('removes a job that was closed on another device', async () => {
  await readBody(requestStageMove(admin, job, 'cancelled', { note: 'Sold the car' }));

  await waitUntilAbsent(/FIRST1/);
});

it('repeats a failed download of a changed card', async () => {
  app.network.failRequests('/job-cards');
  await createJob(admin, { vehicle: { plate: 'SECOND2' } });
  await waitFor(() => expect(listRequestPaths()).toContain('/job-cards'));

  app.network.restoreRequests();

  await waitUntilVisible(/SECOND2/);
});

it('updates a card after its mechanic is renamed', async () => {
  const { staff } = await readBody(admin.get('/me'));
  await editJob(admin, job, { mechanicId: staff.id });
  await waitUntilCached({ mechanicId: staff.id });

  await readBody(admin.patch('/me').send({ name: 'Robin Vega' }));

  await waitUntilCached({ mechanicName: 'Robin Vega' });
});

it('does not refetch the list of a hidden tab', async () => {
  await selectSegment('Closed');
  await waitFor(() => expect(listRequestPaths()).toContain('/jobs'));
  await openTab('Inventory');
  app.network.sendRequest.mockClear();

  await advanceJob(admin, job, 'inspection');

  await waitUntilCached({ stage: 'inspection' });
  expect(listRequestPaths()).not.toContain('/jobs');
});

it('refetches the list of a tab that is selected again', async () => {
  await selectSegment('Closed');
  await openTab('Inventory');
  await readBody(requestStageMove(admin, job, 'cancelled', { note: 'Sold the car' }));
  await waitUntilCached({ stage: 'cancelled' });

  await openTab('Jobs');

  await waitUntilVisible(/FIRST1/);
});

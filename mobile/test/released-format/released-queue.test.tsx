import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { listInspectionItems } from '../../../server/test/factories/inspections';
import { reloadJob } from '../../../server/test/factories/jobs';
import { buildImage, listJobPhotos } from '../../../server/test/factories/media';
import records from '../../../server/test/released-format/records.json';
import { createApiClient, listAllItems, readBody } from '../../../server/test/support/api-client';
import { selectSegment, waitUntilVisible } from '../support/interactions';
import { storedPhotos } from '../support/photo-gateway';
import { renderApp } from '../support/render-app';
import { spawnServer } from '../support/server-process';
import { TestNetwork } from '../support/test-network';
import adminQueue from './admin-queue.json';
import ownerQueue from './owner-queue.json';

const QUEUE_BY_ACCOUNT_NAME = { admin: adminQueue, owner: ownerQueue };
const PHOTO_CONTENT = buildImage();
const { jobs, ownerVehicleId } = records;

let server;

function setUpReleasedServer() {
  beforeAll(async () => {
    server = await spawnServer(['--released-data']);
  });
  afterAll(() => server.stopServer());
}

async function renderWithQueue(accountName, options = {}) {
  const { userId, sessionToken } = records[accountName];
  const queue = QUEUE_BY_ACCOUNT_NAME[accountName];
  await AsyncStorage.setItem(`baylight.queue.${userId}`, JSON.stringify(queue));
  for (const { fileName } of queue.commands.filter((command) => command.fileName)) {
    storedPhotos.set(fileName, PHOTO_CONTENT);
  }
  const account = { token: sessionToken, user: { id: userId } };
  return renderApp({ account, apiUrl: server.url, ...options });
}

describe('a released queue that cannot be sent', () => {
  setUpReleasedServer();

  function openScreen(accountName, path) {
    const network = new TestNetwork();
    network.failWriteRequests();
    return renderWithQueue(accountName, { path, network });
  }

  it('counts every command in the offline banner', async () => {
    await openScreen('admin', `jobs/${jobs.received.id}`);

    await waitUntilVisible(/7 changes will sync/);
  });

  it('shows its notice', async () => {
    await openScreen('admin', `jobs/${jobs.declinedWorkOffer.id}`);

    await waitUntilVisible(adminQueue.notices[0].message);
  });

  it.each([
    ['received', 'Inspection'],
    ['partPayment', 'Delivered'],
  ])('shows the job %s at the stage %s', async (jobKey, stageLabel) => {
    await openScreen('admin', `jobs/${jobs[jobKey].id}`);

    await waitFor(() => expect(screen.queryByLabelText(`Stage: ${stageLabel}`)).toBeVisible());
    await waitUntilVisible('Pending sync');
  });

  it('shows the note', async () => {
    await openScreen('admin', `jobs/${jobs.waitingEstimate.id}`);

    await selectSegment(/^Activity/);

    await waitUntilVisible('Call after 4 pm');
  });

  it('shows the inspection results', async () => {
    await openScreen('admin', `jobs/${jobs.quotedFinding.id}`);

    await selectSegment(/^Inspection/);

    await waitUntilVisible('15 of 15 checked');
    expect(screen.getByText('1 photo · Corroded terminal')).toBeVisible();
  });

  it('shows the photo', async () => {
    await openScreen('admin', `jobs/${jobs.quotedFinding.id}`);

    await selectSegment(/^Photos/);

    await waitFor(() => expect(screen.queryByLabelText('Photo')).toBeVisible());
  });

  it('shows the log entry and the receipt as pending', async () => {
    await openScreen('owner', `vehicles/${ownerVehicleId}`);

    await waitFor(() => expect(screen.queryAllByText('Pending sync')).toHaveLength(2));
  });
});

describe('a released queue that is replayed', () => {
  setUpReleasedServer();

  /** Each test replays the same queue. Its idempotency keys prevent duplicates. */
  async function replayQueue(accountName) {
    const { offlineStorage } = await renderWithQueue(accountName);
    const { store } = offlineStorage.store.getState().queue;
    await waitFor(() => expect(store.getState().commands).toEqual([]));
    const client = createApiClient(server, records[accountName].sessionToken);
    return { client, notices: store.getState().notices };
  }

  it.each(['admin', 'owner'])('has no command of the %s refused', async (accountName) => {
    const { notices } = await replayQueue(accountName);

    expect(notices).toEqual(QUEUE_BY_ACCOUNT_NAME[accountName].notices);
  });

  it.each([
    ['received', 'inspection'],
    ['partPayment', 'delivered'],
  ])('moves the job %s to the stage %s', async (jobKey, expectedStage) => {
    const { client } = await replayQueue('admin');

    expect((await reloadJob(client, jobs[jobKey])).stage).toBe(expectedStage);
  });

  it('saves the note', async () => {
    const { client } = await replayQueue('admin');

    const { notes } = await readBody(client.get(`/jobs/${jobs.waitingEstimate.id}/activity`));
    expect(notes).toMatchObject([{ text: 'Call after 4 pm' }]);
  });

  it('saves the inspection results', async () => {
    const { client } = await replayQueue('admin');

    const items = await listInspectionItems(client, jobs.quotedFinding);
    expect(items.filter((item) => item.rating !== 'good')).toMatchObject([
      { name: 'Rear brakes', rating: 'urgent' },
      { name: 'Battery', rating: 'advisory', note: 'Corroded terminal' },
    ]);
  });

  it('uploads the photo', async () => {
    const { client } = await replayQueue('admin');

    expect(await listJobPhotos(client, jobs.quotedFinding)).toMatchObject([
      { inspectionItemName: 'Battery' },
    ]);
  });

  it('saves the log entry and both receipts', async () => {
    const { client } = await replayQueue('owner');

    const serviceRecords = await listAllItems(client, '/me/service-records');
    expect(serviceRecords.filter((record) => record.receipt)).toMatchObject([
      { description: 'Cabin filter', cost: 24.5 },
      { description: 'Wiper blades' },
    ]);
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { ApiError } from '@/api/api-error';
import { createApiClient } from '@/api/client';
import { createOwnVehicle } from '../../../server/test/factories/customers';
import { createGarage } from '../../../server/test/factories/garages';
import { advanceJob, createJob, reloadJob } from '../../../server/test/factories/jobs';
import { buildImage, listJobPhotos } from '../../../server/test/factories/media';
import { createOwner } from '../../../server/test/factories/users';
import { createPhotoGateway, storedPhotos } from '../../test/support/photo-gateway';
import { TestNetwork } from '../../test/support/test-network';
import { CommandQueue } from './command-queue';

const server = { url: process.env.TEST_API_URL };
let admin;
let job;
let network;
let api;
let queue;
let sessionStore;

/** Closes the current queue and opens one for `account`, as a restart or a new sign-in does. */
async function openQueue({ token, user }, appVersion = '1.0.0') {
  queue?.close();
  const session = { token, userId: user.id };
  const services = {
    apiUrl: server.url,
    appVersion,
    fetch: network.fetch,
    photoGateway: createPhotoGateway(network.fetch),
  };
  sessionStore = createStore(() => ({ session }));
  api = createApiClient(services, sessionStore, { fixedSession: session });
  queue = new CommandQueue({
    api,
    session,
    sessionStore,
    services,
    queryClient: new QueryClient(),
  });
  await queue.open();
}

function enqueueMove(expectedStage, stage, { jobId = job.id, note } = {}) {
  return queue.enqueueCommand({
    type: 'move_stage',
    subject: 'JC-000001',
    jobId,
    body: { expectedStage, stage, note },
  });
}

function waitUntilStalled() {
  return waitFor(() => expect(queue.store.getState().isStalled).toBe(true));
}

async function getActivityAfterSync({ id } = job) {
  await waitFor(() => expect(queue.store.getState().commands).toEqual([]));
  const { stageEvents, notes } = (await admin.get(`/jobs/${id}/activity`)).body;
  return {
    stages: stageEvents.map((event) => event.stage).reverse(),
    notes,
    notices: queue.store.getState().notices,
  };
}

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
  network = new TestNetwork();
  await openQueue(admin);
});

afterEach(() => queue.close());

it('replays chained moves in order', async () => {
  network.setOnline(false);
  await Promise.all([
    enqueueMove('received', 'inspection'),
    enqueueMove('inspection', 'in_progress'),
  ]);

  network.setOnline(true);

  expect((await getActivityAfterSync()).stages).toEqual(['received', 'inspection', 'in_progress']);
});

it('reports neither a duplicate nor a conflict after a lost response', async () => {
  network.dropNextResponse('POST', '/stage');

  await enqueueMove('received', 'inspection');

  expect(await getActivityAfterSync()).toMatchObject({
    stages: ['received', 'inspection'],
    notices: [],
  });
});

it.each([
  ['a timeout', new ApiError('TIMEOUT')],
  ['a server error', new ApiError('INTERNAL_ERROR', 500)],
  ["a Wi-Fi portal's 403 page", new ApiError('SERVICE_UNAVAILABLE', 403)],
])('retries after %s', async (_description, error) => {
  jest.spyOn(api, 'POST').mockRejectedValueOnce(error);

  await enqueueMove('received', 'inspection');

  expect((await getActivityAfterSync()).stages).toEqual(['received', 'inspection']);
});

it('sends a stored command after a restart', async () => {
  network.failRequests('/stage');
  await enqueueMove('received', 'inspection');
  await waitUntilStalled();
  network = new TestNetwork();

  await openQueue(admin);

  expect((await getActivityAfterSync()).stages).toEqual(['received', 'inspection']);
});

it('keeps a command through a 401 for the next session', async () => {
  await openQueue({ user: admin.user, token: 'revoked' });
  await enqueueMove('received', 'inspection');
  await waitUntilStalled();

  await openQueue(admin);

  expect((await getActivityAfterSync()).stages).toEqual(['received', 'inspection']);
});

it("does not give one user's commands to another", async () => {
  network.setOnline(false);
  await enqueueMove('received', 'inspection');

  await openQueue(await createGarage(server));

  expect(queue.store.getState().commands).toEqual([]);
});

it('fails to enqueue a command that cannot be stored', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await expect(enqueueMove('received', 'inspection')).rejects.toThrow('Disk full');
});

it('refuses to open a queue of an unknown format version', async () => {
  await AsyncStorage.setItem(`baylight.queue.${admin.user.id}`, '{"version":2}');

  await expect(openQueue(admin)).rejects.toThrow('version is 2');
});

it('repeats a saved photo without a notice when its command could not be removed', async () => {
  storedPhotos.set('photo.jpg', buildImage());
  await queue.enqueueCommand({
    type: 'add_job_photo',
    subject: job.number,
    jobId: job.id,
    body: {},
    fileName: 'photo.jpg',
  });

  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  expect((await getActivityAfterSync()).notices).toEqual([]);
});

describe('cancelCommand', () => {
  /** Cancels a photo while its request to `path` is pending. Returns the result of `cancelCommand`. */
  async function cancelDuringRequest(path) {
    const releaseRequests = network.deferRequests(path);
    storedPhotos.set('photo.jpg', buildImage());
    await queue.enqueueCommand({
      type: 'add_job_photo',
      subject: job.number,
      jobId: job.id,
      body: {},
      fileName: 'photo.jpg',
    });
    await waitFor(() => expect(network.sendRequest.mock.lastCall[0].url).toContain(path));
    const isCancelled = await queue.cancelCommand(queue.store.getState().commands[0]);
    releaseRequests();
    return isCancelled;
  }

  it('cancels a photo during its upload', async () => {
    expect(await cancelDuringRequest('/media')).toBe(true);
  });

  it('refuses to cancel a photo during its attach request', async () => {
    expect(await cancelDuringRequest('/photos')).toBe(false);
  });
});

describe('while the upload quota is exceeded', () => {
  beforeEach(async () => {
    network.sendRequest.mockResolvedValueOnce(
      Response.json({ code: 'UPLOAD_QUOTA_EXCEEDED' }, { status: 507 }),
    );
    storedPhotos.set('photo.jpg', buildImage());
    await queue.enqueueCommand({
      type: 'add_job_photo',
      subject: job.number,
      jobId: job.id,
      body: {},
      fileName: 'photo.jpg',
    });
    await waitFor(() => expect(queue.store.getState().uploadPauseMessage).toMatch('is full'));
  });

  it('keeps the photo, and sends other commands', async () => {
    await enqueueMove('received', 'inspection');

    await waitFor(() =>
      expect(queue.store.getState().commands).toMatchObject([{ fileName: 'photo.jpg' }]),
    );
  });

  it('sends the photo when uploads resume', async () => {
    queue.resumeUploads();

    await getActivityAfterSync();
    expect(await listJobPhotos(admin, job)).toHaveLength(1);
  });
});

it('sends a log entry that follows one whose receipt exceeds the quota', async () => {
  const owner = await createOwner(server);
  const vehicle = await createOwnVehicle(owner);
  const body = { date: '2024-03-03', odometer: null, description: 'Oil change', cost: 60 };
  const entry = { subject: 'Civic', vehicleId: vehicle.id, body };
  await openQueue(owner);
  network.setOnline(false);
  storedPhotos.set('receipt.jpg', buildImage());
  await queue.enqueueCommand({ type: 'add_log_entry', ...entry, fileName: 'receipt.jpg' });
  await queue.enqueueCommand({ type: 'add_log_entry', ...entry });
  network.sendRequest.mockResolvedValueOnce(
    Response.json({ code: 'UPLOAD_QUOTA_EXCEEDED' }, { status: 507 }),
  );

  network.setOnline(true);

  const expectedState = { commands: [{ fileName: 'receipt.jpg' }], notices: [] };
  await waitFor(() => expect(queue.store.getState()).toMatchObject(expectedState));
});

describe('while the server fails on one job', () => {
  beforeEach(async () => {
    network.injectServerError(`${job.id}/stage`);
    await enqueueMove('received', 'inspection');
    await enqueueMove('inspection', 'in_progress');
  });

  it('continues with other jobs', async () => {
    const otherJob = await createJob(admin);

    await enqueueMove('received', 'inspection', { jobId: otherJob.id });

    await waitFor(async () => expect((await reloadJob(admin, otherJob)).stage).toBe('inspection'));
  });

  it("keeps that job's moves in order until the server recovers", async () => {
    await waitFor(() => expect(queue.store.getState().failedCommandIds.size).toBe(1));

    network.restoreRequests();

    expect((await getActivityAfterSync()).stages).toEqual([
      'received',
      'inspection',
      'in_progress',
    ]);
  });
});

describe('after a conflict', () => {
  let otherJob;

  beforeEach(async () => {
    otherJob = await createJob(admin);
    network.setOnline(false);
    await enqueueMove('received', 'inspection');
    await enqueueMove('inspection', 'in_progress', { note: 'Pads are at 2 mm' });
    await enqueueMove('received', 'inspection', { jobId: otherJob.id });
    await advanceJob(admin, job, 'inspection');
    network.setOnline(true);
  });

  it("drops the job's later moves", async () => {
    expect((await getActivityAfterSync()).stages).toEqual(['received', 'inspection']);
  });

  it('continues with other jobs', async () => {
    expect((await getActivityAfterSync(otherJob)).stages).toEqual(['received', 'inspection']);
  });

  it('keeps typed notes', async () => {
    expect((await getActivityAfterSync()).notes).toMatchObject([{ text: 'Pads are at 2 mm' }]);
  });

  it('keeps one notice across a restart', async () => {
    await getActivityAfterSync();

    await openQueue(admin);

    expect(queue.store.getState().notices).toHaveLength(1);
  });

  it('removes the notice when it is dismissed', async () => {
    const { notices } = await getActivityAfterSync();

    await queue.dismissNotice(notices[0].id);

    expect(queue.store.getState().notices).toEqual([]);
  });
});

describe('a response to an upload', () => {
  async function enqueueUpload() {
    storedPhotos.set('upload.jpg', await buildImage());
    await queue.enqueueCommand({
      type: 'add_job_photo',
      subject: 'JC-000001',
      jobId: job.id,
      body: {},
      fileName: 'upload.jpg',
    });
    await waitUntilStalled();
  }

  it('ends the session with status 401', async () => {
    await openQueue({ token: 'expired', user: admin.user });

    await enqueueUpload();

    expect(sessionStore.getState().session).toBeNull();
  });

  it('keeps the command and its file with status 426', async () => {
    await openQueue(admin, '0.9.0');

    await enqueueUpload();

    expect(queue.store.getState().commands).toMatchObject([{ fileName: 'upload.jpg' }]);
    expect(storedPhotos.has('upload.jpg')).toBe(true);
  });
});

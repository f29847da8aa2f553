import { screen, waitFor } from '@testing-library/react-native';
import { saveCache } from '@/offline/cache-storage';
import { createOwnVehicle } from '../../../server/test/factories/customers';
import { createGarage } from '../../../server/test/factories/garages';
import { createLogEntry } from '../../../server/test/factories/history';
import { createJob, getTrackingToken, reloadJob } from '../../../server/test/factories/jobs';
import { addJobPhoto, listJobPhotos, uploadMedia } from '../../../server/test/factories/media';
import { signUpUser } from '../../../server/test/factories/users';
import {
  fillFields,
  pressButton,
  selectSegment,
  toggleSwitch,
  waitUntilAbsent,
  waitUntilVisible,
} from '../support/interactions';
import { createPhotoGateway, storedPhotos } from '../support/photo-gateway';
import { CACHE_VERSION, renderApp, server, terminateApp } from '../support/render-app';

function createRecoveringGateway(network) {
  return {
    ...createPhotoGateway(network.fetch),
    recoverPhotos: jest.fn(async () => ['file:///cache/recovered.jpg']),
  };
}

describe('a job photo', () => {
  let admin;
  let job;

  beforeEach(async () => {
    admin = await createGarage(server);
    job = await createJob(admin);
  });

  async function openPhotosTab(network?) {
    const app = await renderApp({ account: admin, path: `jobs/${job.id}`, network });
    await selectSegment(/^Photos/);
    return app;
  }

  async function takePhoto() {
    await pressButton('Add photo');
    await pressButton(/Take a photo/);
    await pressButton('Save photo');
    await waitUntilAbsent('Save photo');
  }

  it('uploads after an offline restart', async () => {
    const { network, queryClient } = await openPhotosTab();
    network.setOnline(false);
    await takePhoto();
    await screen.findAllByText('Pending sync');
    await saveCache(queryClient, admin.user.id, CACHE_VERSION);
    await terminateApp();
    await openPhotosTab(network);

    network.setOnline(true);

    await waitUntilVisible('Staff only');
  });

  it('is removed from the queue in its viewer', async () => {
    const { network } = await openPhotosTab();
    network.setOnline(false);
    await takePhoto();

    await pressButton(/Pending sync/);
    await pressButton('Remove photo');
    await pressButton('Remove');

    await waitUntilAbsent('Pending sync');
    await waitFor(() => expect(storedPhotos.size).toBe(0));
  });

  it.each(['/media', '/photos'])('is saved once when the response of %s is lost', async (path) => {
    const { network } = await openPhotosTab();
    network.dropNextResponse('POST', path);

    await takePhoto();

    await waitFor(() => expect(storedPhotos.size).toBe(0));
    expect(await listJobPhotos(admin, job)).toHaveLength(1);
  });

  it('does not block a stage move while it uploads', async () => {
    const { network } = await openPhotosTab();
    let resumeUpload;
    const uploadDelay = new Promise((resolve) => (resumeUpload = resolve));
    network.sendRequest.mockImplementation(async (request, options) => {
      if (request.url.endsWith('/media')) {
        await uploadDelay;
      }
      return fetch(request, options);
    });
    await takePhoto();
    await screen.findByRole('progressbar', { name: 'Uploading photo' });

    await selectSegment('Work');
    await pressButton('Move to inspection');

    await waitFor(async () => expect((await reloadJob(admin, job)).stage).toBe('inspection'));
    await selectSegment(/^Photos/);
    resumeUpload();
    await screen.findByText('Staff only');
  });

  it('is reported when the server refuses it', async () => {
    const { network } = await openPhotosTab();
    network.setOnline(false);
    await takePhoto();
    storedPhotos.forEach((content) => content.fill(0));

    network.setOnline(true);

    await waitUntilVisible(/Your photo was not saved/);
  });

  it('offers Settings when the camera is denied', async () => {
    const { services } = await openPhotosTab();
    services.photoGateway.pickPhotos.mockResolvedValue({ status: 'denied' });
    await pressButton('Add photo');

    await pressButton(/Take a photo/);

    await waitUntilVisible('Open Settings');
  });

  it('is saved for each selection in the library', async () => {
    const { services } = await openPhotosTab();
    const uris = ['file:///cache/first.jpg', 'file:///cache/second.jpg'];
    services.photoGateway.pickPhotos.mockResolvedValue({ status: 'picked', uris });
    await pressButton('Add photo');
    await pressButton(/Choose from library/);

    await pressButton('Save photos');

    await waitFor(async () => expect(await listJobPhotos(admin, job)).toHaveLength(2));
  });

  it('is recovered when the app restarts while the camera is open', async () => {
    const { services, network } = await openPhotosTab();
    services.photoGateway.pickPhotos.mockReturnValue(new Promise(() => undefined));
    await pressButton('Add photo');
    await pressButton(/Take a photo/);
    await terminateApp();

    await renderApp({ account: admin, network, photoGateway: createRecoveringGateway(network) });

    await waitFor(async () => expect(await listJobPhotos(admin, job)).toHaveLength(1));
  });

  it('is not the target of a result that is pending after its pick has ended', async () => {
    const { services, network } = await openPhotosTab();
    services.photoGateway.pickPhotos.mockResolvedValue({ status: 'denied' });
    await pressButton('Add photo');
    await pressButton(/Take a photo/);
    await waitUntilVisible('Open Settings');
    await terminateApp();
    const photoGateway = { ...createRecoveringGateway(network), storePhoto: jest.fn() };

    await renderApp({ account: admin, network, photoGateway });

    await waitFor(() => expect(photoGateway.recoverPhotos).toHaveBeenCalled());
    expect(photoGateway.storePhoto).not.toHaveBeenCalled();
  });

  it('is shared from the viewer', async () => {
    await addJobPhoto(admin, job);
    await openPhotosTab();
    await pressButton(/Staff only/);

    await toggleSwitch('Share with customer');

    await waitUntilVisible('Noor Haddad can see it.');
  });

  it('is deleted after confirmation', async () => {
    await addJobPhoto(admin, job);
    await openPhotosTab();
    await pressButton(/Staff only/);
    await pressButton('Delete photo');

    await pressButton('Delete');

    await waitUntilVisible('No photos yet');
  });

  it('appears on an open tracking page once it is shared', async () => {
    await renderApp({ path: `t/${getTrackingToken(job)}` });

    await addJobPhoto(admin, job, { caption: 'Worn pads', isShared: true });

    await waitUntilVisible('Worn pads');
  });
});

describe('a receipt', () => {
  let owner;
  let vehicle;
  let app;

  beforeEach(async () => {
    owner = await signUpUser(server);
    vehicle = await createOwnVehicle(owner);
    app = await renderApp({ account: owner, path: `vehicles/${vehicle.id}` });
  });

  async function saveWithReceipt() {
    await pressButton('Add receipt');
    await pressButton(/Choose from library/);
    await screen.findByText('Added when you save');
    await pressButton('Save entry');
  }

  it('is saved with a new log entry', async () => {
    await pressButton('Add own log entry');
    await fillFields({ 'What was done': 'Cabin filter', Cost: '20' });

    await saveWithReceipt();

    await waitUntilVisible(/with receipt/);
  });

  it('is added to an existing log entry', async () => {
    await createLogEntry(owner, vehicle);
    await pressButton(/Wiper blades/);

    await saveWithReceipt();

    await waitUntilVisible(/with receipt/);
  });

  it('is offered again when the app restarts while the camera is open', async () => {
    app.services.photoGateway.pickPhotos.mockReturnValue(new Promise(() => undefined));
    await pressButton('Add own log entry');
    await pressButton('Add receipt');
    await pressButton(/Take a photo/);
    await terminateApp();
    const photoGateway = createRecoveringGateway(app.network);
    await renderApp({ account: owner, path: `vehicles/${vehicle.id}`, photoGateway });
    await pressButton('Add own log entry');
    await pressButton('Add receipt');

    await pressButton(/Use your last photo/);

    await waitUntilVisible('Added when you save');
  });

  it('is removed from a log entry', async () => {
    await createLogEntry(owner, vehicle, { receiptMediaId: (await uploadMedia(owner)).id });
    await pressButton(/with receipt/);
    await pressButton('Remove receipt');

    await pressButton('Save entry');

    await waitUntilVisible(/added by you$/);
  });
});

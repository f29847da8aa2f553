import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import {
  listInspectionItems,
  recordResult,
  requestInspectionShare,
  requestQuote,
  URGENT_RESULT,
} from '../../../server/test/factories/inspections';
import { createJob, getTrackingToken, reloadJob } from '../../../server/test/factories/jobs';
import { addJobPhoto, listJobPhotos } from '../../../server/test/factories/media';
import { createService } from '../../../server/test/factories/services';
import { readBody } from '../../../server/test/support/api-client';
import {
  fillFields,
  openTab,
  pressButton,
  selectChip,
  selectSegment,
  waitUntilAbsent,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
  await readBody(admin.put('/checklist').send({ itemNames: ['Horn', 'Rear brakes'] }));
});

async function openInspectionTab() {
  await renderApp({ account: admin, path: `jobs/${job.id}` });
  await selectSegment('Inspection');
}

function waitUntilCached(queryName) {
  return waitFor(async () =>
    expect(await AsyncStorage.getItem(`baylight.cache.${admin.user.id}.index`)).toContain(
      queryName,
    ),
  );
}

it('syncs an offline inspection of a job that was never viewed', async () => {
  const { network } = await renderApp({ account: admin });
  await waitUntilCached(`"${job.id}","inspection"`);
  await waitUntilCached(`"${job.id}","detail"`);
  await waitUntilCached('"checklist"');
  network.setOnline(false);
  await openTab('Jobs');
  await pressButton(new RegExp(job.number));
  await selectSegment('Inspection');
  await selectChip('Rear brakes: Urgent');
  await pressButton('Note or photo: Rear brakes');
  await fillFields({ 'Note (optional)': URGENT_RESULT.note });
  await pressButton('Add photo');
  await pressButton(/Take a photo/);
  await pressButton('Done');
  await pressButton('Mark the rest good');
  await screen.findByText('2 of 2 checked');
  await screen.findByText('Pending sync');

  network.setOnline(true);

  await waitUntilAbsent('Pending sync');
  expect(await listJobPhotos(admin, job)).toMatchObject([{ inspectionItemName: 'Rear brakes' }]);
  expect(await listInspectionItems(admin, job)).toMatchObject([{ rating: 'good' }, URGENT_RESULT]);
});

it("adds a finding to the estimate at the garage's usual hourly rate", async () => {
  await createService(admin, { labourRate: 90 });
  await recordResult(admin, job);
  await openInspectionTab();

  await pressButton('Quote: Rear brakes');
  await screen.findByDisplayValue('90.00');
  await pressButton('Save');

  await waitFor(() =>
    expect(screen.queryByLabelText(/^Rear brakes: Not sent, .*90\.00/)).toBeVisible(),
  );
});

it('shows the note of a finding, and not that of a good item', async () => {
  await recordResult(admin, job);
  await recordResult(admin, job, { name: 'Horn', rating: 'good', note: 'Loud' });

  await openInspectionTab();

  await waitUntilVisible(URGENT_RESULT.note);
  expect(screen.queryByText('Loud')).not.toBeOnTheScreen();
});

it('replaces the actions of the Work tab', async () => {
  await openInspectionTab();

  await screen.findByText('Share report with Noor');

  expect(screen.queryByText('Move to inspection')).not.toBeOnTheScreen();
});

describe('an unpriced line of a finding', () => {
  beforeEach(async () => {
    await recordResult(admin, job);
    await readBody(requestQuote(admin, job));
    await renderApp({ account: admin, path: `jobs/${job.id}` });
  });

  it.each(['Send estimate', 'Send with a note'])(
    'requires confirmation for "%s"',
    async (label) => {
      await pressButton(label);

      await waitFor(() =>
        expect(screen.queryByText(/“Rear brakes” has no price/)).toBeOnTheScreen(),
      );
      expect((await reloadJob(admin, job)).estimates).toEqual([]);
    },
  );

  it('is sent after confirmation', async () => {
    await pressButton('Send estimate');

    await pressButton('Send as free');

    await waitFor(() => expect(screen.queryByText(/^Estimate sent to/)).toBeOnTheScreen());
  });
});

it('shows the note and photo of an unshared finding with its sent line', async () => {
  await recordResult(admin, job);
  await addJobPhoto(admin, job, { inspectionItemName: URGENT_RESULT.name });
  await readBody(requestQuote(admin, job));
  await readBody(admin.post(`/jobs/${job.id}/estimate/send`));

  await renderApp({ path: `t/${getTrackingToken(job)}` });

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Photo 1 of Rear brakes' })).toBeVisible(),
  );
  expect(screen.getByText(URGENT_RESULT.note)).toBeVisible();
});

it('shares the report', async () => {
  await recordResult(admin, job);
  await openInspectionTab();

  await pressButton('Share report with Noor');

  await waitUntilVisible('Shared');
});

it('shows the photo of a shared finding on the tracking link', async () => {
  await recordResult(admin, job);
  await addJobPhoto(admin, job, { inspectionItemName: URGENT_RESULT.name });
  await readBody(requestInspectionShare(admin, job));

  await renderApp({ path: `t/${getTrackingToken(job)}` });

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Photo 1 of Rear brakes' })).toBeVisible(),
  );
});

describe('the checklist editor', () => {
  let queryClient;

  beforeEach(async () => {
    ({ queryClient } = await renderApp({ account: admin, path: 'settings/checklist' }));
  });

  async function saveChecklist() {
    await pressButton('Save checklist');
    await screen.findByText('Checklist saved');
    return (await readBody(admin.get('/checklist'))).itemNames;
  }

  it('adds an item', async () => {
    await pressButton('Add item');
    await fillFields({ 'Item 3': 'Tow bar' });

    expect(await saveChecklist()).toEqual(['Horn', 'Rear brakes', 'Tow bar']);
  });

  it('moves an item up', async () => {
    await pressButton('Move item 2 up');

    expect(await saveChecklist()).toEqual(['Rear brakes', 'Horn']);
  });

  it('removes an item', async () => {
    await pressButton('Remove item 1');

    expect(await saveChecklist()).toEqual(['Rear brakes']);
  });

  it("shows a colleague's change in an unedited list", async () => {
    await screen.findByDisplayValue('Horn');

    await readBody(admin.put('/checklist').send({ itemNames: ['Tow bar'] }));

    await screen.findByDisplayValue('Tow bar');
    expect(await saveChecklist()).toEqual(['Tow bar']);
  });

  it("keeps a colleague's addition in an edited list", async () => {
    await pressButton('Remove item 1');
    await readBody(admin.put('/checklist').send({ itemNames: ['Horn', 'Rear brakes', 'Tow bar'] }));

    await act(async () => {
      await queryClient.refetchQueries({ queryKey: ['checklist'] });
      await new Promise(notifyManager.schedule);
    });

    expect(await saveChecklist()).toEqual(['Rear brakes', 'Tow bar']);
  });

  it('reports a duplicate item', async () => {
    await fillFields({ 'Item 2': ' horn' });

    await pressButton('Save checklist');

    await waitUntilVisible('This item is already on the list');
  });
});

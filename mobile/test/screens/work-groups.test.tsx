import { screen, waitFor } from '@testing-library/react-native';
import {
  addLineItem,
  approveLines,
  buildDiscount,
  LABOUR_LINE,
  PART_LINE,
  requestResponse,
  sendLines,
} from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob } from '../../../server/test/factories/jobs';
import { createPart } from '../../../server/test/factories/parts';
import { readBody } from '../../../server/test/support/api-client';
import {
  fillFields,
  pressButton,
  waitUntilAbsent,
  waitUntilVisible,
} from '../support/interactions';
import { waitForAmount, WIPER_LINE } from '../support/job-work';
import { renderApp, server } from '../support/render-app';
import { selectPickerValue } from '../support/select-picker-value';

let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

function openJobCard() {
  return renderApp({ account: admin, path: `jobs/${job.id}` });
}

function expectButtonText(name, expectedText) {
  return waitFor(() =>
    expect(screen.queryByRole('button', { name })).toHaveTextContent(expectedText),
  );
}

describe('a titled group', () => {
  let groupId;

  beforeEach(async () => {
    const input = { title: 'Front brakes' };
    groupId = (await readBody(admin.post(`/jobs/${job.id}/line-groups`).send(input))).id;
    await addLineItem(admin, job, { ...LABOUR_LINE, groupId });
    await addLineItem(admin, job, { ...PART_LINE, groupId });
  });

  async function selectGroupAction(name) {
    await openJobCard();
    await pressButton(/^Front brakes/);
    await pressButton(name);
  }

  it('includes added labour in its subtotal', async () => {
    await selectGroupAction('Add labour');
    await fillFields({ Description: 'Bleed', 'Hourly rate': '40' });

    await pressButton('Add to job');

    await expectButtonText('Front brakes', /160\.00$/);
  });

  it('is renamed', async () => {
    await selectGroupAction('Rename');
    await fillFields({ Title: 'Rear brakes' });

    await pressButton('Save');

    await waitUntilVisible('Rear brakes');
  });

  it('is marked optional', async () => {
    await selectGroupAction(/^Mark as optional/);

    await expectButtonText('Front brakes', /Optional/);
  });

  it('is removed with its lines', async () => {
    await selectGroupAction('Remove from the job');

    await pressButton('Remove');

    await waitUntilVisible('No work added yet');
  });

  it('is offered again as a whole after a decline', async () => {
    await readBody(requestResponse(admin, await sendLines(admin, job, []), 'declined'));

    await selectGroupAction('Offer again');

    await waitForAmount('Total', '144.00');
  });

  it('stays required when an optional line moves into it', async () => {
    await addLineItem(admin, job, { ...WIPER_LINE, isOptional: true });
    await openJobCard();
    await pressButton(/^Part/);
    await selectPickerValue('Group', groupId);

    await pressButton('Save');

    await expectButtonText('Front brakes', /140\.00$/);
    expect(screen.queryByText('Optional')).not.toBeOnTheScreen();
  });

  it('labels a discount that exceeds its work as capped', async () => {
    await addLineItem(admin, job, { ...buildDiscount(150), groupId });

    await openJobCard();

    await expectButtonText('Discount', /capped.*120\.00$/);
  });
});

it('adds catalog items to a group that is started in Add work', async () => {
  await createPart(admin, { name: 'Oil filter', price: 12 });
  await openJobCard();
  await pressButton('Add work');
  await pressButton(/^Start a group/);
  await fillFields({ Title: 'Oil change' });
  await pressButton('Start group');
  await waitUntilAbsent('New group');

  await pressButton(/^Oil filter/);

  await waitUntilVisible(/^Adding here · .*12\.00$/);
});

it('shows the description of a lone line once', async () => {
  await addLineItem(admin, job);

  await openJobCard();

  expect(await screen.findAllByText(LABOUR_LINE.description)).toHaveLength(1);
});

it('shows the amount of a stock part beside Use', async () => {
  const { groupId } = await addLineItem(admin, job);
  const part = await createPart(admin);
  await addLineItem(admin, job, { ...PART_LINE, partId: part.id, qty: 2, groupId });

  await openJobCard();

  await screen.findByLabelText('Use Brake pad set');
  expect(screen.getByText(/^\D*60\.00$/)).toBeVisible();
});

it('shows the removal of an approved discount as awaiting approval', async () => {
  await approveLines(admin, job, [LABOUR_LINE, buildDiscount(10)]);
  await openJobCard();
  await pressButton(/^Discount/);
  await pressButton('Remove line');

  await pressButton('Remove');

  await waitUntilVisible(/10\.00, removal awaits approval$/);
});

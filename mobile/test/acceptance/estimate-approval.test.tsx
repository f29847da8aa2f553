import { screen } from '@testing-library/react-native';
import { sendLines } from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { createOwnerJob } from '../../../server/test/factories/jobs';
import { createOwner } from '../../../server/test/factories/users';
import { pressButton } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

describe('the owner approves a sent estimate', () => {
  let admin;
  let job;

  beforeEach(async () => {
    admin = await createGarage(server);
    const owner = await createOwner(server);
    job = await createOwnerJob(admin, owner);
    await sendLines(admin, job);
    await renderApp({ account: owner });
    await pressButton(/^Review estimate · .*144\.00/);
    await pressButton(/^Approve .*144\.00/);
    await screen.findByText('Your Civic is being repaired');
  });

  it('moves the job to in_progress', async () => {
    const response = await admin.get(`/jobs/${job.id}`);

    expect(response.body.stage).toBe('in_progress');
  });

  it('shows both events in the timeline, newest first', () => {
    const titles = screen.getAllByText(/^(In progress|You approved .*|Estimate sent|Received)$/);

    expect(titles.map((title) => title.props.children)).toEqual([
      'In progress',
      expect.stringMatching(/^You approved .*144\.00$/),
      'Estimate sent',
      'Received',
    ]);
  });
});

import { waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { advanceJob, createJob } from '../../../server/test/factories/jobs';
import { buildSignUpInput, listOutboxMessages } from '../../../server/test/factories/users';
import { fillFields, openTab, pressButton, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

describe('a new owner adds the plate "ab 12 cd"', () => {
  beforeEach(async () => {
    const { name, email, password } = buildSignUpInput();
    await renderApp();
    await pressButton('I own a vehicle');
    await fillFields({
      'Your name': name,
      'Mobile phone': '(416) 555-0142',
      Email: email,
      Password: password,
    });
    await pressButton('Sign up');
    await pressButton('Add vehicle');
    await fillFields({
      Plate: 'ab 12 cd',
      Year: '2019',
      Make: 'Honda',
      Model: 'Civic',
      Odometer: '82,140',
    });
    await pressButton('Save vehicle');
  });

  it('lists the vehicle as AB12CD', async () => {
    await openTab('Vehicles');

    await waitUntilVisible('AB12CD');
  });

  it('shows the reminders empty state on Home', async () => {
    await waitUntilVisible('No reminders yet');
  });
});

it('sends an unlinked customer a short SMS with the job number when the job is ready', async () => {
  const admin = await createGarage(server);
  const job = await advanceJob(admin, await createJob(admin), 'quality_check');
  await renderApp({ account: admin });
  await openTab('Jobs');
  await pressButton(/JC-000001/);

  await pressButton('Move to ready');

  await waitFor(async () => {
    const messages = await listOutboxMessages(server, job.customerPhone);
    const sms = messages.find((message) => message.text.includes('JC-000001 is ready'));
    expect(sms.text.length).toBeLessThan(161);
  });
});

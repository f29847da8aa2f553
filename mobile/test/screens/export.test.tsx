import { screen, waitFor } from '@testing-library/react-native';
import { createOwnVehicle } from '../../../server/test/factories/customers';
import { createLogEntry } from '../../../server/test/factories/history';
import { createJob } from '../../../server/test/factories/jobs';
import { createPart } from '../../../server/test/factories/parts';
import { createLocation } from '../../../server/test/factories/staff';
import { signUpUser } from '../../../server/test/factories/users';
import { pressButton, pressText, selectChip } from '../support/interactions';
import { createMorningGarage } from '../support/morning-garage';
import { renderApp, server } from '../support/render-app';

async function readSharedText({ fileGateway }) {
  await waitFor(() => expect(fileGateway.shareFile).toHaveBeenCalled());
  return Buffer.from(fileGateway.shareFile.mock.calls[0][0].bytes).toString();
}

it('shares the parts of the selected location', async () => {
  const admin = await createMorningGarage();
  await createPart(admin);
  await createPart(admin, { sku: 'QE-1', locationId: (await createLocation(admin)).id });
  const { services } = await renderApp({ account: admin, path: 'settings/export' });

  await selectChip('Queen East');
  await pressButton(/Stock, cost and price/);

  const rows = (await readSharedText(services)).trim().split('\r\n').slice(1);
  expect(rows).toEqual(['QE-1,Oil filter,10,18,30,2,Queen East,,']);
});

it('omits the jobs outside the selected period', async () => {
  const admin = await createMorningGarage();
  const job = await createJob(admin);
  const { services } = await renderApp({ account: admin, path: 'settings/export' });

  await pressButton('Period: All time');
  await pressText('Last month');
  await screen.findByText('Only those with a job opened in this period.');
  await pressButton(/Every job card/);

  expect(await readSharedText(services)).not.toContain(job.number);
});

it('shares nothing when the transfer fails midway', async () => {
  const admin = await createMorningGarage();
  const { network, services } = await renderApp({ account: admin, path: 'settings/export' });
  network.sendRequest.mockImplementation(async (request, options) =>
    request.url.includes('/exports/')
      ? {
          ok: true,
          headers: new Headers(),
          arrayBuffer: () => Promise.reject(new TypeError('terminated')),
        }
      : fetch(request, options),
  );

  await pressButton(/Stock, cost and price/);

  await screen.findByText(/needs a connection/);
  expect(services.fileGateway.shareFile).not.toHaveBeenCalled();
});

it("shares a vehicle's service history as a PDF", async () => {
  const owner = await signUpUser(server);
  const vehicle = await createOwnVehicle(owner);
  await createLogEntry(owner, vehicle);
  const { services } = await renderApp({ account: owner, path: `vehicles/${vehicle.id}` });

  await pressButton('Share service history');

  expect(await readSharedText(services)).toMatch(/^%PDF/);
});

import { screen, waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob } from '../../../server/test/factories/jobs';
import { createPart } from '../../../server/test/factories/parts';
import { readBody } from '../../../server/test/support/api-client';
import { pressButton } from '../support/interactions';
import { renderApp, server } from '../support/render-app';
import { createScannerGateway, scanBarcode } from '../support/scanner-gateway';

const BARCODE = '4006381333931';
const VIN = '1FTBR1C8XMKA12347';

let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

async function scanPart(path) {
  await renderApp({ account: admin, path });
  await pressButton('Scan a barcode');
  await scanBarcode(BARCODE);
}

it('opens the part with a scanned barcode', async () => {
  await createPart(admin, { barcode: BARCODE });

  await scanPart('garage/inventory');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Adjust stock' })).toBeVisible());
});

it('starts a new part with an unknown barcode', async () => {
  await createPart(admin);

  await scanPart('garage/inventory');

  await waitFor(() => expect(screen.queryByLabelText('Barcode')).toHaveDisplayValue(BARCODE));
});

it('adds a scanned part to a job once', async () => {
  const part = await createPart(admin, { barcode: BARCODE });
  const job = await createJob(admin);

  await scanPart(`jobs/${job.id}/add-work`);
  await screen.findByText('Oil filter added');

  const { lineItems } = await readBody(admin.get(`/jobs/${job.id}`));
  expect(lineItems).toMatchObject([{ partId: part.id, qty: 1 }]);
});

it('fills the VIN at intake', async () => {
  await renderApp({ account: admin, path: 'jobs/new' });

  await pressButton('Scan the VIN');
  await scanBarcode(`I${VIN}`);
  await pressButton(/^More/);

  await waitFor(() => expect(screen.queryByLabelText('VIN (optional)')).toHaveDisplayValue(VIN));
});

it('offers Settings when the camera permission is denied', async () => {
  const scannerGateway = createScannerGateway({ isGranted: false });
  await renderApp({ account: admin, path: 'jobs/new', scannerGateway });

  await pressButton('Scan the VIN');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Open Settings' })).toBeOnTheScreen(),
  );
});

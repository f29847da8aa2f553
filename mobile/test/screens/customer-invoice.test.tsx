import { screen, waitFor } from '@testing-library/react-native';
import { issueCreditNote } from '../../../server/test/factories/credit-notes';
import { LABOUR_LINE } from '../../../server/test/factories/estimates';
import { createInvoice } from '../../../server/test/factories/invoices';
import { createJob, getTrackingToken } from '../../../server/test/factories/jobs';
import { recordDeposit } from '../../../server/test/factories/ledger';
import { pressButton, waitUntilVisible } from '../support/interactions';
import { createMorningGarage } from '../support/morning-garage';
import { renderApp } from '../support/render-app';

beforeEach(async () => {
  const admin = await createMorningGarage();
  const job = await createJob(admin);
  await recordDeposit(admin, job, 50);
  await issueCreditNote(admin, await createInvoice(admin, { job }), { amount: 30 });
  await renderApp({ path: `t/${getTrackingToken(job)}` });
});

it('shows the due date, the paid amount and the credit with the balance', async () => {
  await waitUntilVisible(/^Due today · .*50\.00 paid · .*30\.00 taken off$/);
});

it.each([
  ['credit notes', 'Credit note CN-000001'],
  ['billed lines', LABOUR_LINE.description],
])("lists the invoice's %s", async (_contentName, expectedText) => {
  await pressButton('Invoice');

  await waitFor(() => expect(screen.queryByText(expectedText)).toBeOnTheScreen());
});

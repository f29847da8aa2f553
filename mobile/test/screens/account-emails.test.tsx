import { emailDocument } from '../../../server/test/factories/emails';
import { createGarage } from '../../../server/test/factories/garages';
import { createInvoice } from '../../../server/test/factories/invoices';
import { waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

it("lists an emailed statement in the customer's account", async () => {
  const admin = await createGarage(server);
  const { customerId } = await createInvoice(admin);
  await emailDocument(admin, 'statement', customerId, { recipientEmail: 'fleet@example.com' });

  await renderApp({ account: admin, path: `customers/${customerId}` });

  await waitUntilVisible(/^Statement .* fleet@example.com$/);
});

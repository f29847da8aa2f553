import { expect, test } from '@playwright/test';
import { createGarage } from '../server/test/factories/garages';
import { createInvoice } from '../server/test/factories/invoices';
import { server } from './environment';
import { fillFields, pressButton, signIn } from './interactions';

test('a double tap on Record payment does not confirm the prefilled amount', async ({ page }) => {
  const admin = await createGarage(server);
  const invoice = await createInvoice(admin);
  await signIn(page, admin);
  await page.goto(`/invoices/${invoice.id}`);

  await page.getByRole('button', { name: 'Record payment' }).dblclick({ delay: 30 });
  await fillFields(page, { Amount: '100' });
  await pressButton(page, 'Confirm payment');

  await expect(page.getByText('Partly paid')).toBeVisible();
});

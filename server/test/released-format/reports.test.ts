import { describe, expect, it } from 'vitest';
import { readBody } from '../support/api-client.js';
import { useReleasedServer } from './released-server.js';

function getReport({ admin }, reportName, date = '2027-01-09') {
  return readBody(admin.get(`/reports/${reportName}`).query({ from: date, to: date }));
}

describe('the released records', () => {
  const clients = useReleasedServer();

  // The subtotals are 103, 330 and three of 350. A fourth of 350 is void.
  it('are in the sales report', async () => {
    expect(await getReport(clients, 'sales')).toMatchObject({
      subtotal: 1483,
      voidedSubtotal: -350,
      byKind: [1232.86, 250.14, 0, 0].map((subtotal) => ({ subtotal })),
      taxes: [{ name: 'Tax', ratePct: 8.25, taxableAmount: 1483, amount: 122.37 }],
      total: 1605.37,
    });
  });

  it('count only labour as gross profit, because no part has a cost', async () => {
    expect(await getReport(clients, 'sales')).toMatchObject({
      uncostedLineCount: 6,
      uncostedSubtotal: 250.14,
      grossProfit: 1232.86,
    });
  });

  it('list a partial approval with its declined work', async () => {
    expect((await getReport(clients, 'sales/estimates')).items).toContainEqual(
      expect.objectContaining({ quotedTotal: 411.35, approvedTotal: 378.88 }),
    );
  });

  it('are in the takings', async () => {
    expect((await getReport(clients, 'takings')).total).toBe(540.38);
  });

  it('owe the sales less the takings', async () => {
    expect((await getReport(clients, 'receivables')).total).toBe(1064.99);
  });
});

describe('a released invoice that was voided on a later day', () => {
  const clients = useReleasedServer(
    `UPDATE public.invoices SET voided_at = '2027-02-02T03:00Z' WHERE voided_at IS NOT NULL`,
  );

  it('is reversed on the local date of the void', async () => {
    expect((await getReport(clients, 'sales', '2027-02-01')).total).toBe(-378.88);
  });
});

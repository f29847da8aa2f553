import { expect, it } from 'vitest';
import { buildLine, PRICING } from '../../../test/factories/job-work.js';
import { withdrawCustomerAnswers } from './withdrawal-rules.js';

it.each([
  ['approved', 'app', 'draft'],
  ['declined', 'link', 'draft'],
  ['approved', 'phone', 'approved'],
  ['declined', 'in_person', 'declined'],
])('gives a line that was %s by %s the status %s', (status, responseChannel, expectedStatus) => {
  const line = buildLine(status, 100);
  const estimates = [{ version: 1, status, responseChannel, lines: [line] }];

  expect(withdrawCustomerAnswers({ lines: [line], estimates, pricing: PRICING })).toMatchObject([
    { status: expectedStatus },
  ]);
});

it("keeps the price that staff recorded before the customer's approval of an increase", () => {
  const line = buildLine('approved', 150);
  const estimates = [
    { version: 2, status: 'approved', responseChannel: 'app', lines: [line] },
    {
      version: 1,
      status: 'approved',
      responseChannel: 'phone',
      lines: [{ ...line, unitPrice: 100 }],
    },
  ];

  expect(withdrawCustomerAnswers({ lines: [line], estimates, pricing: PRICING })).toMatchObject([
    { status: 'draft', previousValues: { total: 100 } },
  ]);
});

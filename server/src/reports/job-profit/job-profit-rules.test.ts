import { expect, it } from 'vitest';
import { calculateJobProfit } from './job-profit-rules.js';

it.each([
  ['subtracts the cost', 50, 0, 150, 75],
  ['omits uncosted sales', 50, 100, 50, 50],
  ['reports a loss', 250, 0, -50, -25],
  ['has no margin without costed sales', 0, 200, 0, null],
])('calculateJobProfit %s', (_description, cost, uncostedSubtotal, grossProfit, marginPct) => {
  expect(calculateJobProfit({ subtotal: 200, cost, uncostedSubtotal })).toMatchObject({
    grossProfit,
    marginPct,
  });
});

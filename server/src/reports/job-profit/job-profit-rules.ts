import { calculateInvoiceCosts } from '../../billing/invoice-line-rules.js';
import { splitSubtotal } from '../../billing/sales-entries/sales-entry-rules.js';
import { listActiveLines } from '../../jobs/work/approval-rules.js';
import type { JobWork } from '../../jobs/work/group-rules.js';
import { isUncosted } from '../../jobs/work/line-detail-rules.js';
import { sumDecimals } from '../../pricing/decimals.js';
import { splitDiscounts } from '../../pricing/discount-split-rules.js';
import { priceLines } from '../../pricing/line-total-rules.js';
import type { PricingSettings } from '../../pricing/pricing.schemas.js';
import { calculateTotals } from '../../pricing/total-rules.js';
import type { JobProfit } from './job-profit.schemas.js';

export interface JobSales {
  subtotal: number;
  cost: number;
  uncostedSubtotal: number;
}

/** Returns the sales of an invoice that bills every line which is not declined. */
export function estimateJobSales(jobLines: JobWork['lines'], pricing: PricingSettings): JobSales {
  const { currency } = pricing;
  const activeLines = listActiveLines(jobLines);
  const totals = calculateTotals(activeLines, pricing);
  const lines = splitDiscounts(priceLines(activeLines, currency), pricing);
  const lineAmounts = splitSubtotal({ ...totals, currency, lines, creditNotes: [] });
  const uncostedAmounts = lines.map((line, index) =>
    isUncosted(line) ? (lineAmounts[index] ?? 0) : 0,
  );
  return {
    subtotal: totals.subtotal,
    cost: calculateInvoiceCosts(lines, currency).costTotal,
    uncostedSubtotal: sumDecimals(uncostedAmounts),
  };
}

export function calculateJobProfit({ subtotal, cost, uncostedSubtotal }: JobSales): JobProfit {
  const costedSubtotal = sumDecimals([subtotal, -uncostedSubtotal]);
  const grossProfit = sumDecimals([costedSubtotal, -cost]);
  const marginPct = costedSubtotal > 0 ? Math.round((100 * grossProfit) / costedSubtotal) : null;
  return { grossProfit, marginPct, uncostedSubtotal };
}

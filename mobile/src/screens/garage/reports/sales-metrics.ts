import type { SalesEntry, SalesFigure, SalesReport } from '@/api/schema.generated';
import { formatTaxLabel } from '@/components/money/tax-rows';
import { LABELS_BY_KIND } from '../settings/line-kind-options';

interface SalesMetric {
  title: string;
  /** The server's filter for the entries that contribute. By default, all entries do. */
  figure?: SalesFigure;
  getAmount: (entry: SalesEntry) => number;
}

function createLineKindMetric(kind: SalesReport['byKind'][number]['kind']): SalesMetric {
  return {
    title: LABELS_BY_KIND[kind],
    figure: kind,
    getAmount: ({ byKind }) => byKind.find((share) => share.kind === kind)?.subtotal ?? 0,
  };
}

function getSubtotal({ subtotal }: SalesEntry): number {
  return subtotal;
}

export const SALES_METRICS = {
  subtotal: { title: 'Sales before tax', getAmount: getSubtotal },
  labour: createLineKindMetric('labour'),
  part: createLineKindMetric('part'),
  sublet: createLineKindMetric('sublet'),
  fee: createLineKindMetric('fee'),
  total: { title: 'Total including tax', getAmount: (entry) => entry.total },
  tax: { title: 'All tax', getAmount: (entry) => entry.tax },
  exempt: { title: 'Exempt sales', figure: 'exempt', getAmount: (entry) => entry.exemptSubtotal },
  untaxed: {
    title: 'Other sales without tax',
    figure: 'untaxed',
    getAmount: (entry) => entry.untaxedSubtotal,
  },
  grossProfit: { title: 'Gross profit', getAmount: (entry) => entry.grossProfit },
  cost: { title: 'Cost of parts and sublet work', getAmount: (entry) => entry.cost },
  uncosted: {
    title: 'Left out of profit',
    figure: 'uncosted',
    getAmount: (entry) => entry.uncostedSubtotal,
  },
  invoiced: { title: 'Invoiced', figure: 'invoice', getAmount: getSubtotal },
  credited: { title: 'Credit notes', figure: 'credit_note', getAmount: getSubtotal },
  voided: { title: 'Voided', figure: 'void', getAmount: getSubtotal },
} satisfies Record<string, SalesMetric>;

export type SalesMetricName = keyof typeof SALES_METRICS;

export type SalesSelection = {
  metric?: SalesMetricName;
  /** With `taxRatePct`, selects one tax instead of `metric`. */
  taxName?: string;
  taxRatePct?: number;
};

export function getSalesMetric({
  metric = 'subtotal',
  taxName,
  taxRatePct,
}: SalesSelection): SalesMetric {
  if (taxName === undefined || taxRatePct === undefined) {
    return SALES_METRICS[metric];
  }
  return {
    title: formatTaxLabel({ name: taxName, ratePct: taxRatePct }),
    getAmount: ({ taxes }) =>
      taxes.find(({ name, ratePct }) => name === taxName && ratePct === taxRatePct)?.amount ?? 0,
  };
}

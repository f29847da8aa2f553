import { type PricingSettings, type Tax, WORK_KINDS } from '../../pricing/pricing.schemas.js';

/** A job's stored tax settings, and the current ones of its garage, location and customer. */
export interface JobTaxRow extends Omit<PricingSettings, 'taxes'> {
  /** Null until the first estimate. */
  taxSettings: Omit<PricingSettings, 'currency'> | null;
  taxName: string;
  taxRatePct: number;
  locationTaxes: Tax[] | null;
}

export function getCurrentSettings(job: JobTaxRow): PricingSettings {
  const { currency, isTaxInclusive, isTaxExempt } = job;
  const garageTax = { name: job.taxName, ratePct: job.taxRatePct, lineKinds: WORK_KINDS };
  return { taxes: job.locationTaxes ?? [garageTax], isTaxInclusive, isTaxExempt, currency };
}

export function getPricingSettings(job: JobTaxRow): PricingSettings {
  const { taxes, isTaxInclusive, isTaxExempt } = job.taxSettings ?? getCurrentSettings(job);
  return { taxes, isTaxInclusive, isTaxExempt, currency: job.currency };
}

/** Is independent of the order of `taxes` and of `lineKinds`. */
function serializeSettings({ taxes, isTaxInclusive, isTaxExempt }: PricingSettings): string {
  const taxKeys = taxes.map(({ name, ratePct, lineKinds }) => [
    name,
    ratePct,
    lineKinds.toSorted(),
  ]);
  return JSON.stringify([isTaxInclusive, isTaxExempt, taxKeys.map(String).sort()]);
}

export function hasOutdatedTaxes(job: JobTaxRow): boolean {
  return serializeSettings(getPricingSettings(job)) !== serializeSettings(getCurrentSettings(job));
}

import type { JobSummary } from '@/api/schema.generated';
import { matchesSearch, normalizeSearchText } from '@/lib/search-text';

function normalizeJobNumber(text: string): string {
  return normalizeSearchText(text).replace(/^(jc)?0*/, '');
}

/** "JC-000123" equals the searches "JC-123" and "123". */
export function hasJobNumber(job: JobSummary, search = ''): boolean {
  return normalizeJobNumber(job.number) === normalizeJobNumber(search);
}

export function matchesJobSearch(job: JobSummary, search: string): boolean {
  const { number, vehicle, vin, customerName, customerPhone, customerAlternatePhone } = job;
  const texts = [
    number,
    vehicle.plate,
    vin,
    customerName,
    job.transliteratedCustomerName,
    customerPhone,
    customerAlternatePhone,
  ];
  return hasJobNumber(job, search) || matchesSearch(texts, search);
}

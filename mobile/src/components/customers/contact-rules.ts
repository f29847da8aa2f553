import type { JobSummary } from '@/api/schema.generated';
import { formatPhone } from '@/lib/phone';

/** The number that a Call button of a job or booking dials. */
export function getCallNumber(
  record: Pick<JobSummary, 'customerPhone' | 'customerAlternatePhone'>,
): string | null {
  return record.customerPhone ?? record.customerAlternatePhone;
}

export function formatOptionalPhone(phone: string | null): string {
  return phone ? formatPhone(phone) : 'No phone';
}

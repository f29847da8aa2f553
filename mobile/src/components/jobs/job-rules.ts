import { isAfter } from 'date-fns';
import type { JobSummary } from '@/api/schema.generated';

export function isPastPromisedTime({ isOpen, stage, promisedAt }: JobSummary, now: Date): boolean {
  return isOpen && stage !== 'ready' && promisedAt !== null && isAfter(now, promisedAt);
}

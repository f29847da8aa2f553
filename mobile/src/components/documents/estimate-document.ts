import type { DocumentReference } from '@/api/documents';
import type { CustomerJob, Estimate, Job } from '@/api/schema.generated';

export function getEstimateDocument(
  { id, version }: Estimate,
  { number, quote }: Job | CustomerJob,
): DocumentReference {
  const name = quote ? 'Quote' : 'Estimate';
  return {
    kind: 'estimate',
    id,
    title: `${name} ${number}, version ${version}`,
    fileName: `${name.toLowerCase()}-${number}-${version}.pdf`,
  };
}

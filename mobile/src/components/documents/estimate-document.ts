import type { DocumentReference } from '@/api/documents';
import type { CustomerJob, EstimateSummary, Job } from '@/api/schema.generated';

export function getEstimateDocument(
  { id, version }: EstimateSummary,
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

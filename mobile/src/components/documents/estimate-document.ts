import type { DocumentReference } from '@/api/documents';
import type { Estimate } from '@/api/schema.generated';

export function getEstimateDocument(
  { id, version }: Estimate,
  jobNumber: string,
): DocumentReference {
  return {
    kind: 'estimate',
    id,
    title: `Estimate ${jobNumber}, version ${version}`,
    fileName: `estimate-${jobNumber}-${version}.pdf`,
  };
}

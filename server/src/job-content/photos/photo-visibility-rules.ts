import { createInspectionReport } from '../inspections/inspection-rules.js';
import type { Inspection, InspectionReport } from '../inspections/inspections.schemas.js';
import type { JobPhoto } from './job-photos.schemas.js';

/** An inspection photo is visible with its finding. Any other photo is visible if `isShared`. */
export function selectCustomerContent(
  photos: JobPhoto[],
  inspection: Inspection,
  sentLineIds: string[],
  completedLineIds?: string[],
): { photos: JobPhoto[]; inspection: InspectionReport } {
  return {
    photos: photos.filter((photo) => photo.isShared && photo.inspectionItemName === null),
    inspection: createInspectionReport(inspection, photos, sentLineIds, completedLineIds),
  };
}

export function isPhotoVisibleToCustomer(
  photo: JobPhoto,
  inspection: Inspection,
  sentLineIds: string[],
): boolean {
  const content = selectCustomerContent([photo], inspection, sentLineIds);
  const findingPhotos = content.inspection.findings.flatMap((finding) => finding.photos);
  return [...content.photos, ...findingPhotos].includes(photo);
}

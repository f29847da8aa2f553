import type { PricedWork } from '../../jobs/estimates/estimates.schemas.js';
import { isWorkComplete, type Stage } from '../../jobs/stage-rules.js';
import type { JobPhoto } from '../photos/job-photos.schemas.js';
import {
  type Inspection,
  type InspectionItem,
  type InspectionReport,
  RATINGS,
} from './inspections.schemas.js';

export const DEFAULT_ITEM_NAMES = [
  'Front brakes',
  'Rear brakes',
  'Front tyres',
  'Rear tyres',
  'Steering and suspension',
  'Exhaust',
  'Engine oil',
  'Coolant',
  'Brake fluid',
  'Belts and hoses',
  'Battery',
  'Air and cabin filters',
  'Lights and horn',
  'Wipers and glass',
  'Dashboard warnings',
];

export function listCompletedLineIds(stage: Stage, approvedWork: PricedWork | null): string[] {
  return isWorkComplete(stage) && approvedWork ? approvedWork.lines.map(({ id }) => id) : [];
}

/** Returns the part of an inspection that its customer may see. */
export function createInspectionReport(
  { sharedAt, items }: Inspection,
  photos: JobPhoto[],
  sentLineIds: string[],
  completedLineIds: string[] = [],
): InspectionReport {
  const findings = RATINGS.flatMap((rating) =>
    items
      .filter((item) => item.rating === rating)
      .map((item) => ({
        ...item,
        rating,
        lineItemId: sentLineIds.find((id) => id === item.lineItemId) ?? null,
        isRepaired: rating !== 'good' && completedLineIds.some((id) => id === item.lineItemId),
        photos: photos.filter((photo) => photo.inspectionItemName === item.name),
      })),
  );
  return {
    sharedAt,
    findings: sharedAt ? findings : findings.filter(({ lineItemId }) => lineItemId !== null),
  };
}

/** Formats the counts like "1 urgent, 14 good". */
export function formatRatingCounts(items: InspectionItem[]): string {
  return RATINGS.flatMap((rating) => {
    const itemCount = items.filter((item) => item.rating === rating).length;
    return itemCount > 0 ? `${itemCount} ${rating}` : [];
  }).join(', ');
}

import type { Inspection, InspectionItem, InspectionResult } from '@/api/schema.generated';
import { MAX_LONG_TEXT_LENGTH } from '@/lib/field-schemas';
import { joinDetails } from '@/lib/text';

/** The findings that an invoice prints as open, although no line tells whether they were repaired. */
export function listUnquotedFindings(inspection: Inspection | undefined): InspectionItem[] {
  const sharedItems = inspection?.sharedAt ? inspection.items : [];
  return sharedItems.filter(
    ({ rating, lineItemId }) => (rating === 'urgent' || rating === 'advisory') && !lineItemId,
  );
}

/** Keeps the previous `rating` and `note` in the new note, because the customer has read them. */
export function createRepairedResult({ name, rating, note }: InspectionItem): InspectionResult {
  const repairNote = joinDetails(`Repaired, was ${rating}`, note);
  return { name, rating: 'good', note: repairNote.slice(0, MAX_LONG_TEXT_LENGTH) };
}

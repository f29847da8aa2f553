import type { PdfField, PdfSection } from '../../common/pdf/pdf-description.js';
import type { PdfFormats } from '../../common/pdf/pdf-formats.js';
import type { CheckInRow } from '../../jobs/check-ins/check-ins.repository.js';
import { SIGNATURE_SIZE, type VehicleCondition } from '../../jobs/check-ins/check-ins.schemas.js';
import type { JobView } from '../../jobs/job-views.repository.js';

const HEADING = 'Condition at check-in';
const LABEL_BY_FUEL_LEVEL = {
  empty: 'Empty',
  quarter: '1/4 tank',
  half: '1/2 tank',
  three_quarters: '3/4 tank',
  full: 'Full',
};

function listConditionFields({ fuelLevel, damageNote, photoIds }: VehicleCondition): PdfField[] {
  return [
    { label: 'Fuel level', value: fuelLevel ? LABEL_BY_FUEL_LEVEL[fuelLevel] : 'Not recorded' },
    { label: 'Existing damage', value: damageNote ?? 'No note' },
    { label: 'Damage photos', value: photoIds.length > 0 ? `${photoIds.length} in total` : null },
  ];
}

function describeCondition(heading: string, fields: PdfField[], mediaIds: string[]): PdfSection[] {
  return [
    { kind: 'heading', text: heading },
    { kind: 'notes', fields },
    { kind: 'photos', mediaIds },
  ];
}

/** Only the signed condition precedes the signature. Later changes follow under their own heading. */
export function describeCheckIn(
  job: JobView,
  checkIn: CheckInRow,
  formats: PdfFormats,
): PdfSection[] {
  const { signature, fuelLevel, damageNote, photoIds, mediaIds } = checkIn;
  const fields = listConditionFields(checkIn);
  if (!signature) {
    const isEmpty = fuelLevel === null && damageNote === null && photoIds.length === 0;
    return isEmpty ? [] : describeCondition(`${HEADING} (not signed)`, fields, mediaIds);
  }
  const signedFields = listConditionFields(signature);
  const isSignedByIndex = photoIds.map((id) => signature.photoIds.includes(id));
  const signedMediaIds = mediaIds.filter((_id, index) => isSignedByIndex[index]);
  const unsignedSections = describeCondition(
    'Changed after signing (not covered by the signature)',
    fields
      .filter(({ value }, index) => value !== signedFields[index]?.value)
      .map(({ label, value }) => ({ label, value: value ?? 'None' })),
    mediaIds.filter((_id, index) => !isSignedByIndex[index]),
  );
  const caption = `Condition signed by ${job.customerName}, ${formats.formatInstant(signature.signedAt, job.timeZone)}`;
  return [
    ...describeCondition(HEADING, signedFields, signedMediaIds),
    { kind: 'signature', path: signature.path, viewBox: SIGNATURE_SIZE, caption },
    ...(checkIn.hasUnsignedChanges ? unsignedSections : []),
  ];
}

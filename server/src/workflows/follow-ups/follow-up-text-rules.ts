import { formatMessageAmount } from '../../common/currencies.js';
import { FieldError } from '../../common/errors/api-error.js';
import { DEFAULT_REMINDER_TITLE } from '../../customers/reminders/service-interval-rules.js';
import { formatMessageVehicle } from '../../customers/vehicles/vehicle-rules.js';
import { selectSmsPhone } from '../../notifications/sms-consent-rules.js';
import { composeSms, MAX_SMS_LENGTH, type SmsPart } from '../../notifications/sms-rules.js';
import type { FollowUp, FollowUpRow } from './follow-ups.schemas.js';

export function selectTextChannel({
  smsConsent,
  ownerUserId,
}: FollowUpRow): FollowUp['textChannel'] {
  if (selectSmsPhone(smsConsent)) {
    return 'sms';
  }
  return ownerUserId ? 'app' : null;
}

function listDraftParts(followUp: FollowUpRow): SmsPart[] {
  const { kind, title, vehicle, isModelAmbiguous, currency } = followUp;
  const vehicleName = { name: formatMessageVehicle(vehicle, isModelAmbiguous) };
  const amount = formatMessageAmount(followUp.amount ?? 0, currency);
  const linkLabel = selectTextChannel(followUp) === 'sms' ? ' Book:' : '';
  // The title of an imported service, which has no jobId, describes past work.
  const isServiceNamed = followUp.jobId !== null && title !== DEFAULT_REMINDER_TITLE;
  const dueWork = isServiceNamed ? ['its next ', { name: title }] : ['a service'];
  const partsByKind: Record<FollowUpRow['kind'], SmsPart[]> = {
    service_due: ['Your ', vehicleName, ' is due for ', ...dueWork, '.', linkLabel],
    declined_work: ['Your ', vehicleName, ' still needs: ', { name: title }, '.', linkLabel],
    unanswered_quote: [
      `Shall we go ahead with quote ${title} for your `,
      vehicleName,
      { detail: ` at ${amount}` },
      '?',
    ],
    overdue_invoice: [`Invoice ${title} is overdue`, { detail: `, with ${amount} to pay` }, '.'],
  };
  return partsByKind[kind];
}

/** Returns the prefilled text, which fits one segment once `appendLink` has added `link`. */
export function createDraftText(followUp: FollowUpRow, link: string): string {
  const suffix = ` ${link}`;
  const sms = composeSms(followUp.garageName, ...listDraftParts(followUp), suffix);
  return sms.slice(0, -suffix.length);
}

export function getMaxTextLength(link: string): number {
  return MAX_SMS_LENGTH - link.length - 1;
}

/** Converts `text` to GSM-7, which can lengthen it. Throws unless the result fits one segment. */
export function appendLink(text: string, link: string): string {
  const convertedText = composeSms('', text);
  const maxLength = getMaxTextLength(link);
  if (convertedText.length > maxLength) {
    const message = `Expected at most ${maxLength} GSM-7 characters, received ${convertedText.length}`;
    throw new FieldError('SMS_TOO_LONG', 'text', message);
  }
  return `${convertedText} ${link}`;
}

import anyAscii from 'any-ascii';
import {
  isSupportedCountry,
  isValidPhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

export const REPLY_WINDOW_HOURS = 7 * 24;

/** Excludes CANCEL and END, which a garage's customer can mean for a booking or for the work. */
const STOP_KEYWORDS = ['STOP', 'STOPALL', 'UNSUBSCRIBE', 'ARRET'];
const START_KEYWORDS = ['START', 'UNSTOP'];

export interface ReplyJob {
  id: string;
  garageId: string;
  locationId: string;
}

export interface RecentSms {
  garageId: string | null;
  /** Null unless the SMS was about a job of an open garage, whose customer still has the number. */
  job: ReplyJob | null;
}

/** A keyword is the whole of `text`, in any case and with any punctuation. */
export function parseKeyword(text: string): 'stop' | 'start' | null {
  const word = anyAscii(text.replace(/[^\p{L}\p{N}]/gu, '')).toUpperCase();
  if (STOP_KEYWORDS.includes(word)) {
    return 'stop';
  }
  return START_KEYWORDS.includes(word) ? 'start' : null;
}

/** `recentSms` is newest first. Returns null unless all of them are from one garage. */
export function selectReplyJob(recentSms: RecentSms[]): ReplyJob | null {
  const garageIds = new Set(recentSms.map((sms) => sms.garageId));
  return garageIds.size === 1 ? (recentSms.find((sms) => sms.job)?.job ?? null) : null;
}

/** Lists the E.164 readings of `sender`: international with or without "+", or national. */
export function listCandidatePhones(sender: string, countryCodes: string[]): string[] {
  const phoneNumbers = [
    parsePhoneNumberFromString(sender.replace(/^(\+|00)?/, '+'), { extract: false }),
    ...countryCodes
      .filter((countryCode) => isSupportedCountry(countryCode))
      .map((defaultCountry) =>
        parsePhoneNumberFromString(sender, { defaultCountry, extract: false }),
      ),
  ];
  return [...new Set(phoneNumbers.flatMap((phone) => (phone?.isPossible() ? [phone.number] : [])))];
}

/** Prefers `knownPhones`, the candidates that were texted or are blocked. Null unless one remains. */
export function selectSenderPhone(candidatePhones: string[], knownPhones: string[]): string | null {
  const [phone = null, ...otherPhones] =
    knownPhones.length > 0
      ? knownPhones
      : candidatePhones.filter((candidate) => isValidPhoneNumber(candidate));
  return otherPhones.length === 0 ? phone : null;
}

import { formatNumber } from './intl-formats';

const TITLE_PATTERN = /^(mr|mrs|ms|miss|mx|dr|prof|rev|herr|frau|the)\.?\s+/i;

/** Joins the present parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Replaces the spaces of `text` with no-break spaces, so that it wraps as one word. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Omits a leading title. */
function splitName(name: string): string[] {
  return name.replace(TITLE_PATTERN, '').split(/\s+/);
}

/** Keeps a title that precedes only a surname, as in "Mr Khan". */
export function getFirstName(name: string): string {
  const [firstName = name, ...otherNames] = splitName(name);
  return otherNames.length > 0 ? firstName : name;
}

export function getInitials(name: string): string {
  const initials = splitName(name).map(([firstCharacter]) => firstCharacter);
  return initials.slice(0, 2).join('').toUpperCase();
}

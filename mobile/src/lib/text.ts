import { formatNumber } from './intl-formats';

/** Joins the present parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

export function getInitials(name: string): string {
  const initials = name.split(/\s+/).map(([firstCharacter]) => firstCharacter);
  return initials.slice(0, 2).join('').toUpperCase();
}

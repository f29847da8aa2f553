// Converts with the server's UTC offsets, because a device's zone data can be old or lack a zone.
import { millisecondsInDay } from 'date-fns/constants';
import type { OffsetRule } from '@/api/schema.generated';

/** The keys are in lower case. The data is the same for every session, so the module holds it. */
let rulesByTimeZone = new Map<string, OffsetRule>();

export function setOffsetRules(rules: OffsetRule[]): void {
  rulesByTimeZone = new Map(
    rules.flatMap((rule) => rule.timeZones.map((timeZone) => [timeZone.toLowerCase(), rule])),
  );
}

export function hasOffsetRules(): boolean {
  return rulesByTimeZone.size > 0;
}

function getOffsetMs(timestamp: number, timeZone: string): number {
  const rule = rulesByTimeZone.get(timeZone.toLowerCase());
  // After the last transition, the index -1 selects the last offset.
  const offsetSeconds = rule?.offsetSeconds.at(
    rule.transitions.findIndex((unixTime) => timestamp < unixTime * 1000),
  );
  // The device's offset applies to its own unlisted zone, and offline before the first download.
  return (offsetSeconds ?? new Date(timestamp).getTimezoneOffset() * -60) * 1000;
}

/** Returns a `Date` whose UTC fields are the local date and time of `instant` in `timeZone`. */
export function toLocalTime(instant: Date | string, timeZone: string): Date {
  const timestamp = new Date(instant).getTime();
  return new Date(timestamp + getOffsetMs(timestamp, timeZone));
}

/**
 * The inverse of `toLocalTime`. As on the server, a skipped `localTime` moves forward by the gap,
 * and a repeated one is its first occurrence.
 */
export function toInstant(localTime: Date, timeZone: string): Date {
  const timestamp = localTime.getTime();
  const earlierOffset = getOffsetMs(timestamp - millisecondsInDay, timeZone);
  const laterOffset = getOffsetMs(timestamp + millisecondsInDay, timeZone);
  const validOffset = [earlierOffset, laterOffset].find(
    (offset) => getOffsetMs(timestamp - offset, timeZone) === offset,
  );
  return new Date(timestamp - (validOffset ?? earlierOffset));
}

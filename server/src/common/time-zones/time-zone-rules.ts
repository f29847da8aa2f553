// The only source of UTC offsets. Node's and PostgreSQL's data are as old as their installations.
import moment from 'moment-timezone';
import type { OffsetRule } from './time-zones.schemas.js';

export const TIME_ZONE_DATA_VERSION = moment.tz.dataVersion;
export const TIME_ZONE_NAMES = moment.tz.names();

const LOWER_CASE_NAMES = new Set(TIME_ZONE_NAMES.map((name) => name.toLowerCase()));

/** A device without a named zone reports an offset such as `+05:30` or `GMT-03:00`. */
const FIXED_OFFSET_PATTERN = /^(GMT|UTC)?[+-](0\d|1[0-4])(:?[0-5]\d)?$/;

export function isNamedTimeZone(timeZone: string): boolean {
  return LOWER_CASE_NAMES.has(timeZone.toLowerCase());
}

export function isFixedOffset(timeZone: string): boolean {
  return FIXED_OFFSET_PATTERN.test(timeZone);
}

function getNamedZone(timeZone: string): moment.MomentZone {
  const zone = isNamedTimeZone(timeZone) && moment.tz.zone(timeZone);
  if (!zone) {
    throw new RangeError(`Expected timeZone to be an IANA time zone, received ${timeZone}`);
  }
  return zone;
}

/** Both methods return minutes west of UTC: `utcOffset` at an instant, `parse` at a local time. */
function getZone(timeZone: string): Pick<moment.MomentZone, 'utcOffset' | 'parse'> {
  if (!isFixedOffset(timeZone)) {
    return getNamedZone(timeZone);
  }
  const minutesWest = -moment.utc(0).utcOffset(timeZone).utcOffset();
  return { utcOffset: () => minutesWest, parse: () => minutesWest };
}

function convertToSecondsEast(minutesWest: number): number {
  return Math.round(0 - minutesWest * 60);
}

/** Returns a `Date` whose UTC fields are the local date and time of `instant` in `timeZone`. */
export function toLocalTime(instant: Date | string, timeZone: string): Date {
  const timestamp = new Date(instant).getTime();
  return new Date(timestamp + convertToSecondsEast(getZone(timeZone).utcOffset(timestamp)) * 1000);
}

/**
 * The inverse of `toLocalTime`. A skipped `localTime` moves forward by the gap, and a repeated one
 * is its first occurrence.
 */
export function toInstant(localTime: Date, timeZone: string): Date {
  const timestamp = localTime.getTime();
  return new Date(timestamp - convertToSecondsEast(getZone(timeZone).parse(timestamp)) * 1000);
}

/** Returns the offsets of `timeZone` from the start of `firstYear` to the end of `lastYear`. */
export function getZoneOffsets(
  timeZone: string,
  firstYear: number,
  lastYear: number,
): Omit<OffsetRule, 'timeZones'> {
  // The last element of `untils` is Infinity.
  const { untils, offsets } = getNamedZone(timeZone);
  const startIndex = untils.findIndex((until) => until > Date.UTC(firstYear, 0));
  const endIndex = untils.findIndex((until) => until >= Date.UTC(lastYear + 1, 0));
  return {
    transitions: untils.slice(startIndex, endIndex).map((until) => Math.round(until / 1000)),
    offsetSeconds: offsets.slice(startIndex, endIndex + 1).map(convertToSecondsEast),
  };
}

/** Groups the zones whose offsets are equal from `firstYear` to `lastYear`. */
export function listOffsetRules(firstYear: number, lastYear: number): OffsetRule[] {
  const rulesByOffsets = new Map<string, OffsetRule>();
  for (const timeZone of TIME_ZONE_NAMES) {
    const offsets = getZoneOffsets(timeZone, firstYear, lastYear);
    const key = JSON.stringify(offsets);
    const rule: OffsetRule = rulesByOffsets.get(key) ?? { timeZones: [], ...offsets };
    rule.timeZones.push(timeZone);
    rulesByOffsets.set(key, rule);
  }
  return [...rulesByOffsets.values()];
}

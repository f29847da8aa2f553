const UTC_TIMESTAMP_PATTERN = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)(?:\.(\d{1,3})\d*)?\+00$/;

/** Converts the text of a `timestamptz` as `toISOString` does. A UTC `timestamp` needs no `Date`. */
export function convertToIsoInstant(timestamp: string): string {
  const [, date, time, fraction = ''] = UTC_TIMESTAMP_PATTERN.exec(timestamp) ?? [];
  return date ? `${date}T${time}.${fraction.padEnd(3, '0')}Z` : new Date(timestamp).toISOString();
}

/** Formats `instantSql` as `toISOString` does, for use inside JSON. Each connection is in UTC. */
export function createIsoInstantSql(instantSql: string): string {
  return `to_char(${instantSql}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

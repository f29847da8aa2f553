import { formatDateAtTime, getInstant, getTimeOfDay, hasDeviceUtcOffset } from './dates';

afterEach(() => jest.restoreAllMocks());

it('shows 16:00Z on 2027-01-19 as 9:00 in Vancouver', () => {
  expect(formatDateAtTime('2027-01-19T16:00:00Z', 'America/Vancouver')).toMatch(
    /^Tue, Jan 19 at 9:00\sAM$/,
  );
});

it.each([
  ['a time under a new rule', '2027-01-19', '09:00', 'America/Vancouver', '2027-01-19T16:00Z'],
  ['a skipped time', '2026-03-08', '02:30', 'America/Toronto', '2026-03-08T03:30-04:00'],
  ['the time after a gap', '2026-03-08', '03:00', 'America/Toronto', '2026-03-08T03:00-04:00'],
  ['a repeated time', '2026-11-01', '01:30', 'America/Toronto', '2026-11-01T01:30-04:00'],
  ['the time after a repeat', '2026-04-05', '03:00', 'Australia/Sydney', '2026-04-05T03:00+10:00'],
])('converts %s to an instant', (_name, date, time, timeZone, expectedInstant) => {
  expect(getInstant(date, time, timeZone)).toEqual(new Date(expectedInstant));
});

it('converts in a zone that the device lacks', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
    throw new RangeError('Incorrect timeZone information provided');
  });

  expect(getTimeOfDay('2026-07-01T12:00:00Z', 'America/Coyhaique')).toBe('09:00');
});

it('uses the offset of the device for a zone that the server lacks', () => {
  expect(hasDeviceUtcOffset('Etc/Unknown', new Date('2026-07-01T12:00:00Z'))).toBe(true);
});

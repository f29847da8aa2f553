import { isOverbooked, listOpeningIntervals } from './appointment-rules';

const MONDAY = '2027-03-01';
const LOCATION = {
  hours: [{ weekday: 1, opensAt: '09:00', closesAt: '12:00' }],
  closureDates: [],
};

it('lists no opening interval on a closure date', () => {
  expect(listOpeningIntervals({ ...LOCATION, closureDates: [MONDAY] }, MONDAY)).toEqual([]);
});

it.each([
  ['a concurrent booking', {}, true],
  ['a concurrent request', { status: 'requested' }, false],
  ['a booking at another location', { locationId: 'other' }, false],
  ['an adjacent booking', { start: `${MONDAY}T10:00Z`, end: `${MONDAY}T11:00Z` }, false],
])('detects whether %s overbooks one occupied bay', (_description, overrides, expected) => {
  const booking = {
    locationId: 'main',
    status: 'confirmed',
    start: `${MONDAY}T09:00Z`,
    end: `${MONDAY}T10:00Z`,
  };

  expect(isOverbooked({ id: 'main', bays: 1 }, [booking, { ...booking, ...overrides }])).toBe(
    expected,
  );
});

import { hasOverlappingPeriods, insertBreak, removeBreak } from './opening-hours-rules';

function buildPeriods(...intervals) {
  return intervals.map((interval) => {
    const [opensAt, closesAt] = interval.split('-');
    return { weekday: 1, opensAt, closesAt };
  });
}

it.each([
  ['09:00-17:00', buildPeriods('09:00-12:00', '13:00-17:00')],
  ['13:00-17:00', buildPeriods('13:00-14:00', '15:00-17:00')],
  ['09:00-10:00', undefined],
  ['22:30-23:45', undefined],
])('inserts a break into %s', (interval, expectedPeriods) => {
  expect(insertBreak(buildPeriods(interval))).toEqual(expectedPeriods);
});

it('merges the periods around a removed break', () => {
  expect(removeBreak(buildPeriods('09:00-12:00', '13:00-17:00'), 0)).toEqual(
    buildPeriods('09:00-17:00'),
  );
});

it.each([
  ['11:00-17:00', true],
  ['12:00-17:00', false],
])('reports the overlap of 09:00-12:00 and %s as %s', (interval, expectedResult) => {
  expect(hasOverlappingPeriods(buildPeriods('09:00-12:00', interval))).toBe(expectedResult);
});

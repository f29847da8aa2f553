import { formatUtcDate } from './intl-formats';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'de', regionCode: 'DE' }],
}));

it('formats a date with English names in the order of a German device', () => {
  const date = new Date('2027-03-02T00:00:00Z');

  const text = formatUtcDate(date, { weekday: 'long', month: 'long', day: 'numeric' });

  expect(text).toMatch(/^Tuesday,? 2\.? March$/);
});

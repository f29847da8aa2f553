import { getLocales } from 'expo-localization';
import { localizeSpelling } from './spelling';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it.each([
  ['US', 'Add labour', 'Add labor'],
  ['US', 'Town or postcode', 'City or ZIP code'],
  ['US', 'Greyhound', 'Greyhound'],
  ['GB', 'Cheque', 'Cheque'],
])('localizeSpelling in region %s converts "%s" to "%s"', (regionCode, text, expectedText) => {
  jest.mocked(getLocales).mockReturnValue([{ regionCode }]);

  expect(localizeSpelling(text)).toBe(expectedText);
});

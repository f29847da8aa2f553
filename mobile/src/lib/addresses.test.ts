import { formatTownLine } from './addresses';

it.each([
  [{ countryCode: 'DE', town: 'München', postcode: '80802' }, '80802 München'],
  [{ countryCode: 'DE', town: 'München', postcode: null }, 'München'],
  [{ countryCode: 'CA', town: 'Toronto', postcode: 'M5V 2T6' }, 'Toronto M5V 2T6'],
])('formats %o as "%s"', (location, expectedText) => {
  expect(formatTownLine(location)).toBe(expectedText);
});

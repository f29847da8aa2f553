import { formatTownLine } from './addresses';

it.each([
  [{ countryCode: 'DE', town: 'München', postcode: '80802' }, '80802 München'],
  [{ countryCode: 'DE', town: 'München', postcode: null }, 'München'],
  [{ countryCode: 'CA', town: 'Toronto', postcode: 'M5V 2T6' }, 'Toronto M5V 2T6'],
  [{ countryCode: 'US', town: 'Austin', region: 'TX', postcode: '78704' }, 'Austin, TX 78704'],
  [{ countryCode: 'US', town: 'Austin, TX', region: 'TX', postcode: null }, 'Austin, TX'],
])('formats %o as "%s"', (location, expectedText) => {
  expect(formatTownLine(location)).toBe(expectedText);
});

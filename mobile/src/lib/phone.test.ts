import { formatPhone, parsePhone } from './phone';

it.each([
  ['(416) 555-0142', 'CA', '+14165550142'],
  ['07700 900123', 'GB', '+447700900123'],
  ['0044 7700 900123', 'CA', '+447700900123'],
  ['+1 416-555-0142', undefined, '+14165550142'],
  ['0011 44 7700 900123', 'AU', '+447700900123'],
  ['07700 90012', 'GB', undefined],
  ['016977 3456', 'GB', '+44169773456'],
  ['555-0142', 'CA', undefined],
  ['0171/234 5678', 'DE', '+491712345678'],
  ['0151 2345678', 'DE', undefined],
  ['555', 'CA', undefined],
])('parses %s in %s as %s', (text, countryCode, expectedPhone) => {
  expect(parsePhone(text, countryCode)).toBe(expectedPhone);
});

it.each([
  ['+15125550163', 'US', '(512) 555-0163'],
  ['+15125550163', 'CA', '(512) 555-0163'],
  ['+15125550163', 'DE', '+1 512 555 0163'],
  ['+447700900123', 'GB', '07700 900123'],
  ['+491712345678', 'DE', '0171 2345678'],
  ['+491712345678', 'AT', '+49 171 2345678'],
  ['', 'US', ''],
])('formats %s in %s as %s', (phone, countryCode, expectedText) => {
  expect(formatPhone(phone, countryCode)).toBe(expectedText);
});

import { parseCodeInput } from './code-input-rules';

it.each([
  ['appends a typed digit', '12', '123', '123'],
  ['removes a deleted digit', '123456', '12345', '12345'],
  ['ignores a letter', '12', '12a', '12'],
  ['ignores a seventh digit', '123456', '1234567', '123456'],
  ['removes the separator of a pasted code', '', '654 321', '654321'],
  ['extracts the code from a pasted message', '', 'Valid for 10 minutes: 654321.', '654321'],
  ['replaces typed digits with a pasted code', '12', '12654321', '654321'],
  ['accepts an autofilled code that starts with the typed digits', '12', '123456', '123456'],
])('%s', (_description, previousCode, text, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});

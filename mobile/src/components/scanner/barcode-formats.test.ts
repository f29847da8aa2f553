import { PART_FORMAT, VIN_FORMAT } from './barcode-formats';

const VIN = '1FTBR1C8XMKA12347';

it.each([VIN, `I${VIN}`, VIN.toLowerCase(), `${VIN},2021,U725`])('reads the VIN of %s', (text) => {
  expect(VIN_FORMAT.parseCode(text)).toBe(VIN);
});

it.each(['4006381333931', `${VIN}9`, VIN.replace('F', 'O')])('finds no VIN in %s', (text) => {
  expect(VIN_FORMAT.parseCode(text)).toBeUndefined();
});

it.each([' ', 'https://example.com/manual', '1'.repeat(65)])('rejects the part code %j', (text) => {
  expect(PART_FORMAT.parseCode(text)).toBeUndefined();
});

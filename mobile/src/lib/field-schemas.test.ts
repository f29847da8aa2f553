import * as Localization from 'expo-localization';
import { createMoneySchema, createNumberSchema, quantitySchema } from './field-schemas';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const priceSchema = createMoneySchema('USD');
const latitudeSchema = createNumberSchema({ min: -90, max: 90, decimalCount: 15 });
const odometerSchema = createNumberSchema({ min: 0, max: 9_999_999 });

describe.each([
  { decimalSeparator: '.', groupSeparator: ',' },
  { decimalSeparator: ',', groupSeparator: '.' },
])('with the decimal separator "$decimalSeparator"', ({ decimalSeparator, groupSeparator }) => {
  beforeEach(() => {
    Localization.getLocales.mockReturnValue([{ decimalSeparator }]);
  });

  it.each([
    ['47,90', 47.9],
    ['47.90', 47.9],
    ['1.249,50', 1249.5],
    ['1,249.50', 1249.5],
    ['1 249,50', 1249.5],
    ['1’249.50', 1249.5],
    [`1${groupSeparator}250`, 1250],
    ['1,25,000', 125_000],
    ['1,25,000.50', 125_000.5],
    ['١٢٫٥', 12.5],
    ['۱۲۵', 125],
    ['१२५', 125],
    ['.5', 0.5],
    [' 5. ', 5],
  ])('reads the price "%s" as %d', (text, expectedValue) => {
    expect(priceSchema.validateSync(text)).toBe(expectedValue);
  });

  it.each([
    `8${decimalSeparator}995`,
    `8${decimalSeparator}000`,
    `8${decimalSeparator}995${groupSeparator}`,
    '٨٫٩٩٥',
    '0.125',
    '4x',
    '-',
    '.',
    '1,2,3',
    '1.234.56',
    '1 2',
    '1234 567',
    '1e3',
    '5²',
  ])('rejects the price "%s"', (text) => {
    expect(() => priceSchema.validateSync(text)).toThrow('Enter a number with up to 2 decimals');
  });

  it.each([
    ['48.137', 48.137],
    ['48,137', 48.137],
    ['-33.868', -33.868],
    ['−33,868', -33.868],
  ])('reads the latitude "%s" as %d', (text, expectedValue) => {
    expect(latitudeSchema.validateSync(text)).toBe(expectedValue);
  });

  it('reads a KWD price with three decimals', () => {
    expect(createMoneySchema('KWD').validateSync(`2${decimalSeparator}875`)).toBe(2.875);
  });

  it('rejects a JPY price with decimals', () => {
    expect(() => createMoneySchema('JPY').validateSync('1985.5')).toThrow('Enter a whole number');
  });

  it('accepts the decimals of storedAmount', () => {
    const schema = createMoneySchema('JPY', { storedAmount: 2183.5 });

    expect(schema.validateSync('2183.50')).toBe(2183.5);
  });

  it('reads a quantity with three decimals', () => {
    expect(quantitySchema.validateSync(`1${decimalSeparator}250`)).toBe(1.25);
  });

  it('reads a quantity below 1 with either separator', () => {
    expect(quantitySchema.validateSync(`0${groupSeparator}250`)).toBe(0.25);
  });

  it('lists both interpretations of an ambiguous quantity', () => {
    expect(() => quantitySchema.validateSync(`1${groupSeparator}250`)).toThrow(
      `Enter 1250 or 1${decimalSeparator}25`,
    );
  });

  it('reads a grouped odometer', () => {
    expect(odometerSchema.validateSync(`50${groupSeparator}000`)).toBe(50_000);
  });

  it('rejects an odometer with decimals', () => {
    expect(() => odometerSchema.validateSync(`50${decimalSeparator}000`)).toThrow(
      'Enter a whole number',
    );
  });
});

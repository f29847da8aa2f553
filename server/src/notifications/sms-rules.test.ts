import fc from 'fast-check';
import { SegmentedMessage } from 'sms-segments-calculator';
import { describe, expect, it } from 'vitest';
import { formatMessageAmount } from '../common/currencies.js';
import { composeSms, MAX_SMS_LENGTH } from './sms-rules.js';

const BODY = 'Job JC-000123 is ready for pickup. https://app.example.com/t/AbCd_fGh-jKlMnOpQrStUv';
const garageNames = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' });

describe('composeSms', () => {
  it('transliterates the garage name', () => {
    expect(composeSms('Łódź Motors', BODY)).toBe(`Lodz Motors: ${BODY}`);
  });

  it('keeps the letters and currency symbols that GSM-7 has', () => {
    expect(composeSms('Weiß & Söhne', 'TÜV £89')).toBe('Weiß & Söhne: TÜV £89');
  });

  it('outputs one septet per character for all of Latin-1', () => {
    const latin1Text = String.fromCodePoint(
      ...Array.from({ length: 96 }, (_, index) => 160 + index),
    );

    const text = composeSms('', latin1Text);

    expect(new SegmentedMessage(text).messageSize).toBe(text.length * 7);
  });

  it('fits one GSM-7 segment for any garage name', () => {
    const property = fc.property(garageNames, (garageName) => {
      const message = new SegmentedMessage(composeSms(garageName, BODY));

      expect([message.encodingName, message.segmentsCount]).toEqual(['GSM-7', 1]);
    });
    fc.assert(property, { seed: 1 });
  });

  it('fits any names, and an amount in any currency, in one segment with the whole body', () => {
    const currencies = fc.constantFrom(...Intl.supportedValuesOf('currency'));
    const property = fc.property(
      garageNames,
      garageNames,
      currencies,
      (garageName, name, currency) => {
        const detail = ` To pay: ${formatMessageAmount(999_999_999, currency)}.`;
        const text = composeSms(garageName, { name }, ' - ', BODY, detail);

        expect([new SegmentedMessage(text).segmentsCount, text]).toEqual([
          1,
          expect.stringContaining(`${BODY}${detail}`),
        ]);
      },
    );
    fc.assert(property, { seed: 3 });
  });

  it('shortens the longest name first', () => {
    expect(composeSms('G'.repeat(200), { name: 'Лада Нива' }, ` ${BODY}`)).toContain('Lada Niva');
  });

  it.each([
    [30, 'Kfz-Meisterbetrieb Jürgen Weiß'],
    [29, 'Kfz-Meisterbetrieb Jürgen'],
    [35, 'Kfz-Meisterbetrieb Jürgen Weiß'],
    [12, 'Kfz-Meisterb'],
  ])('shortens a name to at most %i characters as "%s"', (maxNameLength, expectedName) => {
    const body = 'x'.repeat(MAX_SMS_LENGTH - ': '.length - maxNameLength);

    const text = composeSms('Kfz-Meisterbetrieb Jürgen Weiß & Söhne', body);

    expect(text).toBe(`${expectedName}: ${body}`);
  });

  it('omits a whole detail that does not fit', () => {
    expect(composeSms('Northside', BODY, { detail: '9'.repeat(80) })).toBe(`Northside: ${BODY}`);
  });

  it('keeps the whole body for any garage name', () => {
    const property = fc.property(garageNames, (garageName) => {
      expect(composeSms(garageName, BODY)).toContain(BODY);
    });
    fc.assert(property, { seed: 2 });
  });
});

import fc from 'fast-check';
import { SegmentedMessage } from 'sms-segments-calculator';
import { describe, expect, it } from 'vitest';
import { composeSms } from './sms-rules.js';

const BODY = 'Job JC-000123 is ready for pickup. https://app.example.com/t/AbCd_fGh-jKlMnOpQrStUv';
const garageNames = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' });

describe('composeSms', () => {
  it('transliterates the garage name', () => {
    expect(composeSms('Łódź Motors', BODY)).toBe(`Lodz Motors: ${BODY}`);
  });

  it('fits one GSM-7 segment for any garage name', () => {
    const property = fc.property(garageNames, (garageName) => {
      const message = new SegmentedMessage(composeSms(garageName, BODY));

      expect([message.encodingName, message.segmentsCount]).toEqual(['GSM-7', 1]);
    });
    fc.assert(property, { seed: 1 });
  });

  it('keeps the whole body for any garage name', () => {
    const property = fc.property(garageNames, (garageName) => {
      expect(composeSms(garageName, BODY)).toContain(BODY);
    });
    fc.assert(property, { seed: 2 });
  });
});

import { describe, expect, it } from 'vitest';
import { convertToIsoInstant } from './timestamps.js';

describe('convertToIsoInstant', () => {
  it.each([
    ['2026-03-02 09:05:07+00', '2026-03-02T09:05:07.000Z'],
    ['2026-03-02 09:05:07.5+00', '2026-03-02T09:05:07.500Z'],
    ['2026-03-02 09:05:07.012999+00', '2026-03-02T09:05:07.012Z'],
    ['2026-03-02 09:05:07+05:30', '2026-03-02T03:35:07.000Z'],
  ])('converts %s to %s', (timestamp, expected) => {
    expect(convertToIsoInstant(timestamp)).toBe(expected);
  });
});

import { expect, it } from 'vitest';
import { composeDocumentEmail } from './email-text-rules.js';

it.each([
  ['estimate', 'Estimate JC-000001-1', 'Our estimate'],
  ['estimate', 'Quote Q-000001-1', 'Our quote'],
  ['invoice', 'Quoted work INV-000001', 'Your invoice'],
])('introduces the %s "%s" with "%s"', (kind, documentTitle, expectedText) => {
  const fields = { kind, documentTitle, customerName: 'Noor', garageName: 'Northside' };

  expect(composeDocumentEmail(fields).text).toContain(expectedText);
});

import { formatServiceDetails } from './service-messages';

it.each([
  [true, 'none', 'About 1 h · labour only'],
  [false, 'none', 'About 1 h · no tax'],
  [false, 'all', 'About 1 h · parts included · no tax on labour'],
])('formats taxable %s with partsCoverage %s', (taxable, partsCoverage, expectedText) => {
  expect(formatServiceDetails({ defaultLabourHours: 1, taxable, partsCoverage })).toBe(
    expectedText,
  );
});

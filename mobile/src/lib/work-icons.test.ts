import { getWorkIcon } from './work-icons';

it.each([
  ['Brake fluid flush', 'compact-disc'],
  ['Winter TYRE swap', 'circle-dot'],
  ['Rotate tires', 'circle-dot'],
  ['Oil and filter change', 'oil-can'],
  ['Oil filter', 'filter'],
  ['Replace the entire coil', 'wrench'],
])('maps "%s" to %s', (text, expectedIcon) => {
  expect(getWorkIcon(text)).toBe(expectedIcon);
});

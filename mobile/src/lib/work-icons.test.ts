import { getWorkIcon } from './work-icons';

it.each([
  ['Brake fluid flush', 'compact-disc'],
  ['Winter TYRE swap', 'circle-dot'],
  ['Rotate tires', 'circle-dot'],
  ['Oil and filter change', 'oil-can'],
  ['Oil filter', 'filter'],
  ['Bremsbeläge vorne', 'compact-disc'],
  ['Winterreifen montieren', 'circle-dot'],
  ['Ölwechsel', 'oil-can'],
  ['Motoröl 5W-30', 'oil-can'],
  ['Ölfilter', 'filter'],
  ['Starterbatterie', 'car-battery'],
  ['Zahnriemen', 'gears'],
  ['MOT retest', 'clipboard-check'],
  ['HU/AU', 'clipboard-check'],
  ['Versicherungsschaden', 'wrench'],
  ['Replace the entire coil', 'wrench'],
])('maps "%s" to %s', (text, expectedIcon) => {
  expect(getWorkIcon(text)).toBe(expectedIcon);
});

import { mergeItemNames } from './checklist-rules';

const BASE_NAMES = ['Horn', 'Tyres'];

it.each([
  [
    'keeps a concurrent addition',
    ['Tyres', 'Horn'],
    ['Horn', 'Tyres', 'Oil'],
    ['Tyres', 'Horn', 'Oil'],
  ],
  ['keeps a concurrent removal', ['Horn', 'Tyres', 'Oil'], ['Tyres'], ['Tyres', 'Oil']],
  ['keeps an own removal', ['Horn'], BASE_NAMES, ['Horn']],
  ['lists a name that both added once', ['Horn', 'Oil'], ['Horn', 'oil'], ['Horn', 'Oil']],
])('%s', (_title, editedNames, serverNames, expectedNames) => {
  expect(mergeItemNames(BASE_NAMES, editedNames, serverNames)).toEqual(expectedNames);
});

import { formatModelAndPlate } from './vehicles';

const LONG_MODEL = 'Sprinter 314 CDI L2H2 Progressive';

it.each([
  ['Range Rover Evoque', 'AB12CDE', 'Range Rover Evoque · AB12CDE'],
  [LONG_MODEL, 'AB12CDE', 'Sprinter 314 CDI L2… · AB12CDE'],
  [LONG_MODEL, '', LONG_MODEL],
])('formats the model "%s" with the plate "%s"', (model, plate, expected) => {
  expect(formatModelAndPlate({ make: '', model, plate })).toBe(expected);
});

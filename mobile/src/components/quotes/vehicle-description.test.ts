import { parseVehicleDescription } from './vehicle-description';

it.each([
  ['2018 Mazda 3', { year: 2018, make: 'Mazda', model: '3' }],
  ['Ford Transit Custom, 2020', { year: 2020, make: 'Ford', model: 'Transit Custom' }],
  ['2015 Land Rover Discovery', { year: 2015, make: 'Land Rover', model: 'Discovery' }],
  ['2019 Peugeot 2008', { year: 2019, make: 'Peugeot', model: '2008' }],
  ['Peugeot 2008', { make: 'Peugeot', model: '2008' }],
  ['2016 Golf', { year: 2016, make: '', model: 'Golf' }],
  [null, { make: '', model: '' }],
])('parses %j as %j', (description, expectedValues) => {
  expect(parseVehicleDescription(description)).toEqual(expectedValues);
});

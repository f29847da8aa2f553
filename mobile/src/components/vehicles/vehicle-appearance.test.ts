import { getAppearance } from './vehicle-appearance';

it('defaults to a silver sedan', () => {
  expect(getAppearance({ make: 'Honda', model: 'Civic' })).toEqual({
    bodyType: 'sedan',
    paintColor: 'silver',
  });
});

it.each([
  ['Honda', 'CR-V', 'suv'],
  ['Ford', 'f 150 Lightning', 'pickup'],
  ['Ram', 'ProMaster', 'van'],
  ['Volkswagen', 'Golf GTI', 'hatchback'],
  ['BMW', '320d Touring', 'hatchback'],
  ['Honda', 'Civic Touring', 'sedan'],
  ['Honda', 'CB500F', 'motorcycle'],
])('suggests the body type of a %s %s', (make, model, expectedBodyType) => {
  expect(getAppearance({ make, model }).bodyType).toBe(expectedBodyType);
});

it('prefers the stored body type to the suggestion', () => {
  expect(getAppearance({ make: 'Ford', model: 'Focus', bodyType: 'sedan' }).bodyType).toBe('sedan');
});

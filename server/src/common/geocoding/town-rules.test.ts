import { expect, it } from 'vitest';
import { isSameTown, listAreaKeys, listTownTerms } from './town-rules.js';

const LONDON = {
  town: 'London',
  region: 'Ontario',
  regionAlias: 'ON',
  countryCode: 'CA',
  lat: 43,
  lng: -81,
};

it.each([
  ['London, ON', { nameKey: 'london', areaKey: 'on' }],
  ['Newcastle NE1', { nameKey: 'newcastle', areaKey: '' }],
])('listTownTerms of %s includes %j', (text, expected) => {
  expect(listTownTerms(text)).toContainEqual(expect.objectContaining(expected));
});

it.each(['ontario', 'on', 'canada', 'ontariocanada', ''])('listAreaKeys includes "%s"', (key) => {
  expect(listAreaKeys(LONDON)).toContain(key);
});

it.each([
  ['19 km apart', { lat: 43.17 }, true],
  ['21 km apart', { lat: 43.19 }, false],
  ['in different regions', { region: 'Quebec' }, false],
])('isSameTown for localities %s', (_description, overrides, expected) => {
  expect(isSameTown(LONDON, { ...LONDON, ...overrides })).toBe(expected);
});

import { expect, it } from 'vitest';
import { mergeLocationUpdate } from './location-rules.js';

const TIME_ZONE = { timeZone: 'America/Toronto' };
const DERIVED_FIELDS = { lat: 43.7, lng: -79.4, ...TIME_ZONE };
const LOCATION = { address: '1 King St', town: 'Toronto', countryCode: 'CA', ...DERIVED_FIELDS };

it.each([
  [{ bays: 3 }, DERIVED_FIELDS],
  [{ town: 'TORONTO' }, DERIVED_FIELDS],
  [{ address: '2 King St' }, TIME_ZONE],
  [{ lat: 44 }, { lat: 44, ...TIME_ZONE }],
  [{ town: 'Vancouver' }, {}],
])('after the update %j, keeps the derived fields %j', (update, expectedFields) => {
  const { lat, lng, timeZone } = mergeLocationUpdate(LOCATION, update);

  expect({ lat, lng, timeZone }).toEqual(expectedFields);
});

import { calculateRegion } from './map-geometry';

const CENTER = { lat: 43, lng: -79 };

it.each([
  ['uses the minimum span for a single position', [CENTER], 0.04],
  ['frames a nearby position', [CENTER, { lat: 43.1, lng: -79 }], 0.25],
  ['ignores a distant position', [CENTER, { lat: 49, lng: -123 }], 0.04],
])('%s', (_caseName, positions, expectedSpan) => {
  expect(calculateRegion(CENTER, positions).latitudeDelta).toBeCloseTo(expectedSpan);
});

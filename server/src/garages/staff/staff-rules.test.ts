import { expect, it } from 'vitest';
import { resolveStaffAccess } from './staff-rules.js';

function resolveLocationIds(role, locationIds) {
  return resolveStaffAccess({ role, locationIds }, ['north', 'south']).locationIds;
}

it('stores no location for an admin', () => {
  expect(resolveLocationIds('admin', ['north'])).toEqual([]);
});

it('removes duplicate locations', () => {
  expect(resolveLocationIds('mechanic', ['north', 'north'])).toEqual(['north']);
});

it('requires a location for a mechanic', () => {
  expect(() => resolveLocationIds('mechanic', [])).toThrow('at least one ID for role mechanic');
});

it("rejects another garage's location", () => {
  expect(() => resolveLocationIds('advisor', ['north', 'east'])).toThrow('locationId east');
});

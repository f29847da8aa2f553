import { describe, expect, it } from 'vitest';
import { decideLink, findRelinkTarget } from './vehicle-matching-rules.js';

function buildVehicle(id, overrides = {}) {
  const flags = { isArchivedByGarage: false, isCreatedByLink: true };
  return { id, plate: 'ABC1234', make: 'Ford', year: 2015, vin: null, ...flags, ...overrides };
}

describe('decideLink', () => {
  it.each([
    ['link', { vin: 'V1' }, { vin: 'V1', plate: 'XYZ9' }],
    ['link', { plate: 'ABC-1234', vin: 'V1' }, { make: 'Kia' }],
    ['create', { vin: 'V1' }, { vin: 'V2' }],
    ['create', { vin: 'N/A' }, { vin: 'N/A', plate: 'XYZ9' }],
    ['create', { plate: '京A12345' }, { plate: '沪A12345' }],
    ['create', { year: 2026 }, { isArchivedByGarage: true }],
  ])(
    "decides to %s for the garage's %j and the owner's %j",
    (action, garageValues, ownerValues) => {
      const ownerVehicles = [buildVehicle('owner', ownerValues)];

      expect(decideLink(buildVehicle('garage', garageValues), ownerVehicles, []).action).toBe(
        action,
      );
    },
  );

  it('prefers the VIN to the plate', () => {
    const ownerVehicles = [buildVehicle('plate'), buildVehicle('vin', { vin: 'V1', plate: 'X9' })];

    expect(decideLink(buildVehicle('garage', { vin: 'V1' }), ownerVehicles, [])).toMatchObject({
      ownerVehicleId: 'vin',
    });
  });

  it.each([
    ['link', { vin: 'V1', plate: 'XYZ9', year: 2016 }],
    ['link', { make: 'FORD' }],
    ['skip', { make: 'Kia' }],
    ['skip', { year: 2026 }],
    ['skip', { vin: 'V2' }],
  ])("decides to %s a deleted vehicle for the owner's %j", (action, ownerValues) => {
    const vehicle = buildVehicle('garage', { vin: 'V1' });

    expect(decideLink(vehicle, [buildVehicle('owner', ownerValues)], [vehicle]).action).toBe(
      action,
    );
  });
});

describe('findRelinkTarget', () => {
  const previous = buildVehicle('garage', { vin: 'V1' });

  it.each([
    ['other', { plate: 'XYZ-9' }, { plate: 'XYZ9' }],
    ['other', { vin: 'V2' }, { plate: 'XYZ9', vin: 'V2' }],
    [undefined, { plate: 'XYZ9' }, { plate: 'XYZ9', vin: 'V2' }],
    [undefined, { make: 'Kia' }, { plate: 'ABC-1234', vin: 'V1' }],
  ])(
    'returns %s for the correction %j and another vehicle %j',
    (expectedId, update, otherValues) => {
      const change = { previous, current: { ...previous, ...update } };

      const target = findRelinkTarget(change, previous, [buildVehicle('other', otherValues)]);

      expect(target?.id).toBe(expectedId);
    },
  );

  it('keeps a link that the VIN entered by the owner confirms', () => {
    const change = { previous, current: { ...previous, plate: 'XYZ9' } };
    const linkedVehicle = { ...previous, isCreatedByLink: false };

    const target = findRelinkTarget(change, linkedVehicle, [
      buildVehicle('other', { plate: 'XYZ9' }),
    ]);

    expect(target).toBeUndefined();
  });
});

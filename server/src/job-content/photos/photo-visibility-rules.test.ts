import { expect, it } from 'vitest';
import { isPhotoVisibleToCustomer, selectCustomerContent } from './photo-visibility-rules.js';

const SHARED_AT = '2027-01-04T10:00:00Z';
const items = [{ name: 'Battery', rating: 'urgent', lineItemId: null }];

it.each([
  ['a shared photo', { isShared: true, inspectionItemName: null }, null, true],
  ['an internal photo', { isShared: false, inspectionItemName: null }, SHARED_AT, false],
  ['a shared finding', { isShared: false, inspectionItemName: 'Battery' }, SHARED_AT, true],
  ['an unshared finding', { isShared: true, inspectionItemName: 'Battery' }, null, false],
])('determines the visibility of %s', (_name, photo, sharedAt, expected) => {
  expect(isPhotoVisibleToCustomer(photo, { sharedAt, items }, [])).toBe(expected);
});

it('omits inspection photos from the general photos', () => {
  const photo = { isShared: true, inspectionItemName: 'Battery' };

  expect(selectCustomerContent([photo], { sharedAt: SHARED_AT, items }, []).photos).toEqual([]);
});

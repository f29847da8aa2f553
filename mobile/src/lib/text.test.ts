import { getFirstName, getInitials } from './text';

it.each([
  ['Sue Platt', 'Sue'],
  ['Mrs Sue Platt', 'Sue'],
  ['Dr. Peter Shaw', 'Peter'],
  ['Mr Khan', 'Mr Khan'],
  ['Drew Miller', 'Drew'],
  ['The Yorkshire Parcel Co', 'Yorkshire'],
])('shortens the name "%s" to "%s"', (name, expectedName) => {
  expect(getFirstName(name)).toBe(expectedName);
});

it('omits a title from the initials', () => {
  expect(getInitials('Mrs Sue Platt')).toBe('SP');
});

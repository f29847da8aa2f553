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

it.each([
  ['Mrs Sue Platt', 'SP'],
  ['Mr Khan', 'K'],
])('omits the title from the initials of "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

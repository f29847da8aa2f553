import { formatGroupContent, isExtraWork, listGroupLines } from './work-rules';

const NEW_LABOUR = { kind: 'labour', isPreviouslyApproved: false, previousValues: null };
const NEW_PART = { ...NEW_LABOUR, kind: 'part' };
const APPROVED_LABOUR = { ...NEW_LABOUR, isPreviouslyApproved: true };
const INCREASED_PART = { ...NEW_PART, previousValues: { quantity: 1, unitPrice: 500 } };

it.each(['brakes', null])('lists only the lines whose groupId is %s', (groupId) => {
  const lines = [{ groupId: 'brakes' }, { groupId: 'tyres' }, { groupId: null }];

  expect(listGroupLines(lines, groupId)).toEqual([{ groupId }]);
});

it.each([
  ['a new line and an approved line', true, [APPROVED_LABOUR, NEW_PART]],
  ['an increased line', true, [INCREASED_PART]],
  ['only new lines', false, [NEW_LABOUR, NEW_PART]],
  ['only approved lines', false, [APPROVED_LABOUR]],
])('isExtraWork for %s is %s', (_description, expected, lines) => {
  expect(isExtraWork(lines)).toBe(expected);
});

it.each([
  ['Labour and 2 parts', [NEW_LABOUR, NEW_PART, NEW_PART], false],
  [
    'Labour, outside work and 1 fee',
    [NEW_LABOUR, { ...NEW_PART, kind: 'fee' }, { ...NEW_PART, kind: 'sublet' }],
    false,
  ],
  ['1 part', [NEW_PART], false],
  ['Optional', [NEW_PART], true],
  ['Optional · labour and 1 part', [NEW_LABOUR, NEW_PART], true],
  ['Extra on approved work', [APPROVED_LABOUR, NEW_PART], false],
  ['Optional extra', [APPROVED_LABOUR, NEW_PART], true],
])('formats group content as "%s"', (expected, lines, isOptional) => {
  expect(formatGroupContent(lines, isOptional)).toBe(expected);
});

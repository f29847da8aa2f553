import { isPushRead } from './notification-rules';

const PUSH = { id: 'push', refId: 'job', body: 'Your Civic is ready' };
const READ_NOTIFICATION = { refId: 'job', text: 'Your Civic is ready', read: true };

it.each([
  ['the same refId and text', PUSH],
  ['no refId', { ...PUSH, refId: null }],
  ['a truncated body', { ...PUSH, body: 'Your Civic…' }],
])('is true for a push with %s', (_description, push) => {
  expect(isPushRead(push, [READ_NOTIFICATION])).toBe(true);
});

it.each([
  ['another refId', { ...PUSH, refId: 'booking' }],
  ['another text', { ...PUSH, body: 'Your Golf is ready' }],
  ['no body', { ...PUSH, refId: null, body: '' }],
])('is false for a push with %s', (_description, push) => {
  expect(isPushRead(push, [READ_NOTIFICATION])).toBe(false);
});

it('is false while one matching notification is unread', () => {
  expect(isPushRead(PUSH, [{ ...READ_NOTIFICATION, read: false }, READ_NOTIFICATION])).toBe(false);
});

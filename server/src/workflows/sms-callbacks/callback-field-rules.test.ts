import { expect, it } from 'vitest';
import { readCallbackFields } from './callback-field-rules.js';

it.each([
  ['a nested field of the body', { data: { id: 'body' } }, 'body'],
  ['the query without a body', undefined, 'query'],
  ['the query when the path ends early', { data: 'text' }, 'query'],
])('reads %s', (_description, body, expected) => {
  const request = { body, query: { 'data.id': 'query' } };

  expect(readCallbackFields(request, { messageId: 'data.id' })).toEqual({ messageId: expected });
});

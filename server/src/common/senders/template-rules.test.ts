import { expect, it } from 'vitest';
import { renderTemplate } from './template-rules.js';

it('substitutes in nested objects and arrays', () => {
  const template = { messages: [{ to: ['{phone}'], isUrgent: true, ttl: null }] };

  expect(renderTemplate(template, { phone: '+1' })).toEqual({
    messages: [{ to: ['+1'], isUrgent: true, ttl: null }],
  });
});

it.each(['{id}', '$& $1', '","to":"+2', ''])('keeps the value %j as text', (text) => {
  expect(renderTemplate({ body: '{text}', label: '{text}/{id}' }, { text, id: '7' })).toEqual({
    body: text,
    label: `${text}/7`,
  });
});

it('keeps a number only where the placeholder is the whole string', () => {
  expect(renderTemplate({ count: '{badge}', label: '{badge} new' }, { badge: 0 })).toEqual({
    count: 0,
    label: '0 new',
  });
});

import { expect, it } from 'vitest';
import { bindParameters } from './named-parameters.js';

it('binds a repeated name once, and omits unused parameters', () => {
  expect(bindParameters('$b, $a::uuid, $b', { a: 1, b: 2, c: 3 })).toEqual([
    '$1, $2::uuid, $1',
    [2, 1],
  ]);
});

it('rejects a placeholder without a parameter', () => {
  expect(() => bindParameters('$jobId', {})).toThrow('$jobId');
});

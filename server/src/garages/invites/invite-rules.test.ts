import { expect, it } from 'vitest';
import { deriveInviteCode, hashInviteCode } from './invite-rules.js';

it('derives two groups of four unambiguous characters', () => {
  expect(deriveInviteCode('code-id', 'secret')).toMatch(/^[A-HJKMNP-Z2-9]{4}-[A-HJKMNP-Z2-9]{4}$/);
});

it('ignores case, spaces and punctuation in the hash', () => {
  expect(hashInviteCode(' k7qm 4xpd', 'secret')).toBe(hashInviteCode('K7QM-4XPD', 'secret'));
});

it('returns different hashes for different codes', () => {
  expect(hashInviteCode('K7QM-4XPE', 'secret')).not.toBe(hashInviteCode('K7QM-4XPD', 'secret'));
});

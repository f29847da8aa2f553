import { expect, it } from 'vitest';
import {
  listCandidatePhones,
  parseKeyword,
  selectReplyJob,
  selectSenderPhone,
} from './sms-reply-rules.js';

const JOB = { id: 'job', garageId: 'garage', locationId: 'location' };

it.each([
  ['STOP', 'stop'],
  [' Stop! 🛑', 'stop'],
  ['stop all', 'stop'],
  ['Arrêt', 'stop'],
  ['start.', 'start'],
  ['Stop the work', null],
  ['Cancel', null],
  ['', null],
])('parses "%s" as the keyword %s', (text, expected) => {
  expect(parseKeyword(text)).toBe(expected);
});

it("skips the garage's newer SMS that has no job", () => {
  const recentSms = [
    { garageId: 'garage', job: null },
    { garageId: 'garage', job: JOB },
  ];

  expect(selectReplyJob(recentSms)).toBe(JOB);
});

it.each(['+447911123456', '447911123456', '00447911123456', '07911 123456'])(
  'converts the sender %s to E.164',
  (sender) => {
    expect(selectSenderPhone(listCandidatePhones(sender, ['CA', 'GB']), [])).toBe('+447911123456');
  },
);

it.each(['MyBank', '32665', ''])('finds no phone in the sender "%s"', (sender) => {
  expect(selectSenderPhone(listCandidatePhones(sender, ['CA', 'GB']), [])).toBeNull();
});

it('selects the known reading of a number that is valid in two countries', () => {
  const candidatePhones = listCandidatePhones('2025550142', ['US', 'IN']);

  expect(selectSenderPhone(candidatePhones, ['+12025550142'])).toBe('+12025550142');
});

it('selects no phone when two readings are known', () => {
  const candidatePhones = listCandidatePhones('2025550142', ['US', 'IN']);

  expect(selectSenderPhone(candidatePhones, candidatePhones)).toBeNull();
});

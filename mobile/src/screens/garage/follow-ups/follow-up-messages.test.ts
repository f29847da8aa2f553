import { formatReason } from './follow-up-messages';

it.each([
  ['MOT', 'job', 'MOT due in 9 days'],
  ['Next service', 'job', 'Service due in 9 days'],
  ['Timing belt', null, 'Service due in 9 days'],
])('describes the due service %s with jobId %s as "%s"', (title, jobId, expected) => {
  const followUp = {
    kind: 'service_due',
    title,
    jobId,
    date: '2027-03-10',
    timeZone: 'UTC',
    remainingDistance: null,
  };

  expect(formatReason(followUp, new Date('2027-03-01T12:00Z'))).toBe(expected);
});

import { describeAttentionItem } from './attention-messages';

it('describes an unanswered estimate by its delay and total', () => {
  const job = { estimateSentAt: '2027-03-01T10:00:00Z', total: 1243, currency: 'USD' };

  const { text } = describeAttentionItem(
    { job, reason: 'unanswered' },
    new Date('2027-03-01T12:00:00Z'),
  );

  expect(text).toMatch(/^No answer for 2\sh · .*1,243\.00$/);
});

import { timeEntrySchema } from './time-entry-schema';

const VALUES = { mechanicId: 'id', startDate: '2027-01-04', startTime: '22:00', endTime: '01:00' };

it('rejects an end before the start', async () => {
  await expect(
    timeEntrySchema.validate({ ...VALUES, endDate: '2027-01-04' }),
  ).rejects.toMatchObject({ path: 'endTime' });
});

it('accepts an end after midnight', () => {
  expect(timeEntrySchema.isValidSync({ ...VALUES, endDate: '2027-01-05' })).toBe(true);
});

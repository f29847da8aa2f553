import { beforeEach, describe, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { advanceJob, createJob, requestStageMove } from '../factories/jobs.js';
import { createStaffMember } from '../factories/staff.js';
import {
  addTimeEntry,
  buildEntryInput,
  getTorontoInstant,
  listTimeEntries,
  startTimer,
  stopTimer,
} from '../factories/time-entries.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

let admin;
let mechanic;
let job;
let otherJob;

beforeEach(async () => {
  server.clock.setTime(getTorontoInstant('08:00'));
  admin = await createGarage(server);
  mechanic = await createStaffMember(admin);
  job = await createJob(admin);
  otherJob = await createJob(admin);
  server.clock.setTime(getTorontoInstant('15:00'));
});

function formatTime(instant) {
  const options = { timeZone: 'America/Toronto', timeStyle: 'short' };
  return instant ? new Date(instant).toLocaleTimeString('en-GB', options) : '';
}

async function listRanges(listedJob = job) {
  const entries = await listTimeEntries(admin, listedJob);
  return entries.map(({ startedAt, endedAt }) => `${formatTime(startedAt)}-${formatTime(endedAt)}`);
}

function sendStart(time, timedJob = job) {
  return startTimer(mechanic, timedJob, getTorontoInstant(time));
}

function sendStop(time, timedJob = job) {
  return stopTimer(mechanic, timedJob, getTorontoInstant(time));
}

function cancelJob() {
  return readBody(requestStageMove(admin, job, 'cancelled', { note: 'Sold' }));
}

it('uses the time of the request without a body', async () => {
  await startTimer(mechanic, job);
  server.clock.advanceMinutes(30);
  await stopTimer(mechanic, job);

  expect(await listRanges()).toEqual(['15:00-15:30']);
});

it('stops the running timer when another starts', async () => {
  await sendStart('09:00');
  await sendStart('10:00', otherJob);

  expect(await listRanges()).toEqual(['09:00-10:00']);
});

it('leaves one timer running after concurrent starts', async () => {
  const jobs = [job, otherJob, await createJob(admin)];

  await Promise.all([...jobs, ...jobs].map((timedJob) => startTimer(mechanic, timedJob)));

  const entries = await Promise.all(jobs.map((timedJob) => listTimeEntries(admin, timedJob)));
  expect(entries.flat().filter(({ endedAt }) => endedAt === null)).toHaveLength(1);
});

it("does not stop a colleague's timer", async () => {
  await sendStart('09:00');
  await stopTimer(admin, job);

  expect(await listRanges()).toEqual(['09:00-']);
});

it.each([
  ['delivery', () => advanceJob(admin, job, 'delivered')],
  ['cancellation', cancelJob],
  ['removal of the member', () => admin.delete(`/staff/${mechanic.user.staff.id}`).expect(204)],
])('stops the timer on %s', async (_name, runAction) => {
  await sendStart('09:00');
  await runAction();

  expect(await listRanges()).toEqual(['09:00-15:00']);
});

describe('queued commands', () => {
  it('ignores a repeated start', async () => {
    await sendStart('09:00');
    await sendStop('10:00');
    await sendStart('09:00');

    expect(await listRanges()).toEqual(['09:00-10:00']);
  });

  it('applies a stop that arrived before its start', async () => {
    await sendStop('10:00');
    await sendStart('09:00');

    expect(await listRanges()).toEqual(['09:00-10:00']);
  });

  it('splits an entry around a late start on another job', async () => {
    await sendStart('09:00');
    await sendStart('11:00');
    await sendStop('12:00');

    await sendStart('10:00', otherJob);

    expect(await listRanges()).toEqual(['09:00-10:00', '11:00-12:00']);
    expect(await listRanges(otherJob)).toEqual(['10:00-11:00']);
  });

  it('ends a late start at the closing of the job', async () => {
    await cancelJob();
    await sendStart('09:00');

    expect(await listRanges()).toEqual(['09:00-15:00']);
  });

  it('applies a late stop on a closed job', async () => {
    await sendStart('09:00');
    await cancelJob();
    await sendStop('10:00');

    expect(await listRanges()).toEqual(['09:00-10:00']);
  });

  it('rejects a start after the closing of the job', async () => {
    await cancelJob();

    const response = await mechanic.post(`/jobs/${job.id}/timer/start`).expect(409);

    expect(response.body.code).toBe('JOB_CLOSED');
  });

  it("corrects tappedAt by the device's clock offset", async () => {
    await mechanic
      .post(`/jobs/${job.id}/timer/start`)
      .set('X-Device-Time', getTorontoInstant('20:00', 20))
      .send({ tappedAt: getTorontoInstant('19:00', 20) })
      .expect(200);

    expect(await listRanges()).toEqual(['14:00-']);
  });

  it("limits tappedAt to the job's lifetime", async () => {
    await sendStart('05:00');
    await sendStop('23:00');

    expect(await listRanges()).toEqual(['08:00-15:00']);
  });

  it.each([
    ['10:00', ['09:00-10:30']],
    ['12:00', ['09:00-10:30', '10:30-12:00']],
  ])("keeps an admin's entry that a timer until %s overlaps", async (stopTime, expected) => {
    await addTimeEntry(admin, job, buildEntryInput(mechanic));
    await sendStart('09:15');
    await sendStop(stopTime);

    expect(await listRanges()).toEqual(expected);
  });
});

describe('entries', () => {
  it('lists only their own to a mechanic', async () => {
    await addTimeEntry(admin, job);
    await sendStart('11:00');

    expect(await listTimeEntries(mechanic, job)).toMatchObject([{ mechanicName: 'Sam Okafor' }]);
  });

  it('starts a new entry on the job of an overnight timer', async () => {
    await sendStart('14:00');
    server.clock.setTime(getTorontoInstant('08:00', 14));
    await startTimer(mechanic, job);

    expect(await listTimeEntries(admin, job)).toMatchObject([
      { isOvernight: true, hours: 0 },
      { isOvernight: false, endedAt: null },
    ]);
  });

  it.each([
    ['11:00', '10:45', 400, 'INVALID_TIME_RANGE'],
    ['11:00', '16:00', 400, 'INVALID_TIME_RANGE'],
    ['10:00', '11:00', 409, 'TIME_ENTRY_OVERLAP'],
  ])('rejects an entry from %s to %s', async (startTime, endTime, status, code) => {
    await addTimeEntry(admin, job);
    const input = buildEntryInput(admin, startTime, endTime);

    const response = await admin.post(`/jobs/${job.id}/time-entries`).send(input).expect(status);

    expect(response.body.code).toBe(code);
  });

  it('deletes an entry', async () => {
    const entry = await addTimeEntry(admin, job);
    await admin.delete(`/time-entries/${entry.id}`).expect(204);

    expect(await listRanges()).toEqual([]);
  });
});

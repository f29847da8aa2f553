import { readBody } from '../support/api-client.js';

export function startTimer(staff, job, tappedAt?) {
  return readBody(staff.post(`/jobs/${job.id}/timer/start`).send(tappedAt && { tappedAt }));
}

export function stopTimer(staff, job, tappedAt?) {
  return readBody(staff.post(`/jobs/${job.id}/timer/stop`).send(tappedAt && { tappedAt }));
}

/** Oldest first. */
export async function listTimeEntries(staff, job) {
  return (await readBody(staff.get(`/jobs/${job.id}/time-entries`))).items.reverse();
}

/** Returns the instant of the `HH:mm` time in Toronto on `day` of January 2026. */
export function getTorontoInstant(time, day = 13) {
  return new Date(`2026-01-${day}T${time}:00-05:00`).toISOString();
}

export function buildEntryInput(member, startTime = '09:00', endTime = '10:30') {
  return {
    mechanicId: member.user.staff.id,
    startedAt: getTorontoInstant(startTime),
    endedAt: getTorontoInstant(endTime),
  };
}

export function addTimeEntry(admin, job, input = buildEntryInput(admin)) {
  return readBody(admin.post(`/jobs/${job.id}/time-entries`).send(input));
}

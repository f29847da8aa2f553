import { hasErrorCode } from '@/api/api-error';
import { type ApiClient, readData } from '@/api/client';
import { getErrorMessage } from '@/api/error-messages';
import { invalidateRecords } from '@/api/query-keys';
import { STAGE_APPEARANCE } from '@/constants/stages';
import type { CommandHandler } from './command-handler';
import type { Command } from './commands';
import { cacheJobResponse } from './job-response';

async function describeCause(api: ApiClient, id: string, error: unknown): Promise<string> {
  if (!hasErrorCode(error, 'STAGE_CONFLICT')) {
    return getErrorMessage(error);
  }
  const { stageEvents } = await readData(
    api.GET('/jobs/{id}/activity', { params: { path: { id } } }),
  );
  const [event] = stageEvents;
  return event
    ? `${event.byName} moved this job to ${STAGE_APPEARANCE[event.stage].label}.`
    : getErrorMessage(error);
}

/** The note of a dropped move becomes an internal job note, so that typed text is not lost. */
function convertToNote({ id, subject, createdAt, jobId, body }: Command<'move_stage'>): Command[] {
  return body.note
    ? [{ type: 'add_job_note', id: `${id}-note`, subject, createdAt, jobId, text: body.note }]
    : [];
}

export const stageMoveHandler: CommandHandler<'move_stage'> = {
  partition: 'data',

  async sendCommand({ id, jobId, body }, context) {
    const params = { path: { id: jobId }, header: { 'Idempotency-Key': id } };
    const job = await readData(context.api.POST('/jobs/{id}/stage', { body, params }));
    await cacheJobResponse(job, context);
  },

  async handleRejection({ jobId, body }, error, { api, queryClient }) {
    const cause = await describeCause(api, jobId, error);
    await invalidateRecords(queryClient, 'job', [jobId]);
    const { label } = STAGE_APPEARANCE[body.stage];
    return {
      message: `${cause} Your move to ${label} and any after it were not saved. Notes you typed are kept in Activity.`,
      replaceCommand: (command) =>
        command.type === 'move_stage' && command.jobId === jobId
          ? convertToNote(command)
          : [command],
    };
  },
};

import { readData } from '@/api/client';
import { getErrorMessage } from '@/api/error-messages';
import { invalidateKey } from '@/api/query-keys';
import type { CommandHandler } from './command-handler';
import type { Command, CommandType } from './commands';
import { stageMoveHandler } from './stage-move-handler';

const jobNoteHandler: CommandHandler<'add_job_note'> = {
  lane: 'data',
  async sendCommand({ id, jobId, text }, { api, queryClient }) {
    const params = { path: { id: jobId }, header: { 'Idempotency-Key': id } };
    await readData(api.POST('/jobs/{id}/notes', { body: { text }, params }));
    await invalidateKey(queryClient, ['job', jobId]);
  },
  handleRejection: ({ text }, error) => ({
    message: `Your note “${text}” was not saved. ${getErrorMessage(error)}`,
  }),
};

const logEntryHandler: CommandHandler<'add_log_entry'> = {
  lane: 'data',
  async sendCommand({ id, vehicleId, body }, { api, queryClient }) {
    const params = { path: { id: vehicleId }, header: { 'Idempotency-Key': id } };
    await readData(api.POST('/me/vehicles/{id}/service-records', { body, params }));
    await Promise.all(
      ['service_record', 'vehicle', 'reminder'].map((resource) =>
        invalidateKey(queryClient, [resource]),
      ),
    );
  },
  handleRejection: ({ body }, error) => ({
    message: `Your log entry “${body.description}” was not saved. ${getErrorMessage(error)}`,
  }),
};

const HANDLER_BY_COMMAND_TYPE: { [Type in CommandType]: CommandHandler<Type> } = {
  move_stage: stageMoveHandler,
  add_job_note: jobNoteHandler,
  add_log_entry: logEntryHandler,
};

export function getCommandHandler<Type extends CommandType>(
  command: Command<Type>,
): CommandHandler<Type> {
  return HANDLER_BY_COMMAND_TYPE[command.type];
}

import { readData } from '@/api/client';
import { getErrorMessage } from '@/api/error-messages';
import { invalidateKey } from '@/api/query-keys';
import type { CommandHandler } from './command-handler';
import type { Command, CommandType } from './commands';
import { inspectionResultHandler, remainingGoodHandler } from './inspection-handlers';
import { stageMoveHandler } from './stage-move-handler';
import { timerHandler } from './timer-handler';
import { jobPhotoHandler, logEntryHandler, receiptHandler } from './upload-handlers';

const jobNoteHandler: CommandHandler<'add_job_note'> = {
  partition: 'data',
  async sendCommand({ id, jobId, text }, { api, queryClient }) {
    const params = { path: { id: jobId }, header: { 'Idempotency-Key': id } };
    await readData(api.POST('/jobs/{id}/notes', { body: { text }, params }));
    await invalidateKey(queryClient, ['job', jobId]);
  },
  handleRejection: ({ text }, error) => ({
    message: `Your note “${text}” was not saved. ${getErrorMessage(error)}`,
  }),
};

const HANDLER_BY_COMMAND_TYPE: { [Type in CommandType]: CommandHandler<Type> } = {
  move_stage: stageMoveHandler,
  add_job_note: jobNoteHandler,
  add_log_entry: logEntryHandler,
  add_receipt: receiptHandler,
  add_job_photo: jobPhotoHandler,
  record_inspection_result: inspectionResultHandler,
  mark_remaining_good: remainingGoodHandler,
  start_timer: timerHandler,
  stop_timer: timerHandler,
};

export function getCommandHandler<Type extends CommandType>(
  command: Command<Type>,
): CommandHandler<Type> {
  return HANDLER_BY_COMMAND_TYPE[command.type];
}

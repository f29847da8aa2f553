import { readData } from '@/api/client';
import { getErrorMessage } from '@/api/error-messages';
import { formatDeviceDate } from '@/lib/intl-formats';
import type { CommandHandler } from './command-handler';
import { cacheJobResponse } from './job-response';

export const timerHandler: CommandHandler<'start_timer' | 'stop_timer'> = {
  partition: 'data',

  async sendCommand({ id, type, jobId, createdAt }, context) {
    const path = type === 'start_timer' ? '/jobs/{id}/timer/start' : '/jobs/{id}/timer/stop';
    const header = { 'Idempotency-Key': id, 'X-Device-Time': new Date().toISOString() };
    const job = await readData(
      context.api.POST(path, {
        body: { tappedAt: createdAt },
        params: { path: { id: jobId }, header },
      }),
    );
    await cacheJobResponse(job, context);
  },

  handleRejection({ type, createdAt }, error) {
    const action = type === 'start_timer' ? 'start' : 'stop';
    const time = formatDeviceDate(new Date(createdAt), {
      weekday: 'short',
      hour: 'numeric',
      minute: '2-digit',
    });
    return {
      message: `${getErrorMessage(error)} Your timer’s ${action} (${time}) was not saved. An admin can add the time that you worked.`,
    };
  },
};

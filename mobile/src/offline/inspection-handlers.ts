import type { QueryClient } from '@tanstack/react-query';
import { readData } from '@/api/client';
import { getErrorMessage } from '@/api/error-messages';
import { createDetailKey, invalidateKey } from '@/api/query-keys';
import type { Inspection } from '@/api/schema.generated';
import type { CommandHandler } from './command-handler';

async function cacheInspection(queryClient: QueryClient, inspection: Inspection): Promise<void> {
  const queryKey = createDetailKey('job', inspection.jobId, 'inspection');
  queryClient.setQueriesData({ queryKey }, inspection);
  // The stored response of a repeated request may be outdated.
  await invalidateKey(queryClient, queryKey);
}

export const inspectionResultHandler: CommandHandler<'record_inspection_result'> = {
  partition: 'data',
  async sendCommand({ id, jobId, body }, { api, queryClient }) {
    const params = { path: { id: jobId }, header: { 'Idempotency-Key': id } };
    const response = api.POST('/jobs/{id}/inspection/results', { body, params });
    await cacheInspection(queryClient, await readData(response));
  },
  handleRejection({ body: { name, note } }, error) {
    const subject = note ? `note “${note}”` : 'result';
    return { message: `Your ${subject} for ${name} was not saved. ${getErrorMessage(error)}` };
  },
};

export const remainingGoodHandler: CommandHandler<'mark_remaining_good'> = {
  partition: 'data',
  async sendCommand({ id, jobId, itemNames }, { api, queryClient }) {
    const response = api.POST('/jobs/{id}/inspection/remaining-good', {
      body: { itemNames },
      params: { path: { id: jobId }, header: { 'Idempotency-Key': id } },
    });
    await cacheInspection(queryClient, await readData(response));
  },
  handleRejection: (_command, error) => ({
    message: `The rest of the inspection was not marked good. ${getErrorMessage(error)}`,
  }),
};

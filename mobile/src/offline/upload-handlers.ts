import { readData } from '@/api/client';
import { getErrorMessage } from '@/api/error-messages';
import { createDetailKey, invalidateKey, invalidateResource } from '@/api/query-keys';
import type { CommandHandler, Rejection } from './command-handler';
import { MissingPhotoError, uploadStoredPhoto } from './photo-upload';

function describeFailedUpload(itemName: string, error: unknown): Rejection {
  const message =
    error instanceof MissingPhotoError
      ? `Check whether your ${itemName} was saved. Its picture is no longer on this device.`
      : `Your ${itemName} was not saved. ${getErrorMessage(error)}`;
  return { message };
}

export const jobPhotoHandler: CommandHandler<'add_job_photo'> = {
  partition: 'upload',
  async sendCommand({ id, jobId, body, fileName }, context) {
    const mediaId = await uploadStoredPhoto(fileName, context);
    if (!(await context.preventCancellation())) {
      return;
    }
    const params = { path: { id: jobId }, header: { 'Idempotency-Key': id } };
    await readData(context.api.POST('/jobs/{id}/photos', { body: { ...body, mediaId }, params }));
    await invalidateKey(context.queryClient, createDetailKey('job', jobId, 'photos'));
    if (body.isExistingDamage) {
      await invalidateKey(context.queryClient, createDetailKey('job', jobId, 'check_in'));
    }
  },
  handleRejection: (_command, error) => describeFailedUpload('photo', error),
};

export const logEntryHandler: CommandHandler<'add_log_entry'> = {
  // Also without a receipt, so that all entries stay in order.
  partition: 'upload',
  async sendCommand({ id, vehicleId, body, fileName }, context) {
    const receiptMediaId = fileName && (await uploadStoredPhoto(fileName, context));
    const params = { path: { id: vehicleId }, header: { 'Idempotency-Key': id } };
    await readData(
      context.api.POST('/me/vehicles/{id}/service-records', {
        body: { ...body, receiptMediaId },
        params,
      }),
    );
    await Promise.all(
      (['service_record', 'vehicle', 'reminder'] as const).map((resource) =>
        invalidateResource(context.queryClient, resource),
      ),
    );
  },
  handleRejection: ({ body }, error) =>
    describeFailedUpload(`log entry “${body.description}”`, error),
};

export const receiptHandler: CommandHandler<'add_receipt'> = {
  partition: 'upload',
  async sendCommand({ recordId, fileName }, context) {
    const body = { receiptMediaId: await uploadStoredPhoto(fileName, context) };
    const params = { path: { id: recordId } };
    await readData(context.api.PATCH('/me/service-records/{id}', { body, params }));
    await invalidateResource(context.queryClient, 'service_record');
  },
  handleRejection: (_command, error) => describeFailedUpload('receipt', error),
};

import { readData } from '@/api/client';
import { getErrorMessage } from '@/api/error-messages';
import { createDetailKey, invalidateKey } from '@/api/query-keys';
import type { CommandContext, CommandHandler, Rejection } from './command-handler';
import { MissingPhotoError, uploadStoredPhoto } from './photo-upload';

async function deleteStoredPhoto(
  fileName: string | undefined,
  { services }: CommandContext,
): Promise<void> {
  if (fileName) {
    await services.photoGateway.deletePhoto(fileName);
  }
}

async function discardUpload(
  itemName: string,
  fileName: string | undefined,
  error: unknown,
  context: CommandContext,
): Promise<Rejection> {
  await deleteStoredPhoto(fileName, context);
  // The file is also missing when the app ended between a success and the command's removal.
  const message =
    error instanceof MissingPhotoError
      ? `Check whether your ${itemName} was saved. Its picture is no longer on this device.`
      : `Your ${itemName} was not saved. ${getErrorMessage(error)}`;
  return { message };
}

export const jobPhotoHandler: CommandHandler<'add_job_photo'> = {
  lane: 'upload',
  async sendCommand({ id, jobId, body, fileName }, context) {
    const mediaId = await uploadStoredPhoto(fileName, context);
    const params = { path: { id: jobId }, header: { 'Idempotency-Key': id } };
    await readData(context.api.POST('/jobs/{id}/photos', { body: { ...body, mediaId }, params }));
    await invalidateKey(context.queryClient, createDetailKey('job', jobId, 'photos'));
    await deleteStoredPhoto(fileName, context);
  },
  handleRejection: ({ fileName }, error, context) =>
    discardUpload('photo', fileName, error, context),
};

export const logEntryHandler: CommandHandler<'add_log_entry'> = {
  // Also without a receipt, so that all entries stay in order.
  lane: 'upload',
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
      ['service_record', 'vehicle', 'reminder'].map((resource) =>
        invalidateKey(context.queryClient, [resource]),
      ),
    );
    await deleteStoredPhoto(fileName, context);
  },
  handleRejection: ({ body, fileName }, error, context) =>
    discardUpload(`log entry “${body.description}”`, fileName, error, context),
};

export const receiptHandler: CommandHandler<'add_receipt'> = {
  lane: 'upload',
  async sendCommand({ recordId, fileName }, context) {
    const body = { receiptMediaId: await uploadStoredPhoto(fileName, context) };
    const params = { path: { id: recordId } };
    await readData(context.api.PATCH('/me/service-records/{id}', { body, params }));
    await invalidateKey(context.queryClient, ['service_record']);
    await deleteStoredPhoto(fileName, context);
  },
  handleRejection: ({ fileName }, error, context) =>
    discardUpload('receipt', fileName, error, context),
};

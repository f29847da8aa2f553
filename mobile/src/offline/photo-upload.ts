import { ApiError } from '@/api/api-error';
import type { Media } from '@/api/schema.generated';
import { sendUpload, type UploadContext } from '@/api/upload';

/** A rejection, so that the queue reports the command and does not retry it. */
export class MissingPhotoError extends ApiError {
  constructor() {
    super('NOT_FOUND', 404);
  }
}

/** Returns the media ID. Safe to repeat: the server answers the same bytes with the same ID. */
export async function uploadStoredPhoto(fileName: string, context: UploadContext): Promise<string> {
  const { photoGateway } = context.services;
  if (!(await photoGateway.findPhotoUri(fileName))) {
    throw new MissingPhotoError();
  }
  const media = await sendUpload<Media>(
    {
      path: '/media',
      sendFile: (request) => photoGateway.uploadPhoto(fileName, request),
      sizeErrorCode: 'IMAGE_TOO_LARGE',
    },
    context,
  );
  return media.id;
}

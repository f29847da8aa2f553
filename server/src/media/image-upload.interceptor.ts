import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  PayloadTooLargeException,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import type { Observable } from 'rxjs';
import { ApiError } from '../common/errors/api-error.js';

const MAX_FILE_BYTES = 15 * 1024 * 1024;

/** Buffers the multipart field `file` in memory, so a rejected upload never reaches the disk. */
@Injectable()
export class ImageUploadInterceptor extends FileInterceptor('file', {
  limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10 },
}) {
  override async intercept(
    context: ExecutionContext,
    next: CallHandler,
  ): Promise<Observable<unknown>> {
    try {
      return await super.intercept(context, next);
    } catch (error) {
      throw error instanceof PayloadTooLargeException
        ? new ApiError('IMAGE_TOO_LARGE', 'file exceeds the limit of 15 MB')
        : new ApiError(
            'VALIDATION_FAILED',
            'Expected a complete multipart body with one file in the field "file"',
          );
    }
  }
}

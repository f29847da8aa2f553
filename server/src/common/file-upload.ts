import {
  applyDecorators,
  type CallHandler,
  createParamDecorator,
  type ExecutionContext,
  Injectable,
  PayloadTooLargeException,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { Observable } from 'rxjs';
import { ApiError, FieldError } from './errors/api-error.js';
import type { ErrorCode } from './errors/error-codes.js';

/** Buffers the multipart field `file` in memory, so a rejected upload never reaches the disk. */
export function AcceptsFile(maxMegabytes: number, limitErrorCode: ErrorCode): MethodDecorator {
  @Injectable()
  class UploadInterceptor extends FileInterceptor('file', {
    limits: { fileSize: maxMegabytes * 1024 * 1024, files: 1, fields: 0 },
  }) {
    override async intercept(
      context: ExecutionContext,
      next: CallHandler,
    ): Promise<Observable<unknown>> {
      try {
        return await super.intercept(context, next);
      } catch (error) {
        throw error instanceof PayloadTooLargeException
          ? new ApiError(limitErrorCode, `file exceeds the limit of ${maxMegabytes} MB`)
          : new ApiError(
              'VALIDATION_FAILED',
              'Expected a complete multipart body with one file in the field "file", and no other field',
            );
      }
    }
  }

  return applyDecorators(
    UseInterceptors(UploadInterceptor),
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: ['file'],
        properties: { file: { type: 'string', format: 'binary' } },
      },
    }),
  );
}

/** The `Buffer` that `AcceptsFile` received. */
export const FileContent = createParamDecorator((_data, context) => {
  const { file } = context.switchToHttp().getRequest<{ file?: { buffer: Buffer } }>();
  if (!file) {
    throw new FieldError('VALIDATION_FAILED', 'file', 'Expected a multipart file');
  }
  return file.buffer;
});

import {
  Controller,
  Get,
  Param,
  Post,
  Query,
  Res,
  StreamableFile,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { secondsInDay } from 'date-fns/constants';
import type { Response } from 'express';
import { Audience, CurrentUserId } from '../common/access/decorators.js';
import { IdParam, ReturnsCreated, ReturnsFile } from '../common/decorators.js';
import { FieldError } from '../common/errors/api-error.js';
import { ImageUploadInterceptor } from './image-upload.interceptor.js';
import {
  type Media,
  mediaSchema,
  type MediaVariant,
  mediaVariantSchema,
  type SignedQuery,
  signedQuerySchema,
} from './media.schemas.js';
import { MediaService } from './media.service.js';

@Controller('media')
export class MediaController {
  constructor(private readonly mediaService: MediaService) {}

  @Post()
  @Audience('user')
  @UseInterceptors(ImageUploadInterceptor)
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['file'],
      properties: { file: { type: 'string', format: 'binary' } },
    },
  })
  @ReturnsCreated(mediaSchema)
  uploadMedia(
    @CurrentUserId() userId: string,
    @UploadedFile() file?: { buffer: Buffer },
  ): Promise<Media> {
    if (!file) {
      throw new FieldError('VALIDATION_FAILED', 'file', 'Expected a multipart file');
    }
    return this.mediaService.uploadImage(userId, file.buffer);
  }

  @Get(':id/:variant')
  @Audience('public')
  @ReturnsFile('image/jpeg')
  async getMediaFile(
    @IdParam() id: string,
    @Param('variant', { schema: mediaVariantSchema }) variant: MediaVariant,
    @Query({ schema: signedQuerySchema }) query: SignedQuery,
    @Res({ passthrough: true }) response: Response,
  ): Promise<StreamableFile> {
    const content = await this.mediaService.readSignedFile(id, variant, query);
    response.set({
      'Cache-Control': `private, max-age=${secondsInDay}, immutable`,
      // The web client is on another origin, and loads an image without CORS.
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    return new StreamableFile(content, { type: 'image/jpeg' });
  }
}

import { Controller, Get, Param, Post, Query, Res, type StreamableFile } from '@nestjs/common';
import type { Response } from 'express';
import { Audience, CurrentSession } from '../access/decorators.js';
import type { Session } from '../access/session.js';
import { IdParam, ReturnsCreated, ReturnsFile } from '../decorators.js';
import { AcceptsFile, FileContent } from '../file-upload.js';
import { createImageResponse, IMAGE_MEDIA_TYPE } from './image-response.js';
import {
  type Media,
  mediaSchema,
  type MediaVariant,
  mediaVariantSchema,
  type SignedQuery,
  signedQuerySchema,
} from './media.schemas.js';
import { MediaService } from './media.service.js';

const MAX_FILE_MEGABYTES = 15;

@Controller('media')
export class MediaController {
  constructor(private readonly mediaService: MediaService) {}

  @Post()
  @Audience('user')
  @AcceptsFile(MAX_FILE_MEGABYTES, 'IMAGE_TOO_LARGE')
  @ReturnsCreated(mediaSchema)
  uploadMedia(
    @CurrentSession() { userId, staff }: Session,
    @FileContent() content: Buffer,
  ): Promise<Media> {
    return this.mediaService.uploadImage(userId, content, staff?.garageId);
  }

  @Get(':id/:variant')
  @Audience('public')
  @ReturnsFile(IMAGE_MEDIA_TYPE)
  async getMediaFile(
    @IdParam() id: string,
    @Param('variant', { schema: mediaVariantSchema }) variant: MediaVariant,
    @Query({ schema: signedQuerySchema }) query: SignedQuery,
    @Res({ passthrough: true }) response: Response,
  ): Promise<StreamableFile> {
    const content = await this.mediaService.readSignedFile(id, { ...query, variant });
    return createImageResponse(response, content);
  }
}

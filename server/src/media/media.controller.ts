import { Controller, Get, Param, Post, Query, Res, StreamableFile } from '@nestjs/common';
import { secondsInDay } from 'date-fns/constants';
import type { Response } from 'express';
import { Audience, CurrentUserId } from '../common/access/decorators.js';
import { IdParam, ReturnsCreated, ReturnsFile } from '../common/decorators.js';
import { AcceptsFile, FileContent } from '../common/file-upload.js';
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
  uploadMedia(@CurrentUserId() userId: string, @FileContent() content: Buffer): Promise<Media> {
    return this.mediaService.uploadImage(userId, content);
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

import { Controller, Get, Param, Query, Res, type StreamableFile } from '@nestjs/common';
import type { Response } from 'express';
import { Audience } from '../../common/access/decorators.js';
import { IdParam, ReturnsFile } from '../../common/decorators.js';
import { createImageResponse, IMAGE_MEDIA_TYPE } from '../../common/media/image-response.js';
import {
  type MediaVariant,
  mediaVariantSchema,
  type SignedQuery,
  signedQuerySchema,
} from '../../common/media/media.schemas.js';
import { PhotoFilesService } from './photo-files.service.js';

@Controller('media')
export class PhotoFilesController {
  constructor(private readonly photoFilesService: PhotoFilesService) {}

  @Get('staff/:staffId/job-photos/:id/:variant')
  @Audience('public')
  @ReturnsFile(IMAGE_MEDIA_TYPE)
  async getStaffPhotoFile(
    @IdParam('staffId') staffId: string,
    @IdParam() photoId: string,
    @Param('variant', { schema: mediaVariantSchema }) variant: MediaVariant,
    @Query({ schema: signedQuerySchema }) query: SignedQuery,
    @Res({ passthrough: true }) response: Response,
  ): Promise<StreamableFile> {
    const request = { ...query, variant };
    const content = await this.photoFilesService.readStaffFile(staffId, photoId, request);
    return createImageResponse(response, content);
  }

  @Get('job-photos/:id/:variant')
  @Audience('public')
  @ReturnsFile(IMAGE_MEDIA_TYPE)
  async getCustomerPhotoFile(
    @IdParam() photoId: string,
    @Param('variant', { schema: mediaVariantSchema }) variant: MediaVariant,
    @Query({ schema: signedQuerySchema }) query: SignedQuery,
    @Res({ passthrough: true }) response: Response,
  ): Promise<StreamableFile> {
    const content = await this.photoFilesService.readCustomerFile(photoId, { ...query, variant });
    return createImageResponse(response, content);
  }
}

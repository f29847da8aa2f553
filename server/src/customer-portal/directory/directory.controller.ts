import { Controller, Get, Query } from '@nestjs/common';
import { Audience, CurrentUserId } from '../../common/access/decorators.js';
import { IdParam, Returns } from '../../common/decorators.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import {
  type DirectoryLocation,
  directoryLocationSchema,
  type DirectoryLocationSummary,
  directoryLocationSummarySchema,
  type DirectoryQuery,
  directoryQuerySchema,
} from './directory.schemas.js';
import { DirectoryService } from './directory.service.js';

@Controller('locations')
export class DirectoryController {
  constructor(private readonly directoryService: DirectoryService) {}

  @Get()
  @Audience('user')
  @Returns(createPageSchema(directoryLocationSummarySchema))
  listDirectoryLocations(
    @CurrentUserId() userId: string,
    @Query({ schema: directoryQuerySchema }) query: DirectoryQuery,
  ): Promise<Page<DirectoryLocationSummary>> {
    return this.directoryService.listLocations(userId, query);
  }

  @Get(':id')
  @Audience('public')
  @Returns(directoryLocationSchema)
  getDirectoryLocation(@IdParam() locationId: string): Promise<DirectoryLocation> {
    return this.directoryService.getLocation(locationId);
  }
}

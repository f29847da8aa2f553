import { Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated, ReturnsNoContent } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import {
  type JobPhoto,
  type JobPhotoInput,
  jobPhotoInputSchema,
  jobPhotoSchema,
  type JobPhotoUpdate,
  jobPhotoUpdateSchema,
} from './job-photos.schemas.js';
import { JobPhotosService } from './job-photos.service.js';

@Controller('jobs/:id/photos')
export class JobPhotosController {
  constructor(private readonly jobPhotosService: JobPhotosService) {}

  @Get()
  @Audience('staff')
  @Returns(createPageSchema(jobPhotoSchema))
  listJobPhotos(@CurrentStaff() staff: Staff, @IdParam() jobId: string): Promise<Page<JobPhoto>> {
    return this.jobPhotosService.listPhotos(staff, jobId);
  }

  @Post()
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(jobPhotoSchema)
  addJobPhoto(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(jobPhotoInputSchema) input: JobPhotoInput,
  ): Promise<JobPhoto> {
    return this.jobPhotosService.addPhoto(staff, jobId, input);
  }

  @Patch(':photoId')
  @Audience('staff')
  @Returns(jobPhotoSchema)
  updateJobPhoto(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @IdParam('photoId') photoId: string,
    @JsonBody(jobPhotoUpdateSchema) update: JobPhotoUpdate,
  ): Promise<JobPhoto> {
    return this.jobPhotosService.updatePhoto(staff, jobId, photoId, update);
  }

  @Delete(':photoId')
  @Audience('staff')
  @ReturnsNoContent()
  deleteJobPhoto(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @IdParam('photoId') photoId: string,
  ): Promise<void> {
    return this.jobPhotosService.deletePhoto(staff, jobId, photoId);
  }
}

import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { JobPhotosController } from './job-photos.controller.js';
import { JobPhotosService } from './job-photos.service.js';
import { PhotoFilesController } from './photo-files.controller.js';
import { PhotoFilesService } from './photo-files.service.js';

@Module({
  imports: [MediaModule],
  controllers: [JobPhotosController, PhotoFilesController],
  providers: [JobPhotosService, PhotoFilesService],
  exports: [PhotoFilesService],
})
export class JobPhotosModule {}

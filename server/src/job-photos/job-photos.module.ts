import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { JobPhotosController } from './job-photos.controller.js';
import { JobPhotosService } from './job-photos.service.js';

@Module({
  imports: [MediaModule],
  controllers: [JobPhotosController],
  providers: [JobPhotosService],
  exports: [JobPhotosService],
})
export class JobPhotosModule {}

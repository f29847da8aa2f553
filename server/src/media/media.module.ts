import { Module } from '@nestjs/common';
import { MulterModule } from '@nestjs/platform-express';
import { DirectoryMediaStorage } from './directory-media-storage.js';
import { MediaSigner } from './media-signer.service.js';
import { MediaStorage } from './media-storage.js';
import { MediaController } from './media.controller.js';
import { MediaService } from './media.service.js';

@Module({
  imports: [MulterModule.register()],
  controllers: [MediaController],
  providers: [
    MediaService,
    MediaSigner,
    { provide: MediaStorage, useClass: DirectoryMediaStorage },
  ],
  exports: [MediaService, MediaSigner],
})
export class MediaModule {}

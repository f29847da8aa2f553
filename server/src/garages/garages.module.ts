import { Module } from '@nestjs/common';
import { LocationsModule } from '../locations/locations.module.js';
import { MediaModule } from '../media/media.module.js';
import { GaragesController } from './garages.controller.js';
import { GaragesService } from './garages.service.js';

@Module({
  imports: [LocationsModule, MediaModule],
  controllers: [GaragesController],
  providers: [GaragesService],
})
export class GaragesModule {}

import { Module } from '@nestjs/common';
import { GaragesController } from './garages.controller.js';
import { GaragesService } from './garages.service.js';
import { InviteMailer } from './invites/invite-mailer.service.js';
import { StaffInvitesController } from './invites/staff-invites.controller.js';
import { StaffInvitesService } from './invites/staff-invites.service.js';
import { BookingLinksService } from './locations/booking-links.service.js';
import { LocationsController } from './locations/locations.controller.js';
import { LocationsService } from './locations/locations.service.js';

@Module({
  controllers: [GaragesController, LocationsController, StaffInvitesController],
  providers: [
    BookingLinksService,
    GaragesService,
    InviteMailer,
    LocationsService,
    StaffInvitesService,
  ],
  exports: [BookingLinksService, LocationsService],
})
export class GaragesModule {}

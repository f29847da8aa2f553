import { Module } from '@nestjs/common';
import { InviteMailer } from './invite-mailer.service.js';
import { StaffInvitesController } from './staff-invites.controller.js';
import { StaffInvitesService } from './staff-invites.service.js';

@Module({ controllers: [StaffInvitesController], providers: [StaffInvitesService, InviteMailer] })
export class StaffInvitesModule {}

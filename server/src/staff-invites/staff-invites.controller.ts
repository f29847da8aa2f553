import { Body, Controller, Delete, Get, Post } from '@nestjs/common';
import { Audience, CurrentStaff, CurrentUserId } from '../common/access/decorators.js';
import type { Staff } from '../common/access/session.js';
import { IdParam, Returns, ReturnsCreated, ReturnsNoContent } from '../common/decorators.js';
import { IdempotencyHeader, type IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import { createPageSchema, type Page } from '../common/pagination.js';
import { type User, userSchema } from '../users/users.schemas.js';
import {
  type InviteCodeInput,
  inviteCodeInputSchema,
  type StaffInvite,
  type StaffInviteInput,
  staffInviteInputSchema,
  staffInviteSchema,
} from './staff-invites.schemas.js';
import { StaffInvitesService } from './staff-invites.service.js';

@Controller()
export class StaffInvitesController {
  constructor(private readonly invitesService: StaffInvitesService) {}

  @Get('staff/invites')
  @Audience('admin')
  @Returns(createPageSchema(staffInviteSchema))
  listStaffInvites(@CurrentStaff() admin: Staff): Promise<Page<StaffInvite>> {
    return this.invitesService.listInvites(admin);
  }

  @Post('staff/invites')
  @Audience('admin')
  @ReturnsCreated(staffInviteSchema)
  createStaffInvite(
    @CurrentStaff() admin: Staff,
    @Body({ schema: staffInviteInputSchema }) input: StaffInviteInput,
    @IdempotencyHeader() idempotencyKey: IdempotencyKey,
  ): Promise<StaffInvite> {
    return this.invitesService.createInvite(admin, input, idempotencyKey);
  }

  @Post('staff/invites/:id/resend')
  @Audience('admin')
  @Returns(staffInviteSchema)
  resendStaffInvite(
    @CurrentStaff() admin: Staff,
    @IdParam() inviteId: string,
  ): Promise<StaffInvite> {
    return this.invitesService.resendInvite(admin, inviteId);
  }

  @Delete('staff/invites/:id')
  @Audience('admin')
  @ReturnsNoContent()
  revokeStaffInvite(@CurrentStaff() admin: Staff, @IdParam() inviteId: string): Promise<void> {
    return this.invitesService.revokeInvite(admin, inviteId);
  }

  @Post('me/membership')
  @Audience('user')
  @ReturnsCreated(userSchema)
  acceptStaffInvite(
    @CurrentUserId() userId: string,
    @Body({ schema: inviteCodeInputSchema }) { code }: InviteCodeInput,
    @IdempotencyHeader() idempotencyKey: IdempotencyKey,
  ): Promise<User> {
    return this.invitesService.acceptInvite(userId, code, idempotencyKey);
  }
}

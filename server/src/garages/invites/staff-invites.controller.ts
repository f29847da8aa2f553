import { Controller, Delete, Get, Post } from '@nestjs/common';
import { type User, userSchema } from '../../accounts/users/users.schemas.js';
import type { UserActor } from '../../common/access/actor.js';
import { Audience, CurrentActor, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated, ReturnsNoContent } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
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
  @Idempotent()
  @ReturnsCreated(staffInviteSchema)
  createStaffInvite(
    @CurrentStaff() admin: Staff,
    @JsonBody(staffInviteInputSchema) input: StaffInviteInput,
  ): Promise<StaffInvite> {
    return this.invitesService.createInvite(admin, input);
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
  @Idempotent()
  @ReturnsCreated(userSchema)
  acceptStaffInvite(
    @CurrentActor() actor: UserActor,
    @JsonBody(inviteCodeInputSchema) { code }: InviteCodeInput,
  ): Promise<User> {
    return this.invitesService.acceptInvite(actor, code);
  }
}

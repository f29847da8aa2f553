import { Injectable } from '@nestjs/common';
import { addHours } from 'date-fns';
import { getUser } from '../../accounts/users/users.repository.js';
import type { User } from '../../accounts/users/users.schemas.js';
import type { UserActor } from '../../common/access/actor.js';
import type { Staff } from '../../common/access/session.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import { Clock } from '../../common/clock.js';
import { Config } from '../../common/config.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError, FieldError, REDACTED, requireFound } from '../../common/errors/api-error.js';
import {
  disconnectSubscribers,
  publishChange,
} from '../../common/live-events/live-events.repository.js';
import { createSinglePage, type Page } from '../../common/pagination.js';
import { type RateLimit, RateLimitsService } from '../../common/rate-limits/rate-limits.service.js';
import { requireActiveLocation } from '../locations/locations.repository.js';
import { getAccessValues } from '../staff/access-values.js';
import { resolveStaffAccess } from '../staff/staff-rules.js';
import { insertStaffMember, listStaffMembers, lockMemberships } from '../staff/staff.repository.js';
import { InviteMailer } from './invite-mailer.service.js';
import { hashInviteCode, INVITE_LIFETIME_DAYS } from './invite-rules.js';
import {
  deleteInvite,
  findInvite,
  findValidInvite,
  insertInvite,
  type InviteRow,
  listInvites,
  renewInvite,
} from './staff-invites.repository.js';
import type { StaffInvite, StaffInviteInput } from './staff-invites.schemas.js';

const GARAGE_LIMIT: RateLimit = { name: 'invites per garage', maxHitCount: 100, windowMinutes: 60 };
const RECIPIENT_LIMIT: RateLimit = { name: 'invites per email', maxHitCount: 5, windowMinutes: 60 };
const ATTEMPT_LIMIT: RateLimit = { name: 'invite codes', maxHitCount: 10, windowMinutes: 60 };

@Injectable()
export class StaffInvitesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly inviteMailer: InviteMailer,
    private readonly rateLimitsService: RateLimitsService,
  ) {}

  async listInvites({ garageId }: Staff): Promise<Page<StaffInvite>> {
    return createSinglePage(await listInvites(this.database, garageId));
  }

  async createInvite(
    admin: Staff,
    { email, ...requestedAccess }: StaffInviteInput,
  ): Promise<StaffInvite> {
    const access = resolveStaffAccess(requestedAccess, admin.locationIds);
    await this.enforceSendLimits(admin.garageId, email);
    return this.database.runTransaction(admin, async (client) => {
      await lockMemberships(client, admin.garageId);
      const members = await listStaffMembers(client, admin.garageId);
      if (!members.some(({ id, role }) => id === admin.id && role === 'admin')) {
        throw new ApiError('FORBIDDEN', `staffId ${admin.id} no longer has role admin`);
      }
      if (access.role !== 'admin') {
        await requireActiveLocation(client, access.locationIds);
      }
      const values = { ...access, email, expiresAt: this.calculateExpiry() };
      const isMember = members.some((member) => member.email === email);
      const invite =
        !isMember && (await insertInvite(client, admin, values, this.clock.getCurrentTime()));
      if (!invite) {
        throw new FieldError(
          'DUPLICATE_INVITE',
          'email',
          `A staff member or a valid invite has email ${REDACTED}`,
        );
      }
      await recordChange(client, {
        entity: 'invite',
        after: await getAccessValues(client, invite),
      });
      return this.dispatchInvite(client, invite);
    });
  }

  async resendInvite(admin: Staff, inviteId: string): Promise<StaffInvite> {
    const { email } = requireFound(
      await findInvite(this.database, admin.garageId, inviteId),
      'invite',
      { inviteId },
    );
    await this.enforceSendLimits(admin.garageId, email);
    return this.database.runTransaction(admin, async (client) => {
      const invite = await renewInvite(client, inviteId, admin.name, this.calculateExpiry());
      return this.dispatchInvite(client, requireFound(invite, 'invite', { inviteId }));
    });
  }

  revokeInvite(staff: Staff, inviteId: string): Promise<void> {
    const { garageId } = staff;
    return this.database.runTransaction(staff, async (client) => {
      const invite = requireFound(await deleteInvite(client, garageId, inviteId), 'invite', {
        inviteId,
      });
      await recordChange(client, {
        entity: 'invite',
        before: await getAccessValues(client, invite),
      });
      await publishChange(client, 'staff', inviteId, [garageId]);
    });
  }

  async acceptInvite(actor: UserActor, code: string): Promise<User> {
    const { userId } = actor;
    await this.rateLimitsService.enforceLimit(ATTEMPT_LIMIT, userId, 'INVITE_LIMIT');
    const codeHash = hashInviteCode(code, this.config.signingSecret);
    return this.database.runTransaction(actor, async (client) => {
      const { name, email } = await getUser(client, userId);
      const invite = await this.consumeInvite(client, email, codeHash);
      if (!invite) {
        throw new FieldError(
          'INVALID_INVITE',
          'code',
          `No valid invite with code ${REDACTED} for userId ${userId}`,
        );
      }
      await insertStaffMember(client, { ...invite, userId });
      const after = await getAccessValues(client, invite);
      await recordChange(client, {
        entity: 'staff',
        garageId: invite.garageId,
        subject: name,
        after,
      });
      await disconnectSubscribers(client, [userId]);
      await publishChange(client, 'staff', invite.id, [invite.garageId]);
      return getUser(client, userId);
    });
  }

  private async consumeInvite(
    client: DatabaseClient,
    email: string,
    codeHash: string,
  ): Promise<InviteRow | undefined> {
    const invite = await findValidInvite(client, email, codeHash, this.clock.getCurrentTime());
    if (!invite) {
      return undefined;
    }
    await lockMemberships(client, invite.garageId);
    return deleteInvite(client, invite.garageId, invite.id);
  }

  private async dispatchInvite(client: DatabaseClient, invite: InviteRow): Promise<StaffInvite> {
    await this.inviteMailer.enqueueEmail(client, invite.codeId);
    await publishChange(client, 'staff', invite.id, [invite.garageId]);
    return invite;
  }

  private async enforceSendLimits(garageId: string, email: string): Promise<void> {
    await this.rateLimitsService.enforceLimit(GARAGE_LIMIT, garageId, 'INVITE_LIMIT');
    await this.rateLimitsService.enforceLimit(RECIPIENT_LIMIT, email, 'INVITE_LIMIT');
  }

  private calculateExpiry(): Date {
    return addHours(this.clock.getCurrentTime(), INVITE_LIFETIME_DAYS * 24);
  }
}

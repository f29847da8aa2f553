import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { ApiError, requireFound } from '../../common/errors/api-error.js';
import { eraseStoredResponses } from '../../common/idempotency/idempotency.repository.js';
import {
  disconnectSubscribers,
  publishChange,
} from '../../common/live-events/live-events.repository.js';
import { deleteGarageInvites } from '../../garages/invites/staff-invites.repository.js';
import { requireActiveLocation } from '../../garages/locations/locations.repository.js';
import { getAccessValues } from '../../garages/staff/access-values.js';
import { resolveStaffAccess } from '../../garages/staff/staff-rules.js';
import {
  deactivateStaffMember,
  listStaffMembers,
  lockMemberships,
  updateStaffAccess,
} from '../../garages/staff/staff.repository.js';
import type { StaffUpdate } from '../../garages/staff/staff.schemas.js';
import { unassignOpenJobs } from '../../jobs/job-assignments.repository.js';
import { stopMemberTimer } from '../../jobs/time/time-entries.repository.js';
import { unassignOpenGroups } from '../../jobs/work/group-assignments.repository.js';

function requireOtherAdmin(members: Staff[], staffId: string): void {
  if (!members.some(({ id, role }) => role === 'admin' && id !== staffId)) {
    throw new ApiError('LAST_ADMIN', `staffId ${staffId} is the garage's only admin`);
  }
}

/** Changes memberships inside the caller's transaction. Each change takes effect at commit. */
@Injectable()
export class MembershipService {
  async updateMember(
    client: DatabaseClient,
    admin: Staff,
    staffId: string,
    update: StaffUpdate,
  ): Promise<Staff> {
    const members = await this.lockMembers(client, admin.garageId);
    const previousMember = requireFound(
      members.find(({ id }) => id === staffId),
      'staff member',
      { staffId },
    );
    const access = resolveStaffAccess({ ...previousMember, ...update }, admin.locationIds);
    if (access.role !== 'admin') {
      requireOtherAdmin(members, staffId);
      await requireActiveLocation(client, access.locationIds);
    }
    const member = await updateStaffAccess(client, { ...previousMember, ...access });
    await recordChange(client, {
      entity: 'staff',
      subject: member.name,
      before: await getAccessValues(client, previousMember),
      after: await getAccessValues(client, member),
    });
    const revokedLocationIds = previousMember.locationIds.filter(
      (id) => !member.locationIds.includes(id),
    );
    await this.applyAccessChange(client, member, revokedLocationIds);
    return member;
  }

  async removeMember(client: DatabaseClient, garageId: string, staffId: string): Promise<void> {
    const members = await this.lockMembers(client, garageId);
    const member = requireFound(
      members.find(({ id }) => id === staffId),
      'staff member',
      { staffId },
    );
    requireOtherAdmin(members, staffId);
    await this.deactivateMember(client, member);
  }

  /** Skips the `LAST_ADMIN` check, and also deletes the invites of `garageId`. */
  async removeAllMembers(client: DatabaseClient, garageId: string): Promise<void> {
    for (const member of await this.lockMembers(client, garageId)) {
      await this.deactivateMember(client, member);
    }
    await deleteGarageInvites(client, garageId);
  }

  private async lockMembers(client: DatabaseClient, garageId: string): Promise<Staff[]> {
    await lockMemberships(client, garageId);
    return listStaffMembers(client, garageId);
  }

  private async deactivateMember(client: DatabaseClient, member: Staff): Promise<void> {
    await deactivateStaffMember(client, member);
    const before = await getAccessValues(client, member);
    await recordChange(client, {
      entity: 'staff',
      garageId: member.garageId,
      subject: member.name,
      before,
    });
    await this.applyAccessChange(client, member, member.locationIds);
  }

  private async applyAccessChange(
    client: DatabaseClient,
    member: Staff,
    revokedLocationIds: string[],
  ): Promise<void> {
    // Precedes the other events, so that the member's sockets do not receive them.
    await disconnectSubscribers(client, [member.userId]);
    if (revokedLocationIds.length > 0) {
      await unassignOpenGroups(client, member, revokedLocationIds);
      await unassignOpenJobs(client, member.id, revokedLocationIds);
      await stopMemberTimer(client, member.id, revokedLocationIds, client.clock.getCurrentTime());
      await eraseStoredResponses(client, member.userId);
    }
    await publishChange(client, 'staff', member.id, [member.garageId]);
  }
}

import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { Database } from '../../common/database/database.js';
import { createSinglePage, type Page } from '../../common/pagination.js';
import { listStaffAtLocations, listStaffMembers } from '../../garages/staff/staff.repository.js';
import type { StaffListItem, StaffUpdate } from '../../garages/staff/staff.schemas.js';
import { MembershipService } from './membership.service.js';

@Injectable()
export class StaffService {
  constructor(
    private readonly database: Database,
    private readonly membershipService: MembershipService,
  ) {}

  async listStaff({ garageId, role, locationIds }: Staff): Promise<Page<StaffListItem>> {
    return createSinglePage(
      role === 'admin'
        ? await listStaffMembers(this.database, garageId)
        : await listStaffAtLocations(this.database, garageId, locationIds),
    );
  }

  updateStaffMember(admin: Staff, staffId: string, update: StaffUpdate): Promise<Staff> {
    return this.database.runTransaction(admin, (client) =>
      this.membershipService.updateMember(client, admin, staffId, update),
    );
  }

  removeStaffMember(actor: Staff, staffId: string): Promise<void> {
    return this.database.runTransaction(actor, (client) =>
      this.membershipService.removeMember(client, actor.garageId, staffId),
    );
  }
}

import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import { Database } from '../common/database/database.js';
import { createSinglePage, type Page } from '../common/pagination.js';
import { listStaffAtLocations } from './staff.repository.js';

@Injectable()
export class StaffService {
  constructor(private readonly database: Database) {}

  async listStaff({ garageId, locationIds }: Staff): Promise<Page<Staff>> {
    return createSinglePage(await listStaffAtLocations(this.database, garageId, locationIds));
  }
}

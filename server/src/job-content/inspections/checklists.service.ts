import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import { Database } from '../../common/database/database.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { getChecklist, upsertChecklist } from './checklists.repository.js';
import type { Checklist } from './inspections.schemas.js';

@Injectable()
export class ChecklistsService {
  constructor(private readonly database: Database) {}

  getChecklist({ garageId }: Staff): Promise<Checklist> {
    return getChecklist(this.database, garageId);
  }

  replaceChecklist(staff: Staff, checklist: Checklist): Promise<Checklist> {
    const { garageId } = staff;
    return this.database.runTransaction(staff, async (client) => {
      const before = await getChecklist(client, garageId);
      await recordChange(client, { entity: 'checklist', before, after: checklist });
      await publishChange(client, 'garage', garageId, [garageId]);
      return upsertChecklist(client, garageId, checklist);
    });
  }
}

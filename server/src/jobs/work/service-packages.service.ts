import { Injectable } from '@nestjs/common';
import {
  findService,
  listStockedServiceParts,
} from '../../catalog/services/services.repository.js';
import type { ServiceRow } from '../../catalog/services/services.schemas.js';
import type { Staff } from '../../common/access/session.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { requireFound } from '../../common/errors/api-error.js';
import { createSinglePage, type Page } from '../../common/pagination.js';
import { lockJob } from '../job-access.js';
import type { JobRow } from '../jobs.repository.js';
import { insertLineGroup } from './line-groups.repository.js';
import type { JobServiceInput, LineItem, LineItemInput } from './line-items.schemas.js';
import { LineItemsService } from './line-items.service.js';

@Injectable()
export class ServicePackagesService {
  constructor(
    private readonly database: Database,
    private readonly lineItemsService: LineItemsService,
  ) {}

  addJobService(
    staff: Staff,
    jobId: string,
    { serviceId, groupId }: JobServiceInput,
  ): Promise<Page<LineItem>> {
    return this.database.runTransaction(staff, async (client) => {
      const job = await lockJob(client, staff, jobId);
      const service = requireFound(
        await findService(client, staff.garageId, serviceId),
        'service',
        { serviceId },
      );
      return createSinglePage(await this.addServiceLines(client, staff, job, service, groupId));
    });
  }

  /** Adds the labour, and the parts that the job's location has. The caller holds the lock of `job`. */
  async addServiceLines(
    client: DatabaseClient,
    staff: Staff,
    job: JobRow,
    service: ServiceRow,
    existingGroupId?: string,
  ): Promise<LineItem[]> {
    const groupId =
      existingGroupId ?? (await insertLineGroup(client, job.id, { title: service.name })).id;
    const parts = await listStockedServiceParts(client, service.parts, job.locationId);
    return this.lineItemsService.addLineItems(client, staff, job, [
      {
        kind: 'labour',
        groupId,
        serviceId: service.id,
        description: service.name,
        qty: service.defaultLabourHours,
        unitPrice: service.labourRate,
        taxable: service.taxable,
      },
      ...parts.map((part): LineItemInput => ({ ...part, kind: 'part', groupId })),
    ]);
  }
}

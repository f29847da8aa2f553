import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { requireFound } from '../common/errors/api-error.js';
import type { IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import { IdempotencyService } from '../common/idempotency/idempotency.service.js';
import { createSinglePage, type Page } from '../common/pagination.js';
import { type JobRow, lockJob } from '../jobs/jobs.repository.js';
import { findService, listStockedServiceParts } from '../services/services.repository.js';
import type { Service } from '../services/services.schemas.js';
import type { LineItem } from './line-items.schemas.js';
import { LineItemsService } from './line-items.service.js';

@Injectable()
export class ServicePackagesService {
  constructor(
    private readonly idempotencyService: IdempotencyService,
    private readonly lineItemsService: LineItemsService,
  ) {}

  addJobService(
    staff: Staff,
    jobId: string,
    serviceId: string,
    idempotencyKey: IdempotencyKey,
  ): Promise<Page<LineItem>> {
    return this.idempotencyService.runTransaction(idempotencyKey, async (client) => {
      const job = requireFound(await lockJob(client, staff.locationIds, jobId), 'Job');
      const service = requireFound(await findService(client, staff.garageId, serviceId), 'Service');
      return createSinglePage(await this.addServiceLines(client, staff, job, service));
    });
  }

  /** Adds the labour, and the parts that the job's location has. The caller holds the lock of `job`. */
  async addServiceLines(
    client: DatabaseClient,
    staff: Staff,
    job: JobRow,
    service: Service,
  ): Promise<LineItem[]> {
    const lines = [
      await this.lineItemsService.addLineItem(client, staff, job, {
        kind: 'labour',
        serviceId: service.id,
        description: service.name,
        qty: service.defaultLabourHours,
        unitPrice: service.labourRate,
      }),
    ];
    for (const part of await listStockedServiceParts(client, service.parts, job.locationId)) {
      lines.push(
        await this.lineItemsService.addLineItem(client, staff, job, { ...part, kind: 'part' }),
      );
    }
    return lines;
  }
}

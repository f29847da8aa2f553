import { Injectable } from '@nestjs/common';
import { getUser } from '../../accounts/users/users.repository.js';
import { lockGarageSchedules } from '../../bookings/schedule.repository.js';
import type { Staff } from '../../common/access/session.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError } from '../../common/errors/api-error.js';
import { requireCustomer, updateCustomer } from '../../customers/customers.repository.js';
import type { Customer, CustomerFields } from '../../customers/customers.schemas.js';
import { CustomersService } from '../../customers/customers.service.js';
import { LinkingService } from '../../customers/linking/linking.service.js';
import { listCustomerVehicles } from '../../customers/vehicles/vehicles.repository.js';
import { JobNotifier } from '../../jobs/job-notifier.service.js';
import {
  listCustomerJobIds,
  listRecentCustomerJobs,
} from '../../jobs/tracking-tokens.repository.js';
import { TrackingService } from '../../jobs/tracking/tracking.service.js';
import {
  findRevokedSource,
  hasDifferentAccounts,
  mergeCustomerFields,
} from './customer-merge-rules.js';
import { lockCustomersAndJobs, rejectEqualIds } from './merge-guards.js';
import { countCustomerRecords, mergeRows, setCustomerLink } from './merges.repository.js';
import type { MergePreview, MergeSource } from './merges.schemas.js';
import { pairVehicles, type VehiclePair } from './vehicle-merge-rules.js';
import { publishMerge, VehicleMergesService } from './vehicle-merges.service.js';

interface MergePlan {
  customer: CustomerFields;
  duplicate: CustomerFields;
  result: CustomerFields;
  revokedSource: CustomerFields | undefined;
  hasDifferentAccounts: boolean;
  vehiclePairs: VehiclePair[];
}

export async function planCustomerMerge(
  client: DatabaseClient,
  garageId: string,
  customerId: string,
  duplicateCustomerId: string,
): Promise<MergePlan> {
  rejectEqualIds('duplicateCustomerId', duplicateCustomerId, customerId);
  const customer = await requireCustomer(client, garageId, customerId);
  const duplicate = await requireCustomer(client, garageId, duplicateCustomerId);
  const result = mergeCustomerFields(customer, duplicate);
  return {
    customer,
    duplicate,
    result,
    revokedSource: findRevokedSource([customer, duplicate], result),
    hasDifferentAccounts: hasDifferentAccounts(customer, duplicate),
    vehiclePairs: pairVehicles(
      await listCustomerVehicles(client, customerId),
      await listCustomerVehicles(client, duplicateCustomerId),
    ),
  };
}

@Injectable()
export class CustomerMergesService {
  constructor(
    private readonly database: Database,
    private readonly customersService: CustomersService,
    private readonly jobNotifier: JobNotifier,
    private readonly linkingService: LinkingService,
    private readonly trackingService: TrackingService,
    private readonly vehicleMergesService: VehicleMergesService,
  ) {}

  async previewMerge(staff: Staff, customerId: string, duplicateId: string): Promise<MergePreview> {
    const plan = await planCustomerMerge(this.database, staff.garageId, customerId, duplicateId);
    return {
      ...plan,
      customer: await this.loadSource(plan.customer),
      duplicate: await this.loadSource(plan.duplicate),
      mergedPlates: [...new Set(plan.vehiclePairs.map(({ vehicle }) => vehicle.plate))],
      accessGrant: await this.loadAccessGrant(plan),
      revokedPhone: plan.revokedSource?.phone ?? null,
    };
  }

  mergeCustomers(staff: Staff, customerId: string, duplicateId: string): Promise<Customer> {
    const { garageId } = staff;
    return this.database.runTransaction(staff, async (client) => {
      await lockGarageSchedules(client, garageId);
      await lockCustomersAndJobs(client, garageId, [customerId, duplicateId]);
      const plan = await planCustomerMerge(client, garageId, customerId, duplicateId);
      if (plan.hasDifferentAccounts) {
        throw new ApiError(
          'DIFFERENT_ACCOUNTS',
          `customerId ${customerId} and duplicateCustomerId ${duplicateId} differ in linkedUserId`,
        );
      }
      await this.applyMerge(client, plan);
      return this.customersService.loadCustomer(client, staff, customerId);
    });
  }

  /** The caller has locked the garage's schedules, both customers and their jobs. */
  async applyMerge(client: DatabaseClient, plan: MergePlan): Promise<void> {
    const { result, revokedSource } = plan;
    const revokedJobIds = revokedSource ? await listCustomerJobIds(client, revokedSource.id) : [];
    await this.trackingService.replaceTrackingTokens(client, revokedJobIds);
    for (const { vehicle, duplicate } of plan.vehiclePairs) {
      await this.vehicleMergesService.applyMerge(
        client,
        { customerId: result.id, vehicleId: vehicle.id },
        { customerId: plan.duplicate.id, vehicleId: duplicate.id },
      );
    }
    await mergeRows(client, 'customers', result.id, plan.duplicate.id);
    await updateCustomer(client, result);
    await recordChange(client, {
      entity: 'customer',
      customerId: result.id,
      before: plan.customer,
      after: { ...result, duplicateName: plan.duplicate.name },
    });
    await setCustomerLink(client, result.id, result.linkedUserId);
    await this.linkingService.linkVehicles(client, [result.id]);
    for (const job of await listRecentCustomerJobs(
      client,
      result.id,
      client.clock.getCurrentTime(),
    )) {
      if (revokedJobIds.includes(job.id)) {
        await this.jobNotifier.sendTrackingLink(client, job);
      }
    }
    await publishMerge(client, result);
  }

  private async loadSource(customer: CustomerFields): Promise<MergeSource> {
    return { ...customer, ...(await countCustomerRecords(this.database, customer.id)) };
  }

  private async loadAccessGrant(plan: MergePlan): Promise<MergePreview['accessGrant']> {
    const source = [plan.customer, plan.duplicate].find(({ linkedUserId }) => !linkedUserId);
    if (!source || !plan.result.linkedUserId) {
      return null;
    }
    const { name, isPhoneConfirmed } = await getUser(this.database, plan.result.linkedUserId);
    return { accountName: name, isPhoneConfirmed, source: await this.loadSource(source) };
  }
}

import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { requireFound } from '../../common/errors/api-error.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { createPage, createSinglePage, type Page } from '../../common/pagination.js';
import { lockCustomer, requireCustomer } from '../customers.repository.js';
import { LinkingService } from '../linking/linking.service.js';
import { getCustomerVehiclePage } from './customer-vehicles.repository.js';
import type { CustomerVehicleQuery } from './customer-vehicles.schemas.js';
import { getLocationOdometerUnit } from './odometer-units.repository.js';
import { VehicleCorrectionsService } from '../linking/vehicle-corrections.service.js';
import { lockVehicleLists } from './plate-uniqueness.repository.js';
import { recordVehicleChange } from './vehicle-changes.js';
import { listVehicleModels, searchVehicles } from './vehicle-search.repository.js';
import type { VehicleMatch, VehicleModel, VehicleSearch } from './vehicle-search.schemas.js';
import { findCustomerVehicle } from './vehicles.repository.js';
import type { NewVehicle, Vehicle, VehicleInput, VehicleUpdate } from './vehicles.schemas.js';
import { VehiclesService } from './vehicles.service.js';

@Injectable()
export class CustomerVehiclesService {
  constructor(
    private readonly database: Database,
    private readonly linkingService: LinkingService,
    private readonly correctionsService: VehicleCorrectionsService,
    private readonly vehiclesService: VehiclesService,
  ) {}

  async listVehicles(
    { garageId }: Staff,
    customerId: string,
    query: CustomerVehicleQuery,
  ): Promise<Page<Vehicle>> {
    await requireCustomer(this.database, garageId, customerId);
    return getCustomerVehiclePage(this.database, customerId, query);
  }

  async listModels({ garageId }: Staff): Promise<Page<VehicleModel>> {
    return createSinglePage(await listVehicleModels(this.database, garageId));
  }

  async searchVehicles({ garageId }: Staff, query: VehicleSearch): Promise<Page<VehicleMatch>> {
    const matches = await searchVehicles(this.database, garageId, query);
    return createPage(matches, query.limit, ({ searchText, id }) => ({ searchText, id }));
  }

  createVehicle(staff: Staff, customerId: string, input: VehicleInput): Promise<Vehicle> {
    const { garageId } = staff;
    return this.database.runTransaction(staff, async (client) => {
      requireFound(await lockCustomer(client, garageId, customerId), 'customer', { customerId });
      const odometerUnit =
        input.odometerUnit ?? (await getLocationOdometerUnit(client, staff.locationIds));
      return this.addVehicle(client, garageId, customerId, { ...input, odometerUnit });
    });
  }

  /** The caller holds the customer's row lock, so the link cannot change concurrently. */
  async addVehicle(
    client: DatabaseClient,
    garageId: string,
    customerId: string,
    input: NewVehicle,
  ): Promise<Vehicle> {
    const parent = { garageId, garageCustomerId: customerId };
    const vehicle = await this.vehiclesService.addVehicle(client, parent, input);
    await this.linkingService.linkVehicles(client, [customerId]);
    await publishChange(client, 'customer', customerId, [garageId]);
    return vehicle;
  }

  updateVehicle(
    staff: Staff,
    customerId: string,
    vehicleId: string,
    update: VehicleUpdate,
  ): Promise<Vehicle> {
    const { garageId } = staff;
    return this.database.runTransaction(staff, async (client) => {
      const { linkedUserId } = requireFound(
        await lockCustomer(client, garageId, customerId),
        'customer',
        { customerId },
      );
      if (linkedUserId) {
        await lockVehicleLists(client, [linkedUserId]);
      }
      const previous = requireFound(
        await findCustomerVehicle(client, customerId, vehicleId),
        'vehicle',
        { vehicleId, customerId },
      );
      const vehicle = await this.vehiclesService.applyUpdate(client, vehicleId, update);
      await recordVehicleChange(client, { before: previous, after: vehicle });
      const change = { previous, current: vehicle };
      await this.correctionsService.propagateGarageChange(client, change, linkedUserId);
      await this.linkingService.linkVehicles(client, [customerId]);
      await publishChange(client, 'customer', customerId, [garageId]);
      return vehicle;
    });
  }
}

import { Controller, Get, Patch, Post, Query } from '@nestjs/common';
import type { UserActor } from '../../common/access/actor.js';
import { Audience, CurrentActor, CurrentUserId } from '../../common/access/decorators.js';
import { IdParam, Returns, ReturnsCreated } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import { ECHOED_VEHICLE_FIELDS } from './echoed-fields.js';
import { OwnVehicleMergesService } from './own-vehicle-merges.service.js';
import { OwnVehiclesService } from './own-vehicles.service.js';
import {
  type OwnVehicleMerge,
  ownVehicleMergeSchema,
  type Vehicle,
  type VehicleInput,
  vehicleInputSchema,
  type VehicleQuery,
  vehicleQuerySchema,
  vehicleSchema,
  type VehicleUpdate,
  vehicleUpdateSchema,
} from './vehicles.schemas.js';

@Controller('me/vehicles')
export class OwnVehiclesController {
  constructor(
    private readonly ownVehiclesService: OwnVehiclesService,
    private readonly mergesService: OwnVehicleMergesService,
  ) {}

  @Get()
  @Audience('user')
  @Returns(createPageSchema(vehicleSchema))
  listOwnVehicles(
    @CurrentUserId() userId: string,
    @Query({ schema: vehicleQuerySchema }) query: VehicleQuery,
  ): Promise<Page<Vehicle>> {
    return this.ownVehiclesService.listVehicles(userId, query);
  }

  @Post()
  @Audience('user')
  @Idempotent()
  @ReturnsCreated(vehicleSchema)
  createOwnVehicle(
    @CurrentActor() actor: UserActor,
    @JsonBody(vehicleInputSchema) input: VehicleInput,
  ): Promise<Vehicle> {
    return this.ownVehiclesService.createVehicle(actor, input);
  }

  @Get(':id')
  @Audience('user')
  @Returns(vehicleSchema)
  getOwnVehicle(@CurrentUserId() userId: string, @IdParam() vehicleId: string): Promise<Vehicle> {
    return this.ownVehiclesService.getVehicle(userId, vehicleId);
  }

  @Patch(':id')
  @Audience('user')
  @Returns(vehicleSchema)
  updateOwnVehicle(
    @CurrentUserId() userId: string,
    @IdParam() vehicleId: string,
    @JsonBody(vehicleUpdateSchema, ECHOED_VEHICLE_FIELDS) update: VehicleUpdate,
  ): Promise<Vehicle> {
    return this.ownVehiclesService.updateVehicle(userId, vehicleId, update);
  }

  @Post(':id/merge')
  @Audience('user')
  @Idempotent()
  @Returns(vehicleSchema)
  mergeOwnVehicles(
    @CurrentActor() actor: UserActor,
    @IdParam() vehicleId: string,
    @JsonBody(ownVehicleMergeSchema) { duplicateVehicleId }: OwnVehicleMerge,
  ): Promise<Vehicle> {
    return this.mergesService.mergeVehicles(actor, vehicleId, duplicateVehicleId);
  }
}

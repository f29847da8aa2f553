import { Body, Controller, Get, Patch, Post } from '@nestjs/common';
import { Audience, CurrentStaff, CurrentUserId } from '../common/access/decorators.js';
import type { Staff } from '../common/access/session.js';
import { IdParam, Returns, ReturnsCreated } from '../common/decorators.js';
import { IdempotencyHeader, type IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import {
  type Garage,
  type GarageInput,
  garageInputSchema,
  garageSchema,
  type GarageUpdate,
  garageUpdateSchema,
} from './garages.schemas.js';
import { GaragesService } from './garages.service.js';

@Controller('garages')
export class GaragesController {
  constructor(private readonly garagesService: GaragesService) {}

  @Post()
  @Audience('user')
  @ReturnsCreated(garageSchema)
  createGarage(
    @CurrentUserId() userId: string,
    @Body({ schema: garageInputSchema }) input: GarageInput,
    @IdempotencyHeader() idempotencyKey: IdempotencyKey,
  ): Promise<Garage> {
    return this.garagesService.createGarage(userId, input, idempotencyKey);
  }

  @Get(':id')
  @Audience('staff')
  @Returns(garageSchema)
  getGarage(@CurrentStaff() staff: Staff, @IdParam() garageId: string): Promise<Garage> {
    return this.garagesService.getGarage(staff, garageId);
  }

  @Patch(':id')
  @Audience('admin')
  @Returns(garageSchema)
  updateGarage(
    @CurrentStaff() staff: Staff,
    @IdParam() garageId: string,
    @Body({ schema: garageUpdateSchema }) update: GarageUpdate,
  ): Promise<Garage> {
    return this.garagesService.updateGarage(staff, garageId, update);
  }
}

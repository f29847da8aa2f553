import { Controller, Get, Patch } from '@nestjs/common';
import { Audience, CurrentStaff } from '../common/access/decorators.js';
import type { Staff } from '../common/access/session.js';
import { IdParam, Returns } from '../common/decorators.js';
import { JsonBody } from '../common/request-body/json-body.decorator.js';
import {
  type Garage,
  garageSchema,
  type GarageUpdate,
  garageUpdateSchema,
} from './garages.schemas.js';
import { GaragesService } from './garages.service.js';

@Controller('garages')
export class GaragesController {
  constructor(private readonly garagesService: GaragesService) {}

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
    @JsonBody(garageUpdateSchema) update: GarageUpdate,
  ): Promise<Garage> {
    return this.garagesService.updateGarage(staff, garageId, update);
  }
}

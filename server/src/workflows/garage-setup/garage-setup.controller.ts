import { Controller, Post } from '@nestjs/common';
import type { UserActor } from '../../common/access/actor.js';
import { Audience, CurrentActor } from '../../common/access/decorators.js';
import { ReturnsCreated } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import { type Garage, garageSchema } from '../../garages/garages.schemas.js';
import { type GarageInput, garageInputSchema } from './garage-setup.schemas.js';
import { GarageSetupService } from './garage-setup.service.js';

@Controller('garages')
export class GarageSetupController {
  constructor(private readonly setupService: GarageSetupService) {}

  @Post()
  @Audience('user')
  @Idempotent()
  @ReturnsCreated(garageSchema)
  createGarage(
    @CurrentActor() actor: UserActor,
    @JsonBody(garageInputSchema) input: GarageInput,
  ): Promise<Garage> {
    return this.setupService.createGarage(actor, input);
  }
}

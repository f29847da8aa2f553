import { Controller, Delete } from '@nestjs/common';
import { Audience, CurrentUserId } from '../../common/access/decorators.js';
import { IdParam, ReturnsNoContent } from '../../common/decorators.js';
import { VehicleRemovalService } from './vehicle-removal.service.js';

@Controller('me/vehicles')
export class VehicleRemovalController {
  constructor(private readonly vehicleRemovalService: VehicleRemovalService) {}

  @Delete(':id')
  @Audience('user')
  @ReturnsNoContent()
  deleteOwnVehicle(@CurrentUserId() userId: string, @IdParam() vehicleId: string): Promise<void> {
    return this.vehicleRemovalService.deleteVehicle(userId, vehicleId);
  }
}

import { Body, Controller, Post } from '@nestjs/common';
import { Audience, CurrentStaff, CurrentUserId } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, ReturnsNoContent } from '../../common/decorators.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { type PasswordConfirmation, passwordConfirmationSchema } from './closures.schemas.js';
import { GarageClosureService } from './garage-closure.service.js';

@Controller()
export class ClosuresController {
  constructor(
    private readonly accountDeletionService: AccountDeletionService,
    private readonly garageClosureService: GarageClosureService,
  ) {}

  @Post('garages/:id/closure')
  @Audience('admin')
  @ReturnsNoContent()
  closeGarage(
    @CurrentStaff() staff: Staff,
    @IdParam() garageId: string,
    @Body({ schema: passwordConfirmationSchema }) input: PasswordConfirmation,
  ): Promise<void> {
    return this.garageClosureService.closeGarage(staff, garageId, input.password);
  }

  @Post('me/deletion')
  @Audience('user')
  @ReturnsNoContent()
  deleteAccount(
    @CurrentUserId() userId: string,
    @Body({ schema: passwordConfirmationSchema }) input: PasswordConfirmation,
  ): Promise<void> {
    return this.accountDeletionService.deleteAccount(userId, input.password);
  }
}

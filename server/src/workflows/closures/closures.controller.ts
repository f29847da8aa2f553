import { Controller, Post } from '@nestjs/common';
import { Audience, CurrentStaff, CurrentUserId } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsNoContent } from '../../common/decorators.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import { type Location, locationSchema } from '../../garages/locations/locations.schemas.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { type PasswordConfirmation, passwordConfirmationSchema } from './closures.schemas.js';
import { GarageClosureService } from './garage-closure.service.js';
import { LocationArchiveService } from './location-archive.service.js';

@Controller()
export class ClosuresController {
  constructor(
    private readonly accountDeletionService: AccountDeletionService,
    private readonly garageClosureService: GarageClosureService,
    private readonly locationArchiveService: LocationArchiveService,
  ) {}

  @Post('locations/:id/archive')
  @Audience('admin')
  @Returns(locationSchema)
  archiveLocation(@CurrentStaff() staff: Staff, @IdParam() locationId: string): Promise<Location> {
    return this.locationArchiveService.archiveLocation(staff, locationId);
  }

  @Post('locations/:id/restore')
  @Audience('admin')
  @Returns(locationSchema)
  restoreLocation(@CurrentStaff() staff: Staff, @IdParam() locationId: string): Promise<Location> {
    return this.locationArchiveService.restoreLocation(staff, locationId);
  }

  @Post('garages/:id/closure')
  @Audience('admin')
  @ReturnsNoContent()
  closeGarage(
    @CurrentStaff() staff: Staff,
    @IdParam() garageId: string,
    @JsonBody(passwordConfirmationSchema) input: PasswordConfirmation,
  ): Promise<void> {
    return this.garageClosureService.closeGarage(staff, garageId, input.password);
  }

  @Post('me/deletion')
  @Audience('user')
  @ReturnsNoContent()
  deleteAccount(
    @CurrentUserId() userId: string,
    @JsonBody(passwordConfirmationSchema) input: PasswordConfirmation,
  ): Promise<void> {
    return this.accountDeletionService.deleteAccount(userId, input.password);
  }
}

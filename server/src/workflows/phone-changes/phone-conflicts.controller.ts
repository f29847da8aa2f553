import { Controller, Get, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { Returns } from '../../common/decorators.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import {
  type PhoneConflict,
  type PhoneConflictQuery,
  phoneConflictQuerySchema,
  phoneConflictSchema,
} from './phone-conflicts.schemas.js';
import { PhonePropagationService } from './phone-propagation.service.js';

@Controller('phone-conflicts')
export class PhoneConflictsController {
  constructor(private readonly propagationService: PhonePropagationService) {}

  @Get()
  @Audience('staff')
  @Returns(createPageSchema(phoneConflictSchema))
  listPhoneConflicts(
    @CurrentStaff() staff: Staff,
    @Query({ schema: phoneConflictQuerySchema }) query: PhoneConflictQuery,
  ): Promise<Page<PhoneConflict>> {
    return this.propagationService.listConflicts(staff, query);
  }
}

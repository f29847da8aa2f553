import { Controller, Get } from '@nestjs/common';
import { Audience, CurrentStaff } from '../common/access/decorators.js';
import type { Staff } from '../common/access/session.js';
import { Returns } from '../common/decorators.js';
import { createPageSchema, type Page } from '../common/pagination.js';
import { staffMemberSchema } from './staff.schemas.js';
import { StaffService } from './staff.service.js';

@Controller('staff')
export class StaffController {
  constructor(private readonly staffService: StaffService) {}

  @Get()
  @Audience('staff')
  @Returns(createPageSchema(staffMemberSchema))
  listStaff(@CurrentStaff() staff: Staff): Promise<Page<Staff>> {
    return this.staffService.listStaff(staff);
  }
}

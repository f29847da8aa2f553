import { Controller, Delete, Get, Patch } from '@nestjs/common';
import { staffMemberSchema } from '../../common/access/access.schemas.js';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsNoContent } from '../../common/decorators.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import {
  type StaffListItem,
  staffListItemSchema,
  type StaffUpdate,
  staffUpdateSchema,
} from '../../garages/staff/staff.schemas.js';
import { StaffService } from './staff.service.js';

@Controller()
export class StaffController {
  constructor(private readonly staffService: StaffService) {}

  @Get('staff')
  @Audience('staff')
  @Returns(createPageSchema(staffListItemSchema))
  listStaff(@CurrentStaff() staff: Staff): Promise<Page<StaffListItem>> {
    return this.staffService.listStaff(staff);
  }

  @Patch('staff/:id')
  @Audience('admin')
  @Returns(staffMemberSchema)
  updateStaffMember(
    @CurrentStaff() admin: Staff,
    @IdParam() staffId: string,
    @JsonBody(staffUpdateSchema) update: StaffUpdate,
  ): Promise<Staff> {
    return this.staffService.updateStaffMember(admin, staffId, update);
  }

  @Delete('staff/:id')
  @Audience('admin')
  @ReturnsNoContent()
  removeStaffMember(@CurrentStaff() admin: Staff, @IdParam() staffId: string): Promise<void> {
    return this.staffService.removeStaffMember(admin, staffId);
  }

  @Delete('me/membership')
  @Audience('staff')
  @ReturnsNoContent()
  leaveGarage(@CurrentStaff() staff: Staff): Promise<void> {
    return this.staffService.removeStaffMember(staff, staff.id);
  }
}

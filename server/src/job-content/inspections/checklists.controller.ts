import { Controller, Get, Put } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { Returns } from '../../common/decorators.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import { ChecklistsService } from './checklists.service.js';
import { type Checklist, checklistSchema } from './inspections.schemas.js';

@Controller('checklist')
export class ChecklistsController {
  constructor(private readonly checklistsService: ChecklistsService) {}

  @Get()
  @Audience('staff')
  @Returns(checklistSchema)
  getChecklist(@CurrentStaff() staff: Staff): Promise<Checklist> {
    return this.checklistsService.getChecklist(staff);
  }

  @Put()
  @Audience('admin')
  @Returns(checklistSchema)
  replaceChecklist(
    @CurrentStaff() staff: Staff,
    @JsonBody(checklistSchema) checklist: Checklist,
  ): Promise<Checklist> {
    return this.checklistsService.replaceChecklist(staff, checklist);
  }
}

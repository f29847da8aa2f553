import { Controller, Delete, Patch, Post } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated, ReturnsNoContent } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import {
  type LineGroup,
  type LineGroupInput,
  lineGroupInputSchema,
  lineGroupSchema,
  type LineGroupUpdate,
  lineGroupUpdateSchema,
} from './line-groups.schemas.js';
import { LineGroupsService } from './line-groups.service.js';

@Controller()
export class LineGroupsController {
  constructor(private readonly lineGroupsService: LineGroupsService) {}

  @Post('jobs/:id/line-groups')
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(lineGroupSchema)
  createLineGroup(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(lineGroupInputSchema) input: LineGroupInput,
  ): Promise<LineGroup> {
    return this.lineGroupsService.createLineGroup(staff, jobId, input);
  }

  @Patch('line-groups/:id')
  @Audience('staff')
  @Returns(lineGroupSchema)
  updateLineGroup(
    @CurrentStaff() staff: Staff,
    @IdParam() groupId: string,
    @JsonBody(lineGroupUpdateSchema) update: LineGroupUpdate,
  ): Promise<LineGroup> {
    return this.lineGroupsService.updateLineGroup(staff, groupId, update);
  }

  @Delete('line-groups/:id')
  @Audience('staff')
  @ReturnsNoContent()
  deleteLineGroup(@CurrentStaff() staff: Staff, @IdParam() groupId: string): Promise<void> {
    return this.lineGroupsService.deleteLineGroup(staff, groupId);
  }
}

import { Module } from '@nestjs/common';
import { EstimatesModule } from '../estimates/estimates.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { ChecklistsController } from './checklists.controller.js';
import { ChecklistsService } from './checklists.service.js';
import { InspectionsController } from './inspections.controller.js';
import { InspectionsService } from './inspections.service.js';

@Module({
  imports: [EstimatesModule, JobsModule],
  controllers: [ChecklistsController, InspectionsController],
  providers: [ChecklistsService, InspectionsService],
})
export class InspectionsModule {}

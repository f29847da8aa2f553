import { Controller, Get, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns } from '../../common/decorators.js';
import type { Page } from '../../common/pagination.js';
import {
  type ChangeAuthor,
  changeAuthorPageSchema,
  type ChangeEntry,
  type ChangePageQuery,
  changePageQuerySchema,
  changePageSchema,
  type ChangeQuery,
  changeQuerySchema,
} from './changes.schemas.js';
import { ChangesService } from './changes.service.js';

@Controller()
export class ChangesController {
  constructor(private readonly changesService: ChangesService) {}

  @Get('changes')
  @Audience('admin')
  @Returns(changePageSchema)
  listChanges(
    @CurrentStaff() staff: Staff,
    @Query({ schema: changeQuerySchema }) query: ChangeQuery,
  ): Promise<Page<ChangeEntry>> {
    return this.changesService.listChanges(staff, query);
  }

  @Get('changes/authors')
  @Audience('admin')
  @Returns(changeAuthorPageSchema)
  listChangeAuthors(@CurrentStaff() staff: Staff): Promise<Page<ChangeAuthor>> {
    return this.changesService.listAuthors(staff);
  }

  @Get('jobs/:id/changes')
  @Audience('staff')
  @Returns(changePageSchema)
  listJobChanges(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @Query({ schema: changePageQuerySchema }) query: ChangePageQuery,
  ): Promise<Page<ChangeEntry>> {
    return this.changesService.listJobChanges(staff, jobId, query);
  }
}

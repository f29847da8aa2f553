import { Controller, Get, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { Returns } from '../../common/decorators.js';
import type { Page } from '../../common/pagination.js';
import {
  type MessageThread,
  threadPageSchema,
  type ThreadQuery,
  threadQuerySchema,
  type UnreadThreadCount,
  unreadThreadCountSchema,
  type UnreadThreadQuery,
  unreadThreadQuerySchema,
} from './threads.schemas.js';
import { ThreadsService } from './threads.service.js';

@Controller('message-threads')
export class ThreadsController {
  constructor(private readonly threadsService: ThreadsService) {}

  @Get()
  @Audience('staff')
  @Returns(threadPageSchema)
  listMessageThreads(
    @CurrentStaff() staff: Staff,
    @Query({ schema: threadQuerySchema }) query: ThreadQuery,
  ): Promise<Page<MessageThread>> {
    return this.threadsService.listThreads(staff, query);
  }

  @Get('unread-count')
  @Audience('staff')
  @Returns(unreadThreadCountSchema)
  countUnreadThreads(
    @CurrentStaff() staff: Staff,
    @Query({ schema: unreadThreadQuerySchema }) query: UnreadThreadQuery,
  ): Promise<UnreadThreadCount> {
    return this.threadsService.countUnreadThreads(staff, query);
  }
}

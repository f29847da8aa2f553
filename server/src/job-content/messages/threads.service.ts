import { Injectable } from '@nestjs/common';
import { selectLocationIds, type Staff } from '../../common/access/session.js';
import { Database } from '../../common/database/database.js';
import { createPage, type Page } from '../../common/pagination.js';
import { countUnreadThreads, listThreads } from './threads.repository.js';
import type {
  MessageThread,
  ThreadQuery,
  UnreadThreadCount,
  UnreadThreadQuery,
} from './threads.schemas.js';

@Injectable()
export class ThreadsService {
  constructor(private readonly database: Database) {}

  async listThreads(staff: Staff, query: ThreadQuery): Promise<Page<MessageThread>> {
    const locationIds = selectLocationIds(staff, query.locationId);
    const threads = await listThreads(this.database, locationIds, query);
    return createPage(threads, query.limit, ({ isUnread, lastSequenceNumber }) => ({
      isUnread,
      lastSequenceNumber,
    }));
  }

  countUnreadThreads(staff: Staff, query: UnreadThreadQuery): Promise<UnreadThreadCount> {
    return countUnreadThreads(this.database, selectLocationIds(staff, query.locationId));
  }
}

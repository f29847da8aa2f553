import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addHours, isAfter, subHours } from 'date-fns';
import { SYSTEM_ACTOR } from '../common/access/actor.js';
import { Clock } from '../common/clock.js';
import { Config } from '../common/config.js';
import { Database } from '../common/database/database.js';
import {
  deleteEventsCreatedBefore,
  getCheckpoint,
  listEventsAfterSnapshot,
} from '../common/live-events/live-events.repository.js';
import type { Checkpoint, StoredEvent } from '../common/live-events/live-events.schemas.js';
import { TaskRunner } from '../common/tasks/task-runner.service.js';
import { hashCode } from '../common/tokens.js';

const CURSOR_LIFETIME_HOURS = 12;
const EVENT_RETENTION_HOURS = CURSOR_LIFETIME_HOURS + 1;
const MAX_MISSED_CHANGE_COUNT = 1000;

interface Resumption {
  cursor: string;
  /** Null if the client must refetch everything. */
  missedChanges: StoredEvent[] | null;
}

/** A cursor is a signed checkpoint. Its client has been sent every event visible in the snapshot. */
@Injectable()
export class LiveCursorsService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly database: Database,
    private readonly taskRunner: TaskRunner,
  ) {}

  onModuleInit(): void {
    this.taskRunner.scheduleTask('delete_expired_live_events', '20 * * * *', () =>
      this.database.runBulkTransaction(SYSTEM_ACTOR, (client) =>
        deleteEventsCreatedBefore(
          client,
          subHours(this.clock.getCurrentTime(), EVENT_RETENTION_HOURS),
        ),
      ),
    );
  }

  createCursor(checkpoint: Checkpoint, topics: string[]): string {
    const expiresAt = addHours(this.clock.getCurrentTime(), CURSOR_LIFETIME_HOURS);
    return this.signCheckpoint(checkpoint, topics, expiresAt.getTime());
  }

  /** The socket must already receive the events of `topics`, so that none precedes both sources. */
  async resumeSubscription(previousCursor: string | null, topics: string[]): Promise<Resumption> {
    const checkpoint = await getCheckpoint(this.database);
    return {
      cursor: this.createCursor(checkpoint, topics),
      missedChanges: previousCursor
        ? await this.listMissedChanges(previousCursor, checkpoint.epoch, topics)
        : null,
    };
  }

  private async listMissedChanges(
    cursor: string,
    epoch: string,
    topics: string[],
  ): Promise<StoredEvent[] | null> {
    const [snapshot = '', expiryText] = cursor.split('.');
    const expiryTime = Number(expiryText);
    const expectedCursor = this.signCheckpoint({ epoch, snapshot }, topics, expiryTime);
    if (cursor !== expectedCursor || isAfter(this.clock.getCurrentTime(), expiryTime)) {
      return null;
    }
    const rowLimit = MAX_MISSED_CHANGE_COUNT + 1;
    const events = await listEventsAfterSnapshot(this.database, snapshot, topics, rowLimit);
    const hasAccessChanged = events.some(({ resource }) => resource === null);
    return hasAccessChanged || events.length === rowLimit ? null : events;
  }

  /** The signature covers `epoch` and `topics`, so a change of either invalidates the cursor. */
  private signCheckpoint(
    { epoch, snapshot }: Checkpoint,
    topics: string[],
    expiryTime: number,
  ): string {
    const content = `${snapshot}.${expiryTime}`;
    const signedText = JSON.stringify(['live_cursor', content, epoch, [...topics].sort()]);
    return `${content}.${hashCode(signedText, this.config.signingSecret)}`;
  }
}

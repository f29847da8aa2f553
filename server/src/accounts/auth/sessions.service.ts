import { Injectable, type OnModuleInit } from '@nestjs/common';
import { differenceInMinutes, isAfter, subHours } from 'date-fns';
import { SYSTEM_ACTOR } from '../../common/access/actor.js';
import type { Session } from '../../common/access/session.js';
import { Clock } from '../../common/clock.js';
import { Config } from '../../common/config.js';
import { Database } from '../../common/database/database.js';
import { ApiError, REDACTED, SessionExpiredError } from '../../common/errors/api-error.js';
import { disconnectSubscribers } from '../../common/live-events/live-events.repository.js';
import { TaskRunner } from '../../common/tasks/task-runner.service.js';
import { hashText } from '../../common/tokens.js';
import {
  findSessionByTokenHash,
  markSessionsExpired,
  recordSessionUse,
} from './sessions.repository.js';

/** The minimum time between two writes of a session's `last_used_at`. */
const USE_RECORDING_INTERVAL_MINUTES = 60;

/** Authenticates session tokens and enforces the idle timeout. */
@Injectable()
export class SessionsService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly database: Database,
    private readonly taskRunner: TaskRunner,
  ) {}

  onModuleInit(): void {
    this.taskRunner.scheduleTask('expire_idle_sessions', '*/5 * * * *', () =>
      this.expireIdleSessions(),
    );
  }

  async requireSession(token: string | undefined): Promise<Session> {
    const row = token && (await findSessionByTokenHash(this.database, hashText(token)));
    if (!row) {
      throw new ApiError(
        'UNAUTHENTICATED',
        `Authorization ${REDACTED} is absent or has no valid bearer token`,
      );
    }
    const { lastUsedAt, isExpired, ...session } = row;
    if (isExpired || !isAfter(lastUsedAt, this.calculateIdleCutoff())) {
      throw new SessionExpiredError(session.id);
    }
    const now = this.clock.getCurrentTime();
    if (differenceInMinutes(now, lastUsedAt) >= USE_RECORDING_INTERVAL_MINUTES) {
      await recordSessionUse(this.database, session.id, now);
    }
    return session;
  }

  /** Stops the pushes and closes the sockets of the sessions that `requireSession` refuses. */
  private expireIdleSessions(): Promise<void> {
    return this.database.runTransaction(SYSTEM_ACTOR, async (client) => {
      const sessionIds = await markSessionsExpired(client, this.calculateIdleCutoff());
      await disconnectSubscribers(client, sessionIds);
    });
  }

  private calculateIdleCutoff(): Date {
    return subHours(this.clock.getCurrentTime(), this.config.sessionIdleTimeoutDays * 24);
  }
}

import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subDays } from 'date-fns';
import { SYSTEM_ACTOR } from '../access/actor.js';
import { Clock } from '../clock.js';
import { Database } from '../database/database.js';
import { TaskRunner } from '../tasks/task-runner.service.js';
import { deleteKeysCreatedBefore } from './idempotency.repository.js';

const RETENTION_DAYS = 30;

@Injectable()
export class KeyExpiryService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly taskRunner: TaskRunner,
  ) {}

  onModuleInit(): void {
    this.taskRunner.scheduleTask('delete_expired_idempotency_keys', '10 * * * *', () =>
      this.database.runBulkTransaction(SYSTEM_ACTOR, (client) =>
        deleteKeysCreatedBefore(client, subDays(this.clock.getCurrentTime(), RETENTION_DAYS)),
      ),
    );
  }
}

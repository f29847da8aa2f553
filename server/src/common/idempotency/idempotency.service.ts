import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subDays } from 'date-fns';
import { Clock } from '../clock.js';
import type { DatabaseClient } from '../database/database-client.js';
import { Database } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import { TaskRunner } from '../tasks/task-runner.service.js';
import type { IdempotencyKey } from './idempotency-key.js';
import {
  deleteKeysCreatedBefore,
  getStoredResponse,
  insertIdempotencyKey,
  storeResponse,
} from './idempotency.repository.js';

const RETENTION_DAYS = 30;

@Injectable()
export class IdempotencyService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly taskRunner: TaskRunner,
  ) {}

  onModuleInit(): void {
    this.taskRunner.scheduleTask('delete_expired_idempotency_keys', '10 * * * *', () =>
      deleteKeysCreatedBefore(this.database, subDays(this.clock.getCurrentTime(), RETENTION_DAYS)),
    );
  }

  /** Runs `operation` once per key. A repeated request receives the stored response. */
  runTransaction<Response>(
    idempotencyKey: IdempotencyKey,
    operation: (client: DatabaseClient) => Promise<Response>,
  ): Promise<Response> {
    if (!idempotencyKey) {
      return this.database.runTransaction(operation);
    }
    return this.database.runTransaction(async (client) => {
      if (await insertIdempotencyKey(client, idempotencyKey, this.clock.getCurrentTime())) {
        const response = await operation(client);
        await storeResponse(client, idempotencyKey, response);
        return response;
      }
      const { requestHash, response } = await getStoredResponse<Response>(client, idempotencyKey);
      if (requestHash !== idempotencyKey.requestHash) {
        throw new ApiError(
          'IDEMPOTENCY_KEY_REUSED',
          `Idempotency-Key ${idempotencyKey.key} was used for a different request`,
        );
      }
      return response;
    });
  }
}

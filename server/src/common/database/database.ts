import { Logger, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';
import { type Actor, SYSTEM_ACTOR } from '../access/actor.js';
import { type Clock, systemClock } from '../clock.js';
import { isConnectionError } from '../errors/database-errors.js';
import { runOnce } from '../idempotency/run-once.js';
import { DatabaseClient } from './database-client.js';
import {
  BULK_TIMEOUTS,
  createTimeoutSql,
  type DatabaseTimeouts,
  NO_TIMEOUTS,
} from './database-timeouts.js';
import { convertToIsoInstant } from './timestamps.js';
import { TransactionLimiter } from './transaction-limiter.js';

const POOL_SIZE = 16;
/** These stay open when idle, because a new connection has no cached catalog entries or plans. */
const MIN_POOL_SIZE = 6;
const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;

const logger = new Logger('Database');

/** Parses dates, instants and numbers to their JSON types in the API. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(DATE, (value) => value);
  typeParsers.setTypeParser(TIMESTAMPTZ, convertToIsoInstant);
  typeParsers.setTypeParser(INT8, Number);
  typeParsers.setTypeParser(NUMERIC, Number);
  return typeParsers;
}

function logConnectionError(error: Error): void {
  logger.warn(`Database connection lost: ${error.message}`);
}

/** Returns false if `connection` is unusable. */
async function rollBackTransaction(connection: pg.PoolClient): Promise<boolean> {
  try {
    await connection.query('ROLLBACK');
    return true;
  } catch {
    return false;
  }
}

export class Database extends DatabaseClient implements OnApplicationShutdown {
  private readonly transactionLimiter: TransactionLimiter;

  constructor(
    readonly pool: pg.Pool,
    clock: Clock,
    timeouts: DatabaseTimeouts,
  ) {
    super(pool, SYSTEM_ACTOR, clock);
    this.transactionLimiter = new TransactionLimiter(timeouts.lockMs);
  }

  /** Starts every use case's transaction. An actor's repeated request gets the stored result. */
  runTransaction<Result>(
    actor: Actor,
    operation: (client: DatabaseClient) => Promise<Result>,
  ): Promise<Result> {
    return this.transactionLimiter.runLimited(actor, () =>
      this.executeTransaction(actor, operation),
    );
  }

  /** Like `runTransaction`, with `BULK_TIMEOUTS`. */
  runBulkTransaction<Result>(
    actor: Actor,
    operation: (client: DatabaseClient) => Promise<Result>,
  ): Promise<Result> {
    return this.runTransaction(actor, async (client) => {
      await client.setTransactionTimeouts(BULK_TIMEOUTS);
      return operation(client);
    });
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }

  private async executeTransaction<Result>(
    actor: Actor,
    operation: (client: DatabaseClient) => Promise<Result>,
  ): Promise<Result> {
    const connection = await this.pool.connect();
    let isConnectionLost = false;
    try {
      await connection.query('BEGIN');
      const client = new DatabaseClient(connection, actor, this.clock);
      const result = actor.idempotentRequest
        ? await runOnce(client, actor.idempotentRequest, () => operation(client))
        : await operation(client);
      await client.flushBatches();
      await connection.query('COMMIT');
      return result;
    } catch (error) {
      // After a client timeout, ROLLBACK would wait behind the unanswered statement.
      isConnectionLost = isConnectionError(error) || !(await rollBackTransaction(connection));
      throw error;
    } finally {
      connection.release(isConnectionLost);
    }
  }
}

/** Uses SET, because PgBouncer refuses the `options` startup parameter. */
async function configureConnection(
  connection: pg.ClientBase,
  timeouts: DatabaseTimeouts,
): Promise<void> {
  // JIT compilation takes longer than the short queries that it would accelerate.
  await connection.query(
    `SET TIME ZONE 'UTC'; SET jit = off; ${createTimeoutSql('SESSION', timeouts)}`,
  );
}

export function connectDatabase(
  databaseUrl: string,
  clock: Clock = systemClock,
  timeouts: DatabaseTimeouts = NO_TIMEOUTS,
): Database {
  const poolConfig = {
    connectionString: databaseUrl,
    min: MIN_POOL_SIZE,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types: createTypeParsers(),
    query_timeout: timeouts.clientMs,
    onConnect: (connection: pg.ClientBase) => configureConnection(connection, timeouts),
  };
  const pool = new pg.Pool(poolConfig);
  pool.on('error', logConnectionError);
  // The pool listens only on idle connections. An unhandled error on an active one ends the process.
  pool.on('connect', (connection) => connection.on('error', logConnectionError));
  return new Database(pool, clock, timeouts);
}

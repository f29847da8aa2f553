import { Injectable, Logger, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import pg from 'pg';
import { Config } from '../common/config.js';
import { SELECT_CHECKPOINT } from '../common/live-events/live-events.repository.js';
import {
  CHECKPOINT_CHANNEL,
  checkpointSchema,
  LIVE_CHANNEL,
  liveMessageSchema,
} from '../common/live-events/live-events.schemas.js';
import { SubscriptionRegistry } from './subscription-registry.js';

const RECONNECT_DELAY_MS = 1000;
const PROBE_INTERVAL_MS = 10_000;
const RESPONSE_TIMEOUT_MS = 5000;

/** Notifications arrive in commit order, so a checkpoint follows every event that is visible in it. */
const PUBLISH_CHECKPOINT = `SELECT pg_notify('${CHECKPOINT_CHANNEL}', row_to_json(latest)::text)
  FROM (${SELECT_CHECKPOINT}) AS latest`;

async function queryOrDisconnect(connection: pg.Client, sql: string): Promise<void> {
  try {
    await connection.query(sql);
  } catch (error) {
    await connection.end();
    throw error;
  }
}

/** Receives the live messages of all server processes through PostgreSQL's LISTEN. */
@Injectable()
export class LiveListener implements OnModuleInit, OnApplicationShutdown {
  private readonly logger = new Logger(LiveListener.name);
  private connection?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;
  private isStopped = false;

  constructor(
    private readonly config: Config,
    private readonly registry: SubscriptionRegistry,
  ) {}

  onModuleInit(): Promise<void> {
    return this.openConnection();
  }

  async onApplicationShutdown(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.connection?.end();
  }

  private async openConnection(): Promise<void> {
    const connection = new pg.Client({
      connectionString: this.config.databaseUrl,
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    this.connection = connection;
    connection.on('notification', ({ channel, payload = '' }) => {
      if (channel === CHECKPOINT_CHANNEL) {
        this.registry.checkpoint = checkpointSchema.parse(JSON.parse(payload));
      } else {
        this.registry.dispatchMessage(liveMessageSchema.parse(JSON.parse(payload)));
      }
    });
    connection.on('error', (error) => this.logger.warn(error));
    // A listener only receives, so without a probe it does not detect a silently lost connection.
    const probeTimer = setInterval(() => {
      queryOrDisconnect(connection, PUBLISH_CHECKPOINT).catch((error: Error) => {
        this.logger.warn(`The live listener's probe failed: ${error.message}`);
      });
    }, PROBE_INTERVAL_MS);
    connection.once('end', () => {
      clearInterval(probeTimer);
      this.scheduleReconnect();
    });
    await connection.connect();
    await queryOrDisconnect(connection, `LISTEN ${LIVE_CHANNEL}; LISTEN ${CHECKPOINT_CHANNEL}`);
    // NOTIFY is not buffered for a disconnected listener. Clients resume from their cursors.
    this.registry.disconnectAllSockets();
  }

  private scheduleReconnect(): void {
    if (this.isStopped) {
      return;
    }
    this.reconnectTimer = setTimeout(() => {
      this.openConnection().catch((error: unknown) => this.logger.warn(error));
    }, RECONNECT_DELAY_MS);
  }
}

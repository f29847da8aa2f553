import { Injectable, Logger, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import pg from 'pg';
import { Config } from '../common/config.js';
import { LIVE_CHANNEL, liveMessageSchema } from '../common/live-events/live-events.schemas.js';
import { SubscriptionRegistry } from './subscription-registry.js';

const RECONNECT_DELAY_MS = 1000;
const PROBE_INTERVAL_MS = 10_000;
const RESPONSE_TIMEOUT_MS = 5000;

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
    connection.on('notification', ({ payload = '' }) => {
      this.registry.dispatchMessage(liveMessageSchema.parse(JSON.parse(payload)));
    });
    connection.on('error', (error) => this.logger.warn(error));
    // A listener only receives, so without a probe it does not detect a silently lost connection.
    const probeTimer = setInterval(() => {
      queryOrDisconnect(connection, 'SELECT 1').catch((error: Error) => {
        this.logger.warn(`The live listener's probe failed: ${error.message}`);
      });
    }, PROBE_INTERVAL_MS);
    connection.once('end', () => {
      clearInterval(probeTimer);
      this.scheduleReconnect();
    });
    await connection.connect();
    await queryOrDisconnect(connection, `LISTEN ${LIVE_CHANNEL}`);
    // NOTIFY is not buffered for a disconnected listener. Clients refetch when they reconnect.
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

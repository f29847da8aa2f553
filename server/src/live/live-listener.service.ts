import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import pg from 'pg';
import { Config } from '../common/config.js';
import { LIVE_CHANNEL, liveMessageSchema } from '../common/live-events/live-events.schemas.js';
import { SubscriptionRegistry } from './subscription-registry.js';

const RECONNECT_DELAY_MS = 1000;

/** Receives the live messages of all server processes through PostgreSQL's LISTEN. */
@Injectable()
export class LiveListener implements OnModuleInit, OnModuleDestroy {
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

  async onModuleDestroy(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.connection?.end();
  }

  private async openConnection(): Promise<void> {
    const connection = new pg.Client({
      connectionString: this.config.databaseUrl,
      keepAlive: true,
    });
    this.connection = connection;
    connection.on('notification', ({ payload = '' }) => {
      this.registry.dispatchMessage(liveMessageSchema.parse(JSON.parse(payload)));
    });
    connection.on('error', (error) => this.logger.warn(error));
    connection.once('end', () => this.scheduleReconnect());
    await connection.connect();
    await connection.query(`LISTEN ${LIVE_CHANNEL}`);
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

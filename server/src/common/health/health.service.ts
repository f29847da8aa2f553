import { randomUUID } from 'node:crypto';
import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Config } from '../config.js';
import { Database } from '../database/database.js';
import { listMigrationNames, listPendingMigrations } from '../database/migration-status.js';
import { ApiError } from '../errors/api-error.js';
import { MediaStorage } from '../media/media-storage.js';

/** A load balancer's probe has a shorter timeout than the app's requests. */
const CLIENT_TIMEOUT_FRACTION = 0.25;

@Injectable()
export class HealthService implements OnModuleDestroy {
  private readonly logger = new Logger(HealthService.name);
  // Read once, because an upgrade adds files while the previous release is still running.
  private readonly migrationNames = listMigrationNames();
  private isShuttingDown = false;

  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly mediaStorage: MediaStorage,
  ) {}

  onModuleDestroy(): void {
    this.isShuttingDown = true;
  }

  /** Unlike `checkHealth`, writes to the media store. */
  async checkStartup(): Promise<void> {
    await this.checkMigrations();
    const probeKey = `probe-${randomUUID()}`;
    try {
      await this.mediaStorage.writeFile(probeKey, Buffer.from(probeKey));
      await this.mediaStorage.readFile(probeKey);
      await this.mediaStorage.deleteFile(probeKey);
      await this.mediaStorage.checkAccess();
    } catch (cause) {
      throw new Error('The media store (MEDIA_DIRECTORY or MEDIA_S3_URL) is unusable', { cause });
    }
  }

  async checkHealth(): Promise<void> {
    if (this.isShuttingDown) {
      throw new ApiError('SERVICE_UNAVAILABLE', 'The process is shutting down');
    }
    const timeoutMs = this.config.databaseTimeouts.clientMs * CLIENT_TIMEOUT_FRACTION;
    let timer: NodeJS.Timeout | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
      const message = `The database or the media store did not answer in ${timeoutMs} ms`;
      timer = setTimeout(() => reject(new ApiError('SERVICE_UNAVAILABLE', message)), timeoutMs);
    });
    await Promise.race([this.checkDependencies(), timeout]).finally(() => clearTimeout(timer));
  }

  private async checkDependencies(): Promise<void> {
    await this.checkMigrations();
    await this.mediaStorage.checkAccess().catch((error: unknown) => {
      this.logger.error(error);
      throw new ApiError('SERVICE_UNAVAILABLE', 'The media store is unavailable');
    });
  }

  private async checkMigrations(): Promise<void> {
    const [pendingName] = await listPendingMigrations(this.database, this.migrationNames);
    if (pendingName) {
      throw new ApiError(
        'SERVICE_UNAVAILABLE',
        `The migration ${pendingName} is pending; run "npm run migrate"`,
      );
    }
  }
}

import { randomUUID } from 'node:crypto';
import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Database } from '../database/database.js';
import { listMigrationNames, listPendingMigrations } from '../database/migration-status.js';
import { ApiError } from '../errors/api-error.js';
import { MediaStorage } from '../media/media-storage.js';

@Injectable()
export class HealthService implements OnModuleDestroy {
  private readonly logger = new Logger(HealthService.name);
  // Read once, because an upgrade adds files while the previous release is still running.
  private readonly migrationNames = listMigrationNames();
  private isShuttingDown = false;

  constructor(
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

import { Logger } from '@nestjs/common';
import { Logger as WorkerLogger } from 'graphile-worker';

const LOGGED_LEVELS: string[] = ['error', 'warning'];

const logger = new Logger('Worker');

export const workerLogger = new WorkerLogger(() => (level, message) => {
  if (LOGGED_LEVELS.includes(level)) {
    logger.warn(message);
  }
});

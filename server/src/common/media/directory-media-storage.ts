import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { Config } from '../config.js';
import type { MediaStorage } from './media-storage.js';

@Injectable()
export class DirectoryMediaStorage implements MediaStorage {
  constructor(private readonly config: Config) {}

  async writeFile(key: string, content: Buffer): Promise<void> {
    const path = this.getPath(key);
    const temporaryPath = `${path}.${randomUUID()}.tmp`;
    await mkdir(dirname(path), { recursive: true });
    try {
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, path);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  readFile(key: string): Promise<Buffer | undefined> {
    return readFile(this.getPath(key)).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') {
        throw error;
      }
      return undefined;
    });
  }

  deleteFile(key: string): Promise<void> {
    return rm(this.getPath(key), { force: true });
  }

  /** Shards by the first two characters of `key`, to keep each directory small. */
  private getPath(key: string): string {
    return join(this.config.mediaDirectory, key.slice(0, 2), key);
  }
}

import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaStorage } from './media-storage.js';

export class DirectoryMediaStorage implements MediaStorage {
  constructor(private readonly mediaDirectory: string) {}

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

  checkAccess(): Promise<void> {
    return access(this.mediaDirectory, constants.R_OK | constants.W_OK);
  }

  /** Shards by the first two characters of `key`, to keep each directory small. */
  private getPath(key: string): string {
    return join(this.mediaDirectory, key.slice(0, 2), key);
  }
}

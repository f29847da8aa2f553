import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { z } from 'zod';
import { ApiError } from '../errors/api-error.js';
import type { MediaStorage } from './media-storage.js';

const diskFullErrorSchema = z.object({ code: z.enum(['ENOSPC', 'EDQUOT']) });

export class DirectoryMediaStorage implements MediaStorage {
  constructor(private readonly mediaDirectory: string) {}

  async writeFile(key: string, content: Buffer): Promise<void> {
    const path = this.getPath(key);
    const temporaryPath = `${path}.${randomUUID()}.tmp`;
    try {
      await mkdir(dirname(path), { recursive: true });
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, path);
    } catch (error) {
      const code = diskFullErrorSchema.safeParse(error).data?.code;
      throw code
        ? new ApiError('MEDIA_STORE_FULL', `A write to MEDIA_DIRECTORY failed with ${code}`)
        : error;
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

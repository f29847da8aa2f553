import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export function createMediaDirectory(parentDirectory = tmpdir()) {
  return mkdtemp(join(parentDirectory, 'baylight-media-'));
}

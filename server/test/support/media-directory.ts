import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export function createMediaDirectory() {
  return mkdtemp(join(tmpdir(), 'baylight-media-'));
}

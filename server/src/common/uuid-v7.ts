import { randomUUID } from 'node:crypto';

/**
 * 48 bits of Unix time in milliseconds, then the random bits of a version 4 UUID (RFC 9562).
 * Consecutive IDs share their index pages, which makes a bulk insert faster.
 */
export function generateUuidV7(): string {
  const timeHex = Date.now().toString(16).padStart(12, '0');
  return [timeHex.slice(0, 8), timeHex.slice(8), `7${randomUUID().slice(15)}`].join('-');
}

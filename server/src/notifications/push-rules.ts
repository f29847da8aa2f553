import type { PushPlatform } from '../common/senders/senders.js';

/** Together these keep a push under the 4 KB payload that iOS and Android accept. */
export const MAX_PUSH_TITLE_CODE_POINTS = 100;
export const MAX_PUSH_TEXT_CODE_POINTS = 500;

export function truncateText(text: string, maxCodePointCount: number): string {
  const excerpt = Array.from(text).slice(0, maxCodePointCount).join('');
  return excerpt === text ? text : `${excerpt}…`;
}

/** For a token registered without a platform. Only an iOS device token is hexadecimal. */
export function inferPushPlatform(token: string): PushPlatform {
  return /^[\da-f]{64,}$/i.test(token) ? 'ios' : 'android';
}

import type { Config } from './config.js';

export function createTrackingUrl({ webAppUrl }: Config, token: string): string {
  return new URL(`/t/${token}`, webAppUrl).href;
}

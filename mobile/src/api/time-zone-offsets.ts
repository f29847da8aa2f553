import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInHour } from 'date-fns/constants';
import type { Middleware } from 'openapi-fetch';
import { hasOffsetRules, setOffsetRules } from '@/lib/time-zones';
import { type ApiClient, readData } from './client';

const STORAGE_KEY = 'baylight.offset-rules';
const MAX_AGE_MS = 6 * millisecondsInHour;

let downloadTimestamp = 0;

/** Reads the last download, for a start without a connection. */
export async function restoreOffsetRules(): Promise<void> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  if (json && !hasOffsetRules()) {
    setOffsetRules(JSON.parse(json));
  }
}

/** Downloads the rules after each launch, and again after `MAX_AGE_MS`. */
export async function refreshOffsetRules(api: ApiClient): Promise<void> {
  if (hasOffsetRules() && Date.now() - downloadTimestamp < MAX_AGE_MS) {
    return;
  }
  const { rules } = await readData(api.GET('/time-zone-offsets'));
  setOffsetRules(rules);
  downloadTimestamp = Date.now();
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(rules)).catch(console.error);
}

/**
 * Refreshes the rules through `api` in parallel with a request. Only the first download delays a
 * response. If it fails, so does a GET, whose screen then offers a retry instead of wrong times.
 */
export function createOffsetRulesMiddleware(api: ApiClient): Middleware {
  let pendingRefresh: Promise<void> | undefined;
  let refreshError: unknown;
  return {
    onRequest() {
      pendingRefresh ??= refreshOffsetRules(api)
        .catch((error: unknown) => {
          refreshError = error;
        })
        .finally(() => {
          pendingRefresh = undefined;
        });
    },
    async onResponse({ request, response }) {
      if (hasOffsetRules() || !response.ok) {
        return;
      }
      await pendingRefresh;
      if (request.method === 'GET' && !hasOffsetRules()) {
        throw refreshError;
      }
    },
  };
}

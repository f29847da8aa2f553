import { createListKey } from './query-keys';
import type { ServerSettings } from './schema.generated';
import { useApiQuery } from './use-api-query';

const DEFAULT_SETTINGS: ServerSettings = { privacyPolicyUrl: null, isGarageSignUpOpen: true };

/** Returns `DEFAULT_SETTINGS` until the response arrives, so that no screen waits for it. */
export function useServerSettings(): ServerSettings {
  const query = useApiQuery(createListKey('server_settings', 'all'), (api) =>
    api.GET('/server-settings'),
  );
  return query.data ?? DEFAULT_SETTINGS;
}

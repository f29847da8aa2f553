import { useAppRuntime } from '@/context/app-runtime';
import { deleteQueue } from '@/offline/queue-storage';
import { readData } from './client';
import type { PasswordConfirmation } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export function useCloseGarage(id: string): ApiMutation<PasswordConfirmation, void> {
  return useApiMutation(['profile'], (api, body) =>
    api.POST('/garages/{id}/closure', { body, params: { path: { id } } }),
  );
}

/** Also removes everything that the device stores for `userId`. */
export function useDeleteAccount(userId: string): ApiMutation<PasswordConfirmation, void> {
  const { api, preferencesStore, services, sessionStore } = useAppRuntime();
  return async (body) => {
    await readData(api.POST('/me/deletion', { body }));
    // A concurrent request may have received status 401 and set `signOutReason`.
    sessionStore.setState({ session: null, signOutReason: null });
    preferencesStore.setState({ [userId]: undefined });
    await deleteQueue(userId, services.photoGateway);
  };
}

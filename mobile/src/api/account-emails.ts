import { createDetailKey } from './query-keys';
import type { AccountEmails } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type ApiQuery, useApiQuery } from './use-api-query';

export function useAccountEmails(id: string): ApiQuery<AccountEmails> {
  return useApiQuery(createDetailKey('customer', id, 'emails'), (api) =>
    api.GET('/customers/{id}/emails', { params: { path: { id } } }),
  );
}

export function useResendAccountEmail(id: string): ApiMutation<string, void> {
  return useApiMutation(['customer'], (api, notificationId) =>
    api.POST('/customers/{id}/emails/{notificationId}/resend', {
      params: { path: { id, notificationId } },
    }),
  );
}

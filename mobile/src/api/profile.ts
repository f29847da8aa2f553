import { createDetailKey } from './query-keys';
import type { EmailCodeInput, EmailConfirmation, ProfileUpdate, User } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type ApiQuery, useApiQuery } from './use-api-query';

/** Disabled while `userId` is empty. */
export function useProfile(userId = ''): ApiQuery<User> {
  return useApiQuery(createDetailKey('profile', userId), (api) => api.GET('/me'), {
    enabled: userId !== '',
  });
}

export function useUpdateProfile(): ApiMutation<ProfileUpdate, User> {
  return useApiMutation(['profile'], (api, body) => api.PATCH('/me', { body }));
}

export function useRequestEmailCode(): ApiMutation<EmailCodeInput, void> {
  return useApiMutation([], (api, body) => api.POST('/me/email/code', { body }));
}

export function useConfirmEmail(): ApiMutation<EmailConfirmation, User> {
  return useApiMutation(['profile', 'staff'], (api, body) =>
    api.POST('/me/email/confirmation', { body }),
  );
}

export function useRequestPhoneCode(): ApiMutation<void, void> {
  return useApiMutation([], (api) => api.POST('/me/phone/code'));
}

export function useConfirmPhone(): ApiMutation<{ code: string }, User> {
  return useApiMutation(['profile', 'job', 'vehicle'], (api, body) =>
    api.POST('/me/phone/confirmation', { body }),
  );
}

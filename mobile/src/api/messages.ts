import type { QueryKey } from '@tanstack/react-query';
import type { JobAccess } from './customer-jobs';
import { createDetailKey, createListKey } from './query-keys';
import type {
  MessageInput,
  MessageReceipt,
  MessageThread,
  ThreadMessage,
} from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, useApiQuery, usePagedQuery } from './use-api-query';

/** A customer's access to a job, or that of a staff member. */
export type ThreadAccess = JobAccess & { isStaff?: boolean };

function getThreadPath({
  isStaff,
}: ThreadAccess): '/jobs/{id}/messages' | '/me/jobs/{id}/messages' {
  return isStaff ? '/jobs/{id}/messages' : '/me/jobs/{id}/messages';
}

function createThreadKey(access: ThreadAccess): QueryKey {
  return 'id' in access
    ? createDetailKey('message', access.id, access.isStaff ? 'staff' : 'own')
    : createListKey('message', 'tracked', access);
}

/** Unread first, then newest first. */
export function useMessageThreads(locationId: string | undefined): PagedQuery<MessageThread> {
  return usePagedQuery(createListKey('message', 'threads', { locationId }), (api, cursor) =>
    api.GET('/message-threads', { params: { query: { locationId, cursor } } }),
  );
}

export function useUnreadThreadCount(locationId: string | undefined): number {
  const { data } = useApiQuery(createListKey('message', 'unreadCount', { locationId }), (api) =>
    api.GET('/message-threads/unread-count', { params: { query: { locationId } } }),
  );
  return data?.threadCount ?? 0;
}

/** Newest first. */
export function useMessages(access: ThreadAccess): PagedQuery<ThreadMessage> {
  return usePagedQuery(createThreadKey(access), (api, cursor) =>
    'id' in access
      ? api.GET(getThreadPath(access), { params: { path: access, query: { cursor } } })
      : api.GET('/tracking/{token}/messages', { params: { path: access, query: { cursor } } }),
  );
}

export function useSendMessage(access: ThreadAccess): ApiMutation<MessageInput, ThreadMessage> {
  return useApiMutation(['message'], (api, body, header) =>
    'id' in access
      ? api.POST(getThreadPath(access), { body, params: { path: access, header } })
      : api.POST('/tracking/{token}/messages', { body, params: { path: access, header } }),
  );
}

export function useMarkMessagesRead(access: ThreadAccess): ApiMutation<MessageReceipt, void> {
  return useApiMutation(['message', 'job', 'notification'], (api, body) =>
    'id' in access
      ? api.POST(`${getThreadPath(access)}/read`, { body, params: { path: access } })
      : api.POST('/tracking/{token}/messages/read', { body, params: { path: access } }),
  );
}

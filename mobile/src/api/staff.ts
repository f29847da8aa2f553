import { createListKey } from './query-keys';
import type {
  InviteCodeInput,
  StaffInvite,
  StaffInviteInput,
  StaffListItem,
  StaffMember,
  StaffUpdate,
  User,
} from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, type QueryOptions, usePagedQuery } from './use-api-query';

export function useStaff(options?: QueryOptions): PagedQuery<StaffListItem> {
  return usePagedQuery(createListKey('staff', 'members'), (api) => api.GET('/staff'), options);
}

export function useUpdateStaffMember(id: string): ApiMutation<StaffUpdate, StaffMember> {
  return useApiMutation(['staff', 'profile', 'job'], (api, body) =>
    api.PATCH('/staff/{id}', { body, params: { path: { id } } }),
  );
}

export function useRemoveStaffMember(id: string): ApiMutation<void, void> {
  return useApiMutation(['staff', 'job'], (api) =>
    api.DELETE('/staff/{id}', { params: { path: { id } } }),
  );
}

export function useStaffInvites(): PagedQuery<StaffInvite> {
  return usePagedQuery(createListKey('staff', 'invites'), (api) => api.GET('/staff/invites'));
}

export function useCreateStaffInvite(): ApiMutation<StaffInviteInput, StaffInvite> {
  return useApiMutation(['staff'], (api, body, header) =>
    api.POST('/staff/invites', { body, params: { header } }),
  );
}

export function useResendStaffInvite(id: string): ApiMutation<void, StaffInvite> {
  return useApiMutation(['staff'], (api) =>
    api.POST('/staff/invites/{id}/resend', { params: { path: { id } } }),
  );
}

export function useRevokeStaffInvite(id: string): ApiMutation<void, void> {
  return useApiMutation(['staff'], (api) =>
    api.DELETE('/staff/invites/{id}', { params: { path: { id } } }),
  );
}

export function useJoinGarage(): ApiMutation<InviteCodeInput, User> {
  return useApiMutation(['profile'], (api, body, header) =>
    api.POST('/me/membership', { body, params: { header } }),
  );
}

export function useLeaveGarage(): ApiMutation<void, void> {
  return useApiMutation(['profile'], (api) => api.DELETE('/me/membership'));
}

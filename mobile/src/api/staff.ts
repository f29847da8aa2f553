import { createListKey } from './query-keys';
import type { StaffMember } from './schema.generated';
import { type PagedQuery, usePagedQuery } from './use-api-query';

export function useStaff(): PagedQuery<StaffMember> {
  return usePagedQuery(createListKey('staff', 'members'), (api) => api.GET('/staff'));
}

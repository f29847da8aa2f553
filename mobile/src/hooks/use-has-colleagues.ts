import { useStaff } from '@/api/staff';
import { useIsAdmin } from '@/context/account-context';

/** False only for an admin who is known to be the garage's sole staff member. */
export function useHasColleagues(): boolean {
  const isAdmin = useIsAdmin();
  // Live events invalidate the list, so a mount needs no refetch.
  const { data: staffMembers } = useStaff({ enabled: isAdmin, staleTime: Infinity });
  return !isAdmin || staffMembers?.length !== 1;
}

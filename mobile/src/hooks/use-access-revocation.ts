import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { StaffMember, User } from '@/api/schema.generated';

function isAccessReduced(previousStaff: StaffMember, staff: StaffMember | null): boolean {
  const isDemoted = previousStaff.role === 'admin' && staff?.role !== 'admin';
  return isDemoted || previousStaff.locationIds.some((id) => !staff?.locationIds.includes(id));
}

/** Empties the query cache when `user` loses a location, the admin role or the membership. */
export function useAccessRevocation(user: User | undefined, onMembershipEnd: () => void): void {
  const queryClient = useQueryClient();
  const previousUserRef = useRef(user);
  const reportMembershipEnd = useEffectEvent(onMembershipEnd);

  useEffect(() => {
    const previousStaff = previousUserRef.current?.staff;
    previousUserRef.current = user;
    if (!user || previousStaff?.userId !== user.id || !isAccessReduced(previousStaff, user.staff)) {
      return;
    }
    // The navigator unmounts without the profile and the current garage, so those two stay.
    const retainedIds: unknown[] = [user.id, user.staff?.garageId];
    void queryClient.resetQueries({
      predicate: ({ queryKey: [, id] }) => !retainedIds.includes(id),
    });
    if (!user.staff) {
      reportMembershipEnd();
    }
  }, [queryClient, user]);
}

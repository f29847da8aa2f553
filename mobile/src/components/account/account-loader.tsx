import type { ReactElement, ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useGarage } from '@/api/garages';
import { useProfile } from '@/api/profile';
import { isServerUnreachable } from '@/api/use-api-query';
import { useLiveUpdates } from '@/api/use-live-updates';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { colors } from '@/constants/theme';
import { GarageContext, LiveStatusContext, UserContext } from '@/context/account-context';
import { useSession } from '@/context/app-runtime';
import { useAccessRevocation } from '@/hooks/use-access-revocation';
import { MembershipRemovalContext, useMembershipRemovalNotice } from './membership-removal';

/** Loads the session's user and garage before `children` render, and keeps them current. */
export function AccountLoader({ children }: { children: ReactNode }): ReactElement {
  const session = useSession();
  const profileQuery = useProfile(session?.userId);
  const garageQuery = useGarage(profileQuery.data?.staff?.garageId);
  const isLive = useLiveUpdates('sessionToken', session?.token);
  const { runMembershipRemoval, showNotice } = useMembershipRemovalNotice();
  useAccessRevocation(profileQuery.data, showNotice);

  const pendingQuery = [profileQuery, garageQuery].find((query) => query.isEnabled && !query.data);
  if (pendingQuery) {
    return (
      <Screen header={<SafeAreaView edges={['top']} />}>
        {isServerUnreachable(pendingQuery) ? (
          <StateMessage
            icon="wifi"
            color={colors.warning}
            title="Connect to continue"
            message="Go online once so Baylight can download your data again. You’re still signed in, and any changes waiting to sync are safe."
            action={{
              label: 'Retry',
              icon: 'refresh-cw',
              variant: 'secondary',
              onPress: () => void pendingQuery.refetch(),
            }}
          />
        ) : (
          <QueryState<unknown> query={pendingQuery} shape="cards">
            {() => null}
          </QueryState>
        )}
      </Screen>
    );
  }
  return (
    <UserContext value={profileQuery.data ?? null}>
      <GarageContext value={garageQuery.data ?? null}>
        {/* The key rebuilds the navigation stack, whose home route depends on the membership. */}
        <LiveStatusContext key={profileQuery.data?.staff?.id} value={isLive}>
          <MembershipRemovalContext value={runMembershipRemoval}>
            {children}
          </MembershipRemovalContext>
        </LiveStatusContext>
      </GarageContext>
    </UserContext>
  );
}

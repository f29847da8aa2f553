import type { ReactElement } from 'react';
import { hasErrorCode } from '@/api/api-error';
import { GuestFooter } from '@/components/tracking/guest-footer';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StateMessage } from '@/components/ui/state-message';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { useIsRootPage } from './use-is-root-page';

/** True when the server rejected a token as expired, unknown or malformed. */
export function isLinkError(error: unknown): boolean {
  return hasErrorCode(error, 'TRACKING_LINK_EXPIRED', 'NOT_FOUND', 'VALIDATION_FAILED');
}

interface LinkErrorScreenProps {
  error: unknown;
  /** The party that issued the link. */
  sender: 'the garage' | 'the vehicle’s owner';
  title?: string;
}

export function LinkErrorScreen({
  error,
  sender,
  title = 'Repair progress',
}: LinkErrorScreenProps): ReactElement {
  const isRootPage = useIsRootPage();
  const messages = hasErrorCode(error, 'TRACKING_LINK_EXPIRED')
    ? {
        title: 'This link has expired',
        message: `Links work for 90 days after a repair ends. Ask ${sender} if you need the details again.`,
      }
    : {
        title: 'This link doesn’t work',
        message: `It may be incomplete, or have been replaced. Ask ${sender} for a new one.`,
      };
  return (
    <Screen header={<ScreenHeader title={title} isRoot={isRootPage} />}>
      <ScrollContent>
        <StateMessage drawing={<VehicleDrawing width={200} />} {...messages} />
        <GuestFooter />
      </ScrollContent>
    </Screen>
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, use } from 'react';
import { useDirectoryLocation } from '@/api/directory';
import type { DirectoryLocation } from '@/api/schema.generated';
import { CallIconButton } from '@/components/customer-job/contact-buttons';
import { GarageLogo } from '@/components/locations/garage-logo';
import { SolidIcon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { colors, maxFontScales } from '@/constants/theme';
import { UserContext } from '@/context/account-context';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatNumber } from '@/lib/intl-formats';
import { joinDetails } from '@/lib/text';
import { NewBookingScreen } from '../owner/bookings/new-booking-screen';
import { getOpeningStatus } from '../owner/garages/opening-status';
import { isLinkError } from '../tracking/link-error-screen';
import { useIsRootPage } from '../tracking/use-is-root-page';
import { usePageTitle } from '../tracking/use-page-title';
import { BookingSteps } from './booking-steps';

const CAPTION_PROPS = {
  variant: 'caption',
  numberOfLines: 1,
  maxFontSizeMultiplier: maxFontScales.header,
} as const;

function LocationCaption({ location }: { location: DirectoryLocation }): ReactElement {
  const { label } = getOpeningStatus(location, useCurrentTime());
  return (
    <Column gap="none">
      <Row gap="xs">
        {location.rating !== null && <SolidIcon name="star" size={11} color={colors.warning} />}
        <Text {...CAPTION_PROPS} isFlexible>
          {joinDetails(
            location.rating === null
              ? undefined
              : formatNumber(location.rating, { minimumFractionDigits: 1 }),
            location.address,
          )}
        </Text>
      </Row>
      <Text {...CAPTION_PROPS}>{label}</Text>
    </Column>
  );
}

/** A location's public page, which needs no session. A signed-in owner books with their account. */
export function BookingPageScreen({
  route,
}: StaticScreenProps<{ locationId: string }>): ReactElement {
  const isRootPage = useIsRootPage();
  const user = use(UserContext);
  const query = useDirectoryLocation(route.params.locationId);
  const hasLinkError = isLinkError(query.error);
  const location = hasLinkError ? undefined : query.data;
  usePageTitle(joinDetails('Book a visit', location?.garageName));
  if (location && user && !user.staff) {
    return <NewBookingScreen route={{ params: { locationId: location.id } }} />;
  }
  const header = (
    <ScreenHeader
      title={location?.garageName ?? 'Book a visit'}
      subtitle={location && <LocationCaption location={location} />}
      leading={location && <GarageLogo name={location.garageName} logo={location.logo} />}
      actions={location && <CallIconButton phone={location.phone} />}
      isRoot={isRootPage}
    />
  );
  return (
    <Screen header={header}>
      {hasLinkError ? (
        <StateMessage
          icon="store-slash"
          title="Not taking bookings here"
          message="The link may be incomplete, or this location has closed. Contact the garage to book."
        />
      ) : (
        <QueryState query={query} shape="cards">
          {(loadedLocation) => <BookingSteps location={loadedLocation} />}
        </QueryState>
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import type { DirectoryLocationSummary } from '@/api/schema.generated';
import { GarageLogo } from '@/components/locations/garage-logo';
import { SolidIcon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatNumber } from '@/lib/intl-formats';
import { formatCount, joinDetails } from '@/lib/text';
import { formatGarageDistance, formatStreetAndTown } from './directory-messages';
import { getOpeningStatus } from './opening-status';

export function GarageStatusRow({
  location,
}: {
  location: Omit<DirectoryLocationSummary, 'distanceKm'>;
}): ReactElement {
  const { isOpen, label } = getOpeningStatus(location, useCurrentTime());
  const ratingText =
    location.rating === null
      ? undefined
      : formatNumber(location.rating, { minimumFractionDigits: 1 });
  return (
    <Row gap="xs" justify="space-between" isWrapping>
      <Row gap="xs">
        {ratingText !== undefined && <SolidIcon name="star" size={11} color={colors.warning} />}
        <Text variant="caption">
          {ratingText
            ? joinDetails(ratingText, formatCount(location.reviewCount, 'review'))
            : 'No ratings yet'}
        </Text>
      </Row>
      <Text variant="caption" color={isOpen ? colors.success : undefined}>
        {label}
      </Text>
    </Row>
  );
}

interface GarageRowProps {
  location: DirectoryLocationSummary;
  /** Replaces the garage's name. */
  title?: string;
  onSelect: (locationId: string) => void;
}

export function GarageRow({ location, title, onSelect }: GarageRowProps): ReactElement {
  return (
    <ListRow
      title={title ?? location.garageName}
      subtitle={
        <>
          <Row gap="sm" align="flex-start">
            <Text variant="caption" numberOfLines={2} isFlexible>
              {formatStreetAndTown(location)}
            </Text>
            {location.distanceKm !== null && (
              <Text variant="captionStrong">{formatGarageDistance(location.distanceKm)}</Text>
            )}
          </Row>
          <GarageStatusRow location={location} />
        </>
      }
      leading={<GarageLogo name={location.garageName} logo={location.logo} />}
      trailing={null}
      onPress={() => onSelect(location.id)}
    />
  );
}

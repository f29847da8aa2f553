import type { ReactElement } from 'react';
import type { DirectoryLocationSummary } from '@/api/schema.generated';
import { GarageLogo } from '@/components/locations/garage-logo';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { SolidIcon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatCount, joinDetails } from '@/lib/text';
import { formatGarageDistance, formatStreetAndTown } from './directory-messages';
import { getOpeningStatus } from './opening-status';

export function GarageStatusRow({
  location,
}: {
  location: Omit<DirectoryLocationSummary, 'distanceKm'>;
}): ReactElement {
  const { isOpen, label } = getOpeningStatus(location, useCurrentTime());
  const ratingText = location.rating?.toLocaleString(undefined, { minimumFractionDigits: 1 });
  return (
    <Row gap="sm" justify="space-between" isWrapping>
      <Row gap="sm">
        <SolidIcon name="star" size={13} color={ratingText ? colors.warning : colors.textMuted} />
        <Text variant="caption">
          {ratingText
            ? joinDetails(ratingText, formatCount(location.reviewCount, 'review'))
            : 'No ratings yet'}
        </Text>
      </Row>
      <Badge label={label} color={isOpen ? colors.success : colors.textMuted} />
    </Row>
  );
}

interface GarageCardProps {
  location: DirectoryLocationSummary;
  /** Replaces the garage's name. */
  title?: string;
  onSelect: (locationId: string) => void;
}

export function GarageCard({ location, title, onSelect }: GarageCardProps): ReactElement {
  return (
    <Card onPress={() => onSelect(location.id)}>
      <Row>
        <GarageLogo name={location.garageName} logo={location.logo} />
        <Column gap="none" isFlexible>
          <Text variant="label" numberOfLines={2}>
            {title ?? location.garageName}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {formatStreetAndTown(location)}
          </Text>
        </Column>
        {location.distanceKm !== null && (
          <Text variant="label">{formatGarageDistance(location.distanceKm)}</Text>
        )}
      </Row>
      <GarageStatusRow location={location} />
    </Card>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { DirectoryLocationSummary } from '@/api/schema.generated';
import { GarageLogo } from '@/components/locations/garage-logo';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { SolidIcon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { formatTimeOfDay } from '@/lib/dates';
import { formatCount, joinDetails } from '@/lib/text';
import { formatGarageDistance } from './directory-wording';

export function GarageStatusRow({
  location: { rating, reviewCount, openUntil },
}: {
  location: Pick<DirectoryLocationSummary, 'rating' | 'reviewCount' | 'openUntil'>;
}): ReactElement {
  const ratingText = rating?.toLocaleString(undefined, { minimumFractionDigits: 1 });
  return (
    <Row gap="sm" justify="space-between" isWrapping>
      <Row gap="sm">
        <SolidIcon name="star" size={13} color={ratingText ? colors.warning : colors.textMuted} />
        <Text variant="caption">
          {ratingText
            ? joinDetails(ratingText, formatCount(reviewCount, 'review'))
            : 'No ratings yet'}
        </Text>
      </Row>
      <Badge
        label={openUntil ? `Open until ${formatTimeOfDay(openUntil)}` : 'Closed now'}
        color={openUntil ? colors.success : colors.textMuted}
      />
    </Row>
  );
}

export function GarageCard({ location }: { location: DirectoryLocationSummary }): ReactElement {
  const navigation = useNavigation();
  // `push` keeps the current Garage detail in the stack when another location is opened from it.
  const openAction = StackActions.push('GarageDetail', { locationId: location.id });
  return (
    <Card onPress={() => navigation.dispatch(openAction)}>
      <Row>
        <GarageLogo name={location.garageName} logo={location.logo} />
        <Column gap="none" isFlexible>
          <Text variant="label" numberOfLines={2}>
            {location.garageName}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {location.address}, {location.town}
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

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRestoreLocation } from '@/api/locations';
import type { Location } from '@/api/schema.generated';
import {
  formatClosurePeriod,
  groupClosureDates,
  listUpcomingClosureDates,
} from '@/components/locations/closure-periods';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { FloatingButton } from '@/components/ui/floating-button';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatCount } from '@/lib/text';
import { showSuccessToast } from '@/lib/toasts';

function LocationCard({ location }: { location: Location }): ReactElement {
  const navigation = useNavigation();
  const [nextClosure] = groupClosureDates(listUpcomingClosureDates(location, useCurrentTime()));
  const openDayCount = new Set(location.hours.map(({ weekday }) => weekday)).size;
  return (
    <Card onPress={() => navigation.navigate('EditLocation', { locationId: location.id })}>
      <Row>
        <IconTile icon="location-dot" />
        <Column gap="none" isFlexible>
          <Text variant="label">{location.name}</Text>
          <Text variant="caption">
            {location.address}, {location.town}
          </Text>
        </Column>
        <Icon name="chevron-right" color={colors.textMuted} />
      </Row>
      <Row gap="sm" isWrapping>
        <Badge label={`${formatCount(openDayCount, 'day')} a week`} color={colors.textMuted} />
        <Badge label={formatCount(location.bays, 'bay')} color={colors.textMuted} />
        <Badge label={`${location.slotMinutes} min slots`} color={colors.textMuted} />
      </Row>
      {nextClosure && (
        <Text variant="caption" color={colors.warning}>
          Closed {formatClosurePeriod(nextClosure)}
        </Text>
      )}
    </Card>
  );
}

function ArchivedLocationRow({ location }: { location: Location }): ReactElement {
  const { id, name, address, town } = location;
  const restoreLocation = useRestoreLocation(id);

  async function submitRestore(): Promise<void> {
    await restoreLocation();
    showSuccessToast(`${name} restored`);
  }

  return (
    <ListRow
      title={name}
      subtitle={`${address}, ${town}`}
      leading={<IconTile icon="box-archive" color={colors.textMuted} />}
      control={
        <Button
          label="Restore"
          accessibilityLabel={`Restore ${name}`}
          variant="tinted"
          isCompact
          onPress={submitRestore}
        />
      }
    />
  );
}

export function LocationsScreen(): ReactElement {
  const navigation = useNavigation();
  const { name, locations, archivedLocations } = useCurrentGarage();
  return (
    <Screen
      header={<ScreenHeader title="Locations" subtitle={name} />}
      floatingButton={
        <FloatingButton label="Add location" onPress={() => navigation.navigate('NewLocation')} />
      }
    >
      <ScrollContent>
        {locations.map((location) => (
          <LocationCard key={location.id} location={location} />
        ))}
        {archivedLocations.length > 0 && (
          <Section title="Archived" subtitle="Their records are under All locations">
            <ListCard>
              {archivedLocations.map((location) => (
                <ArchivedLocationRow key={location.id} location={location} />
              ))}
            </ListCard>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBookingRequests } from '@/api/bookings';
import { LocationSwitcher } from '@/components/garage/location-switcher';
import { ListCard } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { colors, spacing } from '@/constants/theme';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { RequestButtons } from './request-buttons';
import { RequestRow } from './request-row';

const NO_REQUESTS = {
  icon: 'calendar-check',
  color: colors.success,
  title: 'No requests waiting',
  message: 'When a customer asks for a time, you can answer here.',
} as const;

export function RequestsScreen(): ReactElement {
  const query = useBookingRequests(useSelectedLocation()?.id);
  return (
    <Screen header={<ScreenHeader title="Booking requests" subtitle={<LocationSwitcher />} />}>
      <PagedList
        query={query}
        shape="cards"
        emptyState={NO_REQUESTS}
        renderItem={(booking) => (
          <ListCard>
            <View style={styles.request}>
              <RequestRow booking={booking} />
              <Row gap="sm">
                <RequestButtons booking={booking} isCompact />
              </Row>
            </View>
          </ListCard>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  request: { paddingBottom: spacing.md },
});

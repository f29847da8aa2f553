import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDirectoryLocation, useReviews } from '@/api/directory';
import { ReviewCard } from '@/components/reviews/review-card';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { PagedList } from '@/components/ui/paged-list';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { colors } from '@/constants/theme';
import { GarageOverview } from './garage-overview';

const NO_REVIEWS = {
  icon: 'star',
  color: colors.warning,
  title: 'No reviews yet',
  message: 'Customers can rate a job once they have their vehicle back.',
} as const;

export function GarageDetailScreen({
  route,
}: StaticScreenProps<{ locationId: string }>): ReactElement {
  const { locationId } = route.params;
  const navigation = useNavigation();
  const query = useDirectoryLocation(locationId);
  const reviewsQuery = useReviews(locationId);
  const header = (
    <ScreenHeader title={query.data?.garageName ?? 'Garage'} subtitle={query.data?.name} />
  );
  return (
    <Screen header={header}>
      <QueryState query={query} shape="cards">
        {(location) => (
          <>
            <PagedList
              query={reviewsQuery}
              shape="cards"
              header={
                <>
                  <GarageOverview location={location} />
                  <Section title="Reviews" />
                </>
              }
              emptyState={NO_REVIEWS}
              renderItem={(review) => <ReviewCard review={review} timeZone={location.timeZone} />}
            />
            <ActionBar>
              <Button
                label="Book a visit"
                icon="calendar"
                isFlexible
                onPress={() => navigation.navigate('NewBooking', { locationId })}
              />
            </ActionBar>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

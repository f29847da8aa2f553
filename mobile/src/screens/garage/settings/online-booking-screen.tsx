import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useBookingPage, useBookingPoster } from '@/api/guest-bookings';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { Chips } from '@/components/ui/chips';
import { ListRow } from '@/components/ui/list-row';
import { QrCode } from '@/components/ui/qr-code';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { useCurrentGarage } from '@/context/account-context';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { copyText } from '@/platform/clipboard';

function BookingLink({ locationId }: { locationId: string }): ReactElement {
  const navigation = useNavigation();
  const query = useBookingPage(locationId);
  const { printFile, shareFile } = useBookingPoster(locationId);
  return (
    <QueryState query={query} shape="scene">
      {({ url }) => (
        <>
          <ScrollContent>
            <Card>
              <Text isCentered>
                Put this link on your website. Customers ask for a time without an account, and you
                accept each request.
              </Text>
              <QrCode url={url} label="QR code of the booking link" />
              <Text variant="caption" isCentered selectable>
                {url}
              </Text>
            </Card>
            <ListCard>
              <ListRow
                title="Print the QR code"
                subtitle="A poster for your counter or door"
                leading={<IconTile icon="print" />}
                onPress={printFile}
              />
              <ListRow
                title="Save the poster"
                subtitle="As a PDF"
                leading={<IconTile icon="file-arrow-down" />}
                onPress={shareFile}
              />
              <ListRow
                title="Open the page"
                subtitle="See what customers see"
                leading={<IconTile icon="eye" />}
                onPress={() => navigation.navigate('BookingPage', { locationId })}
              />
            </ListCard>
          </ScrollContent>
          <ActionBar>
            <Button
              label="Copy link"
              icon="copy"
              isFlexible
              onPress={() => copyText('Link', url)}
            />
          </ActionBar>
        </>
      )}
    </QueryState>
  );
}

export function OnlineBookingScreen(): ReactElement {
  const { name, locations } = useCurrentGarage();
  const initialLocation = useSelectedLocation() ?? locations[0];
  const [locationId, setLocationId] = useState(initialLocation?.id ?? '');
  const header = (
    <ScreenHeader title="Online booking" subtitle={name}>
      {locations.length > 1 && (
        <Chips
          label="Location"
          options={locations.map((location) => ({ value: location.id, label: location.name }))}
          value={locationId}
          onChange={setLocationId}
        />
      )}
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <BookingLink locationId={locationId} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { DirectoryLocation } from '@/api/schema.generated';
import { CallButton } from '@/components/locations/call-button';
import { GarageLogo } from '@/components/locations/garage-logo';
import { AmountText } from '@/components/money/amount-text';
import { Card, ListCard } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { formatPhone } from '@/lib/phone';
import { getWorkIcon } from '@/lib/work-icons';
import { DirectionsButton } from './directions-button';
import { formatAddress } from './directory-messages';
import { GarageRow, GarageStatusRow } from './garage-row';
import { OpeningHoursCard } from './opening-hours-card';
import { describePriceTax, formatServiceDetails } from './service-messages';
import { useOpenGarage } from './use-open-garage';

interface LocationProps {
  location: DirectoryLocation;
}

function ContactCard({ location }: LocationProps): ReactElement {
  const { phone } = location;
  return (
    <Card>
      <Row align="flex-start">
        <GarageLogo name={location.garageName} logo={location.logo} />
        <Column gap="none" isFlexible>
          <Text variant="label" selectable>
            {formatAddress(location)}
          </Text>
          {phone !== null && (
            <Text variant="caption" selectable>
              {formatPhone(phone)}
            </Text>
          )}
        </Column>
      </Row>
      <GarageStatusRow location={location} />
      <Row gap="sm">
        <CallButton phone={phone} isFlexible />
        <DirectionsButton location={location} variant="secondary" isCompact />
      </Row>
    </Card>
  );
}

function ServicesCard({ location }: LocationProps): ReactElement {
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <ListCard>
      {location.services.map((service) => (
        <ListRow
          key={service.id}
          title={service.name}
          subtitle={formatServiceDetails(service)}
          leading={!isNarrowWindow && <IconTile icon={getWorkIcon(service.name)} />}
          trailing={
            <AmountText amount={service.price} currency={location.currency} variant="label" />
          }
          onPress={() =>
            navigation.navigate('NewBooking', { locationId: location.id, serviceId: service.id })
          }
        />
      ))}
      {location.services.length === 0 && (
        <ListRow title="No price list yet" subtitle="Book a visit and describe what you need." />
      )}
    </ListCard>
  );
}

export function GarageOverview({ location }: LocationProps): ReactElement {
  const openGarage = useOpenGarage();
  return (
    <>
      <ContactCard location={location} />
      <Section title="Services" subtitle={describePriceTax(location)}>
        <ServicesCard location={location} />
      </Section>
      <Section title="Opening hours">
        <OpeningHoursCard location={location} />
      </Section>
      {location.otherLocations.length > 0 && (
        <Section title="Other locations">
          <ListCard>
            {location.otherLocations.map((otherLocation) => (
              // Omits the distance, because a row labels it as relative to the user's position.
              <GarageRow
                key={otherLocation.id}
                location={{ ...otherLocation, distanceKm: null }}
                title={otherLocation.name}
                onSelect={openGarage}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

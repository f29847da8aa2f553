import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { formatQuantity } from '@/lib/money';
import { formatCount, joinDetails } from '@/lib/text';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { name, currency, taxRatePct, paymentTermsDays } = useCurrentGarage();
  const paymentTerms =
    paymentTermsDays === 0 ? 'due on receipt' : `due in ${formatCount(paymentTermsDays, 'day')}`;
  return (
    <Screen header={<ScreenHeader title="Settings" subtitle={name} />}>
      <ScrollContent>
        <ListCard>
          <ListRow
            title="Business details"
            subtitle={joinDetails(currency, `tax ${formatQuantity(taxRatePct)}%`, paymentTerms)}
            leading={<IconTile icon="building" color={colors.cyan} />}
            onPress={() => navigation.navigate('BusinessDetails')}
          />
          <ListRow
            title="Services and prices"
            subtitle="The work that you offer, with its rates"
            leading={<IconTile icon="wrench" />}
            onPress={() => navigation.navigate('Services')}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}

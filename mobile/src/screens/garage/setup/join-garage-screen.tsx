import type { ReactElement } from 'react';
import { TabHeader } from '@/components/account/tab-header';
import { JoinGarageRow } from '@/components/staff/join-garage-row';
import { ListCard } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StateMessage } from '@/components/ui/state-message';
import { BayScene } from '@/components/vehicles/bay-scene';

/** The home screen of a garage account without a garage, while garage sign-up is closed. */
export function JoinGarageScreen(): ReactElement {
  return (
    <Screen header={<TabHeader title="Join your garage" />}>
      <ScrollContent>
        <Column>
          <StateMessage
            drawing={<BayScene />}
            title="By invite only"
            message="New garages can’t sign up at the moment. If yours already uses Baylight, ask its admin to invite you."
          />
          <ListCard>
            <JoinGarageRow />
          </ListCard>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

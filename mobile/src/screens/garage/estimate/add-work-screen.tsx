import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useJob } from '@/api/jobs';
import { AmountRow } from '@/components/money/totals-summary';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { useSearch } from '@/hooks/use-search';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import { SendEstimateButtons } from './send-estimate-buttons';
import { WorkCatalog } from './work-catalog';

export function AddWorkScreen({ route }: StaticScreenProps<{ jobId: string }>): ReactElement {
  const { jobId } = route.params;
  const navigation = useNavigation();
  const query = useJob(jobId);
  const { searchText, setSearchText, search } = useSearch();

  function openJobCard(): void {
    navigation.dispatch(StackActions.popTo('JobCard', { jobId }));
  }

  const header = (
    <ScreenHeader
      title="Add work"
      subtitle={query.data && joinDetails(query.data.number, formatVehicleName(query.data.vehicle))}
    >
      <SearchField placeholder="Service, part or SKU" value={searchText} onChange={setSearchText} />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <QueryState query={query}>
        {(job) => (
          <>
            <WorkCatalog job={job} search={search} />
            <ActionBar
              summary={
                <AmountRow
                  label="Total with tax"
                  amount={job.totals.total}
                  currency={job.currency}
                  isEmphasized
                />
              }
            >
              <Button
                label="Done"
                variant="secondary"
                isFlexible={!job.canSendEstimate}
                onPress={openJobCard}
              />
              <SendEstimateButtons job={job} onSent={openJobCard} />
            </ActionBar>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

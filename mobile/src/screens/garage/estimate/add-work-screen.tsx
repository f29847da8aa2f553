import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useJob } from '@/api/jobs';
import type { Job } from '@/api/schema.generated';
import { AmountRow } from '@/components/money/totals-summary';
import { getEstimateNoun } from '@/components/quotes/quote-messages';
import { isAcceptable } from '@/components/quotes/quote-rules';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { useSearch } from '@/hooks/use-search';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import { ScanLineButton } from './scan-line-button';
import { useEstimateSending } from './use-estimate-sending';
import { WorkCatalog } from './work-catalog';

function AddWorkActionBar({ job, onDone }: { job: Job; onDone: () => void }): ReactElement {
  const { sendWithoutNote, openNoteSheet, noteSheet } = useEstimateSending(job, onDone);
  const canSend = job.canSendEstimate && isAcceptable(job.quote);
  return (
    <ActionBar
      summary={
        <AmountRow
          label={job.totals.isTaxExempt ? 'Total, tax exempt' : 'Total with tax'}
          amount={job.totals.total}
          currency={job.currency}
          isEmphasized
        />
      }
    >
      <Button label="Done" variant="secondary" isFlexible={!canSend} onPress={onDone} />
      {canSend && (
        <>
          <IconButton
            icon="message-square"
            label="Send with a note"
            shape="square"
            onPress={openNoteSheet}
          />
          <Button label={`Send ${getEstimateNoun(job)}`} isFlexible onPress={sendWithoutNote} />
        </>
      )}
      {noteSheet}
    </ActionBar>
  );
}

export function AddWorkScreen({
  route,
}: StaticScreenProps<{ jobId: string; groupId?: string }>): ReactElement {
  const { jobId } = route.params;
  const navigation = useNavigation();
  const query = useJob(jobId);
  const { searchText, setSearchText, search } = useSearch();
  const [groupId, setGroupId] = useState(route.params.groupId);
  const [isUsed, setIsUsed] = useState(false);
  const group = query.data?.groups.find(({ id }) => id === groupId);
  const jobLabel =
    query.data && joinDetails(query.data.number, formatVehicleName(query.data.vehicle));

  function openJobCard(): void {
    navigation.dispatch(StackActions.popTo('JobCard', { jobId }));
  }

  const scanButton = query.data && (
    <ScanLineButton job={query.data} groupId={group?.id} isUsed={isUsed} onSearch={setSearchText} />
  );
  const header = (
    <ScreenHeader title="Add work" subtitle={group ? `To ${group.title}` : jobLabel}>
      <SearchField
        placeholder="Service, part or SKU"
        value={searchText}
        onChange={setSearchText}
        accessory={scanButton}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <QueryState query={query}>
        {(job) => (
          <>
            <WorkCatalog
              job={job}
              search={search}
              group={group}
              onGroupChange={setGroupId}
              isUsed={isUsed}
              onIsUsedChange={setIsUsed}
            />
            <AddWorkActionBar job={job} onDone={openJobCard} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

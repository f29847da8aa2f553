import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Job, LineGroup } from '@/api/schema.generated';
import { listGroupLines } from '@/components/money/work-rules';
import { getEstimateNoun } from '@/components/quotes/quote-messages';
import { isAcceptable } from '@/components/quotes/quote-rules';
import { Banner } from '@/components/ui/banner';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { VirtualizedContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { colors } from '@/constants/theme';
import { useCanBill } from '@/context/account-context';
import { useIncrementalItems } from '@/hooks/use-incremental-items';
import { localizeSpelling } from '@/lib/spelling';
import { EstimateHistory } from '../estimate/estimate-history';
import { LineGroupCard } from '../estimate/line-group-card';
import { useEstimateSending } from '../estimate/use-estimate-sending';
import { useWorkSheets } from '../estimate/use-work-sheets';
import { DeclinedWorkSuggestions, MissingPartsBanner } from '../estimate/work-suggestions';
import { WorkTotalsCard } from '../estimate/work-totals-card';
import { JobOrdersSection } from '../orders/job-orders-section';
import { JobDeposits } from '../payments/job-deposits';
import { QuoteOverview } from '../quotes/quote-overview';
import { WorkTimeCard } from '../time/job-time-card';
import { JobInvoiceCard } from './job-invoice-card';
import { getNextAction, isEstimateAction } from './next-action';
import { RecordPaymentButton } from './record-payment-button';
import { WorkOverview } from './work-overview';

interface WorkTabProps {
  job: Job;
  onCreateInvoice: () => Promise<void>;
  onInvoiceAndCollect: () => Promise<void>;
  onRecordPayment: () => void;
}

export function WorkTab({
  job,
  onCreateInvoice,
  onInvoiceAndCollect,
  onRecordPayment,
}: WorkTabProps): ReactElement {
  const navigation = useNavigation();
  const canBill = useCanBill();
  const nextAction = getNextAction(job, canBill);
  const { openNoteSheet, noteSheet } = useEstimateSending(job);
  const { openLineSheet, openGroupMenu, workSheets } = useWorkSheets(job);
  const getRowCount = ({ id }: LineGroup): number => 1 + listGroupLines(job.lineItems, id).length;
  const activeGroups = useIncrementalItems(
    job.groups.filter((group) => group.status !== 'declined'),
    getRowCount,
  );
  const declinedGroups = useIncrementalItems(
    job.groups.filter((group) => group.status === 'declined'),
    getRowCount,
  );
  const hasTotals =
    activeGroups.length > 0 ||
    job.lineItems.some((line) => line.kind === 'discount' && line.groupId === null);
  const isEmpty = !hasTotals && declinedGroups.length === 0;
  const isActive = job.quote ? isAcceptable(job.quote) : job.isOpen;
  const addWorkAction: ButtonProps = {
    label: 'Add work',
    icon: 'plus',
    variant: 'tinted',
    onPress: () => navigation.navigate('AddWork', { jobId: job.id }),
  };
  const secondaryActions = [
    !job.invoice && job.quote?.status !== 'lost' && !isEstimateAction(nextAction) && addWorkAction,
    job.canSendEstimate &&
      isEstimateAction(nextAction) && { label: 'Send with a note', onPress: openNoteSheet },
    canBill &&
      job.canCreateInvoice &&
      nextAction !== 'createInvoice' && { label: 'Create invoice', onPress: onCreateInvoice },
  ].filter((action) => action !== false);

  function renderGroup(group: LineGroup): ReactElement {
    return (
      <LineGroupCard
        key={group.id}
        job={job}
        group={group}
        onOpenMenu={openGroupMenu}
        onEditLine={openLineSheet}
      />
    );
  }

  const header = (
    <>
      {job.quote ? <QuoteOverview job={job} quote={job.quote} /> : <WorkOverview job={job} />}
      {!job.quote && <WorkTimeCard job={job} />}
      {job.invoice && <JobInvoiceCard invoice={job.invoice} currency={job.currency} />}
      {canBill && job.invoice && job.invoice.balance > 0 && nextAction !== 'recordPayment' && (
        <Row>
          <RecordPaymentButton variant="tinted" onPress={onRecordPayment} />
        </Row>
      )}
    </>
  );
  const footer = (
    <>
      {isEmpty && (
        <StateMessage
          drawing={<VehicleDrawing vehicle={job.vehicle} width={200} />}
          title="No work added yet"
          message={
            job.isOpen || job.quote
              ? localizeSpelling(`Add labour and parts to build the ${getEstimateNoun(job)}.`)
              : 'You can still add work to bill for this visit.'
          }
          action={addWorkAction}
        />
      )}
      {hasTotals && <WorkTotalsCard job={job} onEditLine={openLineSheet} />}
      {job.canSendEstimate && <MissingPartsBanner job={job} />}
      {job.invoice && (
        <Text variant="caption" isCentered>
          Locked until an admin voids the invoice.
        </Text>
      )}
      {!isEmpty && secondaryActions.length > 0 && (
        <Row gap="sm">
          {secondaryActions.map((action) => (
            <Button key={action.label} variant="secondary" {...action} isCompact isFlexible />
          ))}
        </Row>
      )}
      {canBill && job.canCreateInvoice && nextAction === 'moveStage' && (
        <Button
          label="Invoice and collect"
          icon="credit-card"
          variant="secondary"
          isCompact
          onPress={onInvoiceAndCollect}
        />
      )}
      {job.partOrders.length > 0 && <JobOrdersSection key={job.id} jobId={job.id} />}
      <JobDeposits job={job} />
      {isActive && !job.invoice && <DeclinedWorkSuggestions job={job} />}
      {job.lineItems.some((line) => line.status === 'declined' && line.isUsed) && (
        <Banner
          icon="package"
          color={colors.warning}
          message="Parts were taken for declined work. Return the ones that go back on the shelf."
        />
      )}
      {declinedGroups.length > 0 && (
        <Section title="Declined work">{declinedGroups.map(renderGroup)}</Section>
      )}
      {job.estimates.length > 0 && (
        <EstimateHistory
          job={job}
          hasReviseAction={job.canReviseEstimate && isActive && nextAction !== 'reviseEstimate'}
        />
      )}
    </>
  );
  return (
    <>
      <VirtualizedContent
        header={header}
        items={activeGroups}
        renderItem={renderGroup}
        footer={footer}
      />
      {noteSheet}
      {workSheets}
    </>
  );
}

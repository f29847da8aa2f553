import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Job, LineItem } from '@/api/schema.generated';
import { TotalsSummary } from '@/components/money/totals-summary';
import { Banner } from '@/components/ui/banner';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { EstimateHistory } from '../estimate/estimate-history';
import { LineItemRow } from '../estimate/line-item-row';
import { DeclinedWorkOffers, MissingPartsBanner } from '../estimate/work-suggestions';
import { CreateInvoiceButton } from './create-invoice-button';
import { JobInvoiceCard } from './job-invoice-card';
import { getNextAction } from './next-action';
import { RecordPaymentButton } from './record-payment-button';

interface WorkTabProps {
  job: Job;
  onRecordPayment: () => void;
}

export function WorkTab({ job, onRecordPayment }: WorkTabProps): ReactElement {
  const navigation = useNavigation();
  const nextAction = getNextAction(job);
  const activeLines = job.lineItems.filter((line) => line.status !== 'declined');
  const declinedLines = job.lineItems.filter((line) => line.status === 'declined');
  const addWorkAction: ButtonProps = {
    label: 'Add work',
    icon: 'plus',
    variant: 'tinted',
    onPress: () => navigation.navigate('AddWork', { jobId: job.id }),
  };
  const offers = job.isOpen && !job.invoice && <DeclinedWorkOffers job={job} />;

  function renderLine(line: LineItem): ReactElement {
    return <LineItemRow key={line.id} job={job} line={line} />;
  }

  if (job.lineItems.length === 0 && job.estimates.length === 0) {
    return (
      <>
        {offers}
        <StateMessage
          icon="screwdriver-wrench"
          title="No work added yet"
          message={
            job.isOpen
              ? 'Add labour and parts to build the estimate.'
              : 'You can still add work to bill for this visit.'
          }
          action={addWorkAction}
        />
      </>
    );
  }
  return (
    <>
      {job.invoice && <JobInvoiceCard invoice={job.invoice} currency={job.currency} />}
      {job.invoice && job.invoice.balance > 0 && nextAction !== 'recordPayment' && (
        <Row>
          <RecordPaymentButton variant="tinted" onPress={onRecordPayment} />
        </Row>
      )}
      {activeLines.length > 0 && (
        <ListCard>
          {activeLines.map(renderLine)}
          <TotalsSummary totals={job.totals} currency={job.currency} />
        </ListCard>
      )}
      {job.canSendEstimate && <MissingPartsBanner job={job} />}
      {job.invoice ? (
        <Text variant="caption" isCentered>
          Locked until an admin voids the invoice.
        </Text>
      ) : (
        <Row gap="sm">
          <Button {...addWorkAction} isCompact isFlexible />
          {job.canCreateInvoice && nextAction !== 'createInvoice' && (
            <CreateInvoiceButton jobId={job.id} variant="secondary" />
          )}
        </Row>
      )}
      {offers}
      {declinedLines.length > 0 && (
        <Section title="Declined work">
          {declinedLines.some((line) => line.isUsed) && (
            <Banner
              icon="package"
              color={colors.warning}
              message="Parts were taken for this work. Return the ones that go back on the shelf."
            />
          )}
          <ListCard>{declinedLines.map(renderLine)}</ListCard>
        </Section>
      )}
      {job.estimates.length > 0 && <EstimateHistory job={job} />}
    </>
  );
}

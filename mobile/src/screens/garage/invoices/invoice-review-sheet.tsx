import { type ReactElement, useState } from 'react';
import * as yup from 'yup';
import { useRecordDirectApproval, useWorkPreview } from '@/api/estimates';
import { useRecordResult } from '@/api/inspections';
import type { InvoiceInput } from '@/api/invoices';
import type { EstimateGroup, InspectionItem, Job, UnapprovedWork } from '@/api/schema.generated';
import { SubmitButton } from '@/components/form/submit-button';
import { useAppForm } from '@/components/form/use-app-form';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Divider } from '@/components/ui/card';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDayAndTime } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { formatCount, joinDetails } from '@/lib/text';
import { PHRASE_BY_CHANNEL } from '../estimate/estimate-messages';
import { getCurrentPreview, PreviewTotals } from '../estimate/preview-totals';
import { ResponseChannelField, responseChannelSchema } from '../estimate/response-channel-field';
import { FindingReview } from './finding-review';
import { createRepairedResult } from './finding-review-rules';
import { type WorkDecision, WorkDecisionCard } from './work-decision-card';

interface InvoiceReviewSheetProps {
  job: Job;
  /** Each stays open unless it is marked as repaired. */
  findings: InspectionItem[];
  onSubmit: (input: InvoiceInput) => Promise<void>;
  onClose: () => void;
}

/** Includes the amount, so that a price change on another device resets the decision. */
function getDecisionKey({ id, additionalSubtotal }: UnapprovedWork): string {
  return `${id}:${additionalSubtotal}`;
}

/** Requires a decision for each unapproved item. Nothing is stored before the submission. */
export function InvoiceReviewSheet({
  job,
  findings,
  onSubmit,
  onClose,
}: InvoiceReviewSheetProps): ReactElement {
  const { currency, unapprovedWork } = job;
  const now = useCurrentTime();
  const recordDirectApproval = useRecordDirectApproval(job.id);
  const recordResult = useRecordResult(job.id);
  const [repairedNames, setRepairedNames] = useState<string[]>([]);
  const [decisions, setDecisions] = useState<Record<string, WorkDecision>>({});
  const undecidedCount = unapprovedWork.filter((work) => !decisions[getDecisionKey(work)]).length;
  const groupIds = unapprovedWork
    .filter((work) => decisions[getDecisionKey(work)] === 'approve')
    .map(({ id }) => id);
  const hasApproval = groupIds.length > 0;
  const query = useWorkPreview(job.id, groupIds);
  const preview = getCurrentPreview(query);
  const isBlocked = undecidedCount > 0 || preview?.lines.length === 0;
  const form = useAppForm({
    schema: yup.object({
      responseChannel: hasApproval ? responseChannelSchema : responseChannelSchema.optional(),
    }),
    defaultValues: {},
    onSubmit: async ({ responseChannel }) => {
      if (hasApproval && responseChannel) {
        await recordDirectApproval({ responseChannel, groupIds, expectedTotal: preview?.total });
      }
      for (const finding of findings.filter(({ name }) => repairedNames.includes(name))) {
        await recordResult(createRepairedResult(finding));
      }
      await onSubmit({ shouldOmitUnapprovedLines: true, expectedJobTotal: job.totals.total });
    },
  });

  function storeDecision(work: UnapprovedWork, decision: WorkDecision): void {
    setDecisions({ ...decisions, [getDecisionKey(work)]: decision });
    form.clearErrors();
  }

  function formatSubmitLabel(): string {
    if (undecidedCount > 0) {
      return `Decide on ${formatCount(undecidedCount, 'item')} to continue`;
    }
    return isBlocked
      ? 'Nothing to invoice'
      : joinDetails('Issue invoice', preview && formatMoney(preview.total, currency));
  }

  function formatApproval({ id, isPreviouslyApproved }: EstimateGroup): string {
    if (!isPreviouslyApproved) {
      return 'Approved now';
    }
    const approval = job.groups.find((group) => group.id === id)?.approval;
    return approval
      ? joinDetails(
          `Approved ${PHRASE_BY_CHANNEL[approval.channel]}`,
          formatDayAndTime(approval.at, job.timeZone, now),
        )
      : 'Approved';
  }

  return (
    <BottomSheet
      title="Create invoice"
      onClose={onClose}
      footer={
        <>
          {hasApproval && undecidedCount === 0 && (
            <>
              <Divider />
              <ResponseChannelField control={form.control} name="responseChannel" />
            </>
          )}
          <SubmitButton
            form={form}
            submitLabel={formatSubmitLabel()}
            submitVariant={isBlocked ? 'secondary' : 'primary'}
            isSubmitDisabled={isBlocked || !preview}
          />
        </>
      }
    >
      {unapprovedWork.map((work) => (
        <WorkDecisionCard
          key={work.id}
          job={job}
          work={work}
          decision={decisions[getDecisionKey(work)]}
          onChange={(decision) => storeDecision(work, decision)}
        />
      ))}
      {findings.length > 0 && (
        <FindingReview
          findings={findings}
          repairedNames={repairedNames}
          onChange={setRepairedNames}
        />
      )}
      <PreviewTotals
        query={query}
        currency={currency}
        listEntries={({ groups }) =>
          groups.map((group) => ({
            id: group.id,
            title: group.title,
            subtitle: formatApproval(group),
            amount: group.subtotal,
          }))
        }
      />
    </BottomSheet>
  );
}

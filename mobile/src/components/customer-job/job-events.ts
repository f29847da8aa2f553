import type { CustomerJob, EstimateSummary, TimelineEvent } from '@/api/schema.generated';
import type { TimelineEntry } from '@/components/ui/timeline';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { colors } from '@/constants/theme';
import { formatMoney } from '@/lib/money';
import { getFirstName, joinDetails } from '@/lib/text';

export type JobEvent = Omit<TimelineEntry, 'timeLabel'> & { at: string };

/** A share link's events have no `note`. */
type StageEvent = Omit<TimelineEvent, 'note'> & Partial<Pick<TimelineEvent, 'note'>>;

export function convertStageEvent({ id, stage, at, note }: StageEvent): JobEvent {
  const { color, label } = STAGE_APPEARANCE[stage];
  return { id, at, color, title: label, detail: note };
}

function describeResponse({ responseChannel, respondedByName }: EstimateSummary): string | null {
  const staffName = getFirstName(respondedByName ?? '');
  const textByChannel = {
    app: 'In the app',
    link: 'Through the tracking link',
    phone: `By phone, recorded by ${staffName}`,
    in_person: `In person, recorded by ${staffName}`,
  };
  return responseChannel && textByChannel[responseChannel];
}

function createResponseEvent(estimate: EstimateSummary, at: string, currency: string): JobEvent {
  const { total, additionalTotal } = estimate.partialApproval ?? estimate;
  const amountText =
    estimate.previouslyApprovedTotal > 0
      ? `${formatMoney(additionalTotal, currency)} extra`
      : formatMoney(total, currency);
  const isApproved = estimate.status === 'approved';
  return {
    id: `${estimate.id}-response`,
    at,
    color: isApproved ? colors.success : colors.danger,
    title: `You ${isApproved ? 'approved' : 'declined'} ${amountText}`,
    detail: describeResponse(estimate),
  };
}

function createVersionEvent(estimate: EstimateSummary, currency: string): JobEvent {
  const sentTitle = estimate.version === 1 ? 'Estimate sent' : 'Updated estimate sent';
  return {
    id: estimate.id,
    at: estimate.sentAt,
    color: colors.warning,
    title: estimate.isNotified ? sentTitle : 'Estimate corrected',
    detail: joinDetails(
      formatMoney(estimate.total, currency),
      estimate.status === 'superseded' && 'changed later',
      estimate.status === 'withdrawn' && 'withdrawn',
    ),
  };
}

/**
 * Consecutive unsent versions yield one event: the answer to the last one, or else that version. A
 * withdrawn one yields none.
 */
function listEstimateEvents(
  estimate: EstimateSummary,
  nextVersion: EstimateSummary | undefined,
  currency: string,
): JobEvent[] {
  const { isNotified, respondedAt, status } = estimate;
  const isLastCorrection =
    respondedAt === null && status !== 'withdrawn' && nextVersion?.isNotified !== false;
  return [
    ...(respondedAt === null ? [] : [createResponseEvent(estimate, respondedAt, currency)]),
    ...(isNotified || isLastCorrection ? [createVersionEvent(estimate, currency)] : []),
  ];
}

export function listJobEvents(
  { timeline, estimateSummaries: estimates, currency }: CustomerJob,
  onOpenEstimate: (estimateId: string) => void,
): JobEvent[] {
  // "Estimate sent" replaces the move to `awaiting_approval` that it causes.
  const stageEvents = timeline.filter(
    ({ stage, note }) => stage !== 'awaiting_approval' || note !== null || estimates.length === 0,
  );
  return [
    ...stageEvents.map(convertStageEvent),
    ...estimates.flatMap((estimate, index) =>
      listEstimateEvents(estimate, estimates[index - 1], currency).map((event) => ({
        ...event,
        onPress: () => onOpenEstimate(estimate.id),
      })),
    ),
  ];
}

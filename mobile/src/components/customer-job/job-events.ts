import type { CustomerJob, Estimate, TimelineEvent } from '@/api/schema.generated';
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

function describeResponse({ responseChannel, respondedByName }: Estimate): string | null {
  const staffName = getFirstName(respondedByName ?? '');
  const textByChannel = {
    app: 'In the app',
    link: 'Through the tracking link',
    phone: `By phone, recorded by ${staffName}`,
    in_person: `In person, recorded by ${staffName}`,
  };
  return responseChannel && textByChannel[responseChannel];
}

function listEstimateEvents(estimate: Estimate, currency: string): JobEvent[] {
  const { id, status, respondedAt, partialApproval } = estimate;
  const sentEvent = {
    id,
    at: estimate.sentAt,
    color: colors.warning,
    title: estimate.version === 1 ? 'Estimate sent' : 'Updated estimate sent',
    detail: joinDetails(
      formatMoney(estimate.total, currency),
      status === 'superseded' || status === 'withdrawn' ? 'no longer applies' : estimate.note,
    ),
  };
  if (respondedAt === null) {
    return [sentEvent];
  }
  const approvalTitle = partialApproval ? 'Estimate approved in part' : 'Estimate approved';
  const responseEvent = {
    id: `${id}-response`,
    at: respondedAt,
    color: status === 'approved' ? colors.success : colors.danger,
    title: status === 'approved' ? approvalTitle : 'Estimate declined',
    detail: joinDetails(
      partialApproval && formatMoney(partialApproval.total, currency),
      describeResponse(estimate),
    ),
  };
  return [responseEvent, sentEvent];
}

export function listJobEvents({ timeline, estimates, currency }: CustomerJob): JobEvent[] {
  // "Estimate sent" replaces the move to `awaiting_approval` that it causes.
  const stageEvents = timeline.filter(
    ({ stage, note }) => stage !== 'awaiting_approval' || note !== null || estimates.length === 0,
  );
  return [
    ...stageEvents.map(convertStageEvent),
    ...estimates.flatMap((estimate) => listEstimateEvents(estimate, currency)),
  ];
}

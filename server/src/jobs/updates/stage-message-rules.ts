import { localizeSpelling } from '../../common/spelling.js';
import type { SmsPart } from '../../notifications/sms-rules.js';
import type { Stage } from '../stage-rules.js';

const STAGE_DESCRIPTIONS: Record<Stage, string> = {
  received: 'has been received',
  inspection: 'is in inspection',
  awaiting_approval: 'is awaiting approval',
  in_progress: 'is in progress',
  quality_check: 'is in quality check',
  ready: 'is ready for pickup',
  delivered: 'has been delivered',
  cancelled: 'has been cancelled',
};

/**
 * `job.stage` is the stage before the move. A correction has an SMS when that stage had one, whether
 * or not the new `stage` is in `smsStages`. `awaiting_approval` always has one.
 */
export function createStageMessage(
  job: { number: string; stage: Stage },
  { stage, isCorrection }: { stage: Stage; isCorrection?: boolean },
  { smsStages, countryCode }: { smsStages: Stage[]; countryCode: string },
): { text: string; smsText: string | SmsPart[] | null } {
  const enabledStages = ['awaiting_approval', ...smsStages];
  const status = `${job.number} ${localizeSpelling(STAGE_DESCRIPTIONS[stage], countryCode)}.`;
  const summary = `Job ${status}`;
  if (!isCorrection) {
    return { text: summary, smsText: enabledStages.includes(stage) ? summary : null };
  }
  const detail = ' to our earlier message';
  const text = `Correction${detail}: job ${status}`;
  if (enabledStages.includes(job.stage)) {
    return { text, smsText: ['Correction', { detail }, `: job ${status}`] };
  }
  return { text, smsText: stage === 'awaiting_approval' ? summary : null };
}

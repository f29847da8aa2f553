import type { SmsStage } from '@/api/schema.generated';
import { localizeSpelling } from '@/lib/spelling';

interface SmsPreset {
  title: string;
  subtitle: string;
  stages: SmsStage[];
}

/** Omits `awaiting_approval`, which always sends an SMS. */
export const SMS_STAGES: SmsStage[] = [
  'received',
  'inspection',
  'in_progress',
  'quality_check',
  'ready',
  'delivered',
  'cancelled',
];

export const SMS_PRESETS: SmsPreset[] = [
  { title: 'Every stage', subtitle: 'A text each time the job moves', stages: SMS_STAGES },
  {
    title: 'Key updates',
    subtitle: localizeSpelling('Received, ready and cancelled'),
    stages: ['received', 'ready', 'cancelled'],
  },
];

/** Returns undefined for a custom selection. */
export function findSmsPreset(smsStages: SmsStage[]): SmsPreset | undefined {
  return SMS_PRESETS.find(({ stages }) =>
    SMS_STAGES.every((stage) => stages.includes(stage) === smsStages.includes(stage)),
  );
}

import type { Stage } from '@/api/schema.generated';
import { localizeSpelling } from '@/lib/spelling';
import type { SolidIconName } from './icon-names';
import { colors } from './theme';

interface StageAppearance {
  label: string;
  /** The customer-facing label. */
  headline: string;
  color: string;
  icon: SolidIconName;
}

export const STAGE_APPEARANCE: Record<Stage, StageAppearance> = {
  received: {
    label: 'Received',
    headline: 'Checked in',
    color: colors.cyan,
    icon: 'key',
  },
  inspection: {
    label: 'Inspection',
    headline: 'Being inspected',
    color: colors.violet,
    icon: 'magnifying-glass',
  },
  awaiting_approval: {
    label: 'Awaiting approval',
    headline: 'Waiting for your approval',
    color: colors.warning,
    icon: 'file-signature',
  },
  in_progress: {
    label: 'In progress',
    headline: 'Repair in progress',
    color: colors.accent,
    icon: 'wrench',
  },
  quality_check: {
    label: 'Quality check',
    headline: 'Nearly ready',
    color: colors.blue,
    icon: 'clipboard-check',
  },
  ready: {
    label: 'Ready',
    headline: 'Ready for pickup',
    color: colors.success,
    icon: 'flag-checkered',
  },
  delivered: {
    label: 'Delivered',
    headline: 'Back with you',
    color: colors.textMuted,
    icon: 'car',
  },
  cancelled: {
    label: localizeSpelling('Cancelled'),
    headline: localizeSpelling('This repair was cancelled'),
    color: colors.danger,
    icon: 'ban',
  },
};

/** The steps of the stepper and the progress bar. */
export const PROGRESS_STAGES: Stage[] = [
  'received',
  'inspection',
  'awaiting_approval',
  'in_progress',
  'quality_check',
  'ready',
  'delivered',
];

export const OPEN_STAGES = PROGRESS_STAGES.filter((stage) => stage !== 'delivered');

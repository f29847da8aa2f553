import type { ReactElement } from 'react';
import type { UnreachableReason } from '@/api/schema.generated';
import { Banner } from '@/components/ui/banner';
import { colors } from '@/constants/theme';

const MESSAGE_BY_REASON: Record<UnreachableReason, string> = {
  no_phone: 'This customer gets no updates: you have no mobile number for them.',
  landline: 'This number is a landline, so texts may not arrive. Call, or ask for a mobile number.',
  sms_refused: 'This customer gets no updates: their texts are switched off.',
  sms_blocked:
    'This customer gets no updates: they replied STOP. They can reply START to get texts again.',
  phone_unconfirmed: 'This customer gets no updates: their number isn’t confirmed.',
  sms_failed: 'Your last text to this customer didn’t go through.',
};

export function UnreachableBanner({
  reason,
}: {
  reason: UnreachableReason | null;
}): ReactElement | null {
  return (
    reason && <Banner icon="bell-off" color={colors.warning} message={MESSAGE_BY_REASON[reason]} />
  );
}

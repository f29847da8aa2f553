import type { MergePreview, MergeSource } from '@/api/schema.generated';
import type { SolidIconName } from '@/constants/icon-names';
import { colors } from '@/constants/theme';
import { formatPhone } from '@/lib/phone';
import { formatCount } from '@/lib/text';

export interface MergeEffect {
  icon: SolidIconName;
  color?: string;
  title: string;
  subtitle: string | null;
}

export function describeRecords({ vehicleCount, jobCount }: MergeSource): string {
  return `${formatCount(vehicleCount, 'vehicle')} and ${formatCount(jobCount, 'job')}`;
}

export function listAccessEffects({ accessGrant, revokedPhone }: MergePreview): MergeEffect[] {
  const effects: (MergeEffect | false)[] = [
    accessGrant
      ? {
          icon: 'eye',
          color: colors.warning,
          title: `${accessGrant.accountName} gains access`,
          subtitle: `Their app will also show everything of ${accessGrant.source.name}: ${describeRecords(accessGrant.source)}, with invoices and messages.`,
        }
      : {
          icon: 'lock',
          title: 'Nobody gains access',
          subtitle: 'No app account sees more than it does now.',
        },
    accessGrant?.isPhoneConfirmed === false && {
      icon: 'triangle-exclamation',
      color: colors.danger,
      title: 'Their number isn’t confirmed',
      subtitle: 'Anyone can type a name and number. Merge only if you know it’s them.',
    },
    revokedPhone !== null && {
      icon: 'link-slash',
      title: `Links sent to ${formatPhone(revokedPhone)} stop working`,
      subtitle: 'Open jobs get a new link.',
    },
  ];
  return effects.filter((effect) => effect !== false);
}

export function listRecordEffects({ result, mergedPlates }: MergePreview): MergeEffect[] {
  const effects: (MergeEffect | false)[] = [
    result.phone !== null && {
      icon: 'mobile-screen',
      title: formatPhone(result.phone),
      subtitle: result.alternatePhone && `Other phone: ${formatPhone(result.alternatePhone)}`,
    },
    result.isSmsRefused && {
      icon: 'comment-slash',
      title: 'SMS stays off',
      subtitle: 'They asked not to get texts.',
    },
    result.isTaxExempt && {
      icon: 'percent',
      title: 'Tax exempt',
      subtitle: 'New work on all their vehicles has no tax.',
    },
    mergedPlates.length > 0 && {
      icon: 'car',
      title: mergedPlates.join(', '),
      subtitle: 'On both records. The histories are joined.',
    },
    {
      icon: 'folder-open',
      title: 'Jobs, bookings and messages are kept',
      subtitle: 'Details that differ go into the internal note.',
    },
  ];
  return effects.filter((effect) => effect !== false);
}

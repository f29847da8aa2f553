import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useUpdateJob } from '@/api/jobs';
import type { Job } from '@/api/schema.generated';
import { AssignMechanicSheet } from '@/components/jobs/assign-mechanic-sheet';
import { formatAssignment } from '@/components/jobs/job-messages';
import { isPastPromisedTime } from '@/components/jobs/job-rules';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, maxFontScales, sizes, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/context/account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useHasColleagues } from '@/hooks/use-has-colleagues';

/** Shows the mechanic and due time. A mechanic's press assigns an unassigned `job` to them. */
export function AssignmentButton({ job }: { job: Job }): ReactElement | null {
  const now = useCurrentTime();
  const { staff } = useCurrentUser();
  const updateJob = useUpdateJob(job.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isUnassigned = useHasColleagues() && job.isOpen && job.mechanicId === null;
  const isSelfAssignment = isUnassigned && staff?.role === 'mechanic';
  const { runAction, isPending } = useAsyncAction(() =>
    isSelfAssignment ? updateJob({ mechanicId: staff.id }) : setIsSheetOpen(true),
  );
  const assignmentText = formatAssignment(job, now);

  if (!isUnassigned && assignmentText === '') {
    return null;
  }
  return (
    <>
      <Touchable
        accessibilityHint="Changes the mechanic"
        disabled={isPending}
        onPress={runAction}
        style={styles.button}
      >
        <Text
          variant="caption"
          color={isPastPromisedTime(job, now) ? colors.danger : colors.textMuted}
          maxFontSizeMultiplier={maxFontScales.header}
        >
          {isUnassigned && (
            <Text
              variant="captionStrong"
              color={colors.accent}
              maxFontSizeMultiplier={maxFontScales.header}
            >
              {isSelfAssignment ? 'Assign to me' : 'Assign'}
            </Text>
          )}
          {isUnassigned && assignmentText !== '' && ' · '}
          {assignmentText}
        </Text>
      </Touchable>
      {isSheetOpen && <AssignMechanicSheet job={job} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full touch target within the height of a badge.
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

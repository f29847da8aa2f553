import { useNavigation } from '@react-navigation/native';
import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { useDeleteLineGroup, useUpdateLineGroup } from '@/api/line-groups';
import { useRestoreDeclinedLine } from '@/api/line-items';
import type { Job, LineGroup } from '@/api/schema.generated';
import { MechanicSheet } from '@/components/jobs/assign-mechanic-sheet';
import { listGroupLines } from '@/components/money/work-rules';
import { getRecordNoun } from '@/components/quotes/quote-messages';
import { type MenuEntry, MenuSheet } from '@/components/ui/menu-sheet';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { useCanBill } from '@/context/account-context';
import { useHasColleagues } from '@/hooks/use-has-colleagues';
import { localizeSpelling } from '@/lib/spelling';
import { GroupFormSheet } from './group-form-sheet';
import { EditLineSheet, NewLineSheet } from './line-sheets';
import { OPTIONAL_WORK_HINT } from './estimate-messages';
import { findLoneLine, hasApproval, isUnanswered } from './work-groups';

export type GroupSheetName = 'menu' | 'labour' | 'discount' | 'rename' | 'mechanic';

interface GroupSheetsProps {
  job: Job;
  group: LineGroup;
  sheetName: GroupSheetName;
  onChange: Dispatch<SetStateAction<GroupSheetName | null>>;
}

function GroupMenuSheet({ job, group, onChange }: GroupSheetsProps): ReactElement {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmDialog();
  const updateLineGroup = useUpdateLineGroup(group.id);
  const deleteLineGroup = useDeleteLineGroup(group.id);
  const restoreDeclinedLine = useRestoreDeclinedLine();
  const hasColleagues = useHasColleagues();
  const lines = listGroupLines(job.lineItems, group.id);
  const canBill = useCanBill();
  const declinedLine = lines.find((line) => line.status === 'declined');
  const isDeclined = group.status === 'declined';

  async function removeGroup(): Promise<void> {
    const stockNotice = lines.some((line) => line.isUsed) ? ' Its parts go back into stock.' : '';
    const isConfirmed = await requestConfirmation({
      title: 'Remove this work?',
      message: `“${group.title}” comes off the ${getRecordNoun(job)} with all its lines.${stockNotice}`,
      confirmLabel: 'Remove',
    });
    if (isConfirmed) {
      await deleteLineGroup();
    }
  }

  const editItems: MenuEntry[] = [
    { title: localizeSpelling('Add labour'), icon: 'wrench', onPress: () => onChange('labour') },
    {
      title: 'Add a part or service',
      icon: 'gear',
      onPress: () => navigation.navigate('AddWork', { jobId: job.id, groupId: group.id }),
    },
    canBill && {
      title: 'Add discount',
      icon: 'tag',
      onPress: () => onChange('discount'),
    },
    hasColleagues &&
      !job.quote && {
        title: 'Assign a mechanic',
        subtitle: group.mechanicName ?? undefined,
        icon: 'user-gear',
        onPress: () => onChange('mechanic'),
      },
    { title: 'Rename', icon: 'pen', onPress: () => onChange('rename') },
    isUnanswered(group) && {
      title: group.isOptional ? 'Mark as required' : 'Mark as optional',
      subtitle: group.isOptional ? undefined : OPTIONAL_WORK_HINT,
      icon: 'list-check',
      onPress: () => updateLineGroup({ isOptional: !group.isOptional }),
    },
  ];
  const items: MenuEntry[] = [
    declinedLine && {
      title: isDeclined ? 'Offer again' : 'Offer the declined lines again',
      icon: 'rotate-left',
      onPress: () => restoreDeclinedLine(declinedLine.id),
    },
    ...(isDeclined ? [] : editItems),
    (canBill || !lines.some(hasApproval)) && {
      title: `Remove from the ${getRecordNoun(job)}`,
      icon: 'trash',
      isDestructive: true,
      onPress: removeGroup,
    },
  ];
  return (
    <MenuSheet
      title={group.title}
      items={items}
      // An item that opens another sheet has already replaced the menu.
      onClose={() => onChange((name) => (name === 'menu' ? null : name))}
    />
  );
}

/** The group's menu, or the form that one of its items opened. */
export function GroupSheets(props: GroupSheetsProps): ReactElement {
  const { job, group, sheetName, onChange } = props;
  const updateLineGroup = useUpdateLineGroup(group.id);
  const closeSheet = (): void => onChange(null);

  if (sheetName === 'menu') {
    return <GroupMenuSheet {...props} />;
  }
  if (sheetName === 'mechanic') {
    return (
      <MechanicSheet job={job} group={group} onAssign={updateLineGroup} onClose={closeSheet} />
    );
  }
  if (sheetName !== 'rename') {
    return <NewLineSheet job={job} kind={sheetName} groupId={group.id} onClose={closeSheet} />;
  }
  // An invoice lists descriptions, so a single-line group is renamed in the line form.
  const loneLine = findLoneLine(job, group);
  return loneLine?.id === group.id ? (
    <EditLineSheet job={job} line={loneLine} onClose={closeSheet} />
  ) : (
    <GroupFormSheet group={group} onSubmit={updateLineGroup} onClose={closeSheet} />
  );
}

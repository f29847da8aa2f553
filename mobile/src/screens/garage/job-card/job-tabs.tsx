import type { ReactElement } from 'react';
import { Segments } from '@/components/ui/segments';
import { useIsWideWindow } from '@/hooks/use-is-wide-window';
import { useJobPhotoCount } from '@/offline/use-pending-photos';

const TAB_OPTIONS = [
  { value: 'work', label: 'Work' },
  { value: 'inspection', label: 'Inspection' },
  { value: 'photos', label: 'Photos' },
  { value: 'details', label: 'Details' },
  { value: 'activity', label: 'Activity' },
] as const;

export type JobTabName = (typeof TAB_OPTIONS)[number]['value'];

const QUOTE_TAB_OPTIONS = TAB_OPTIONS.filter(({ value }) => ['work', 'activity'].includes(value));

interface JobTabsProps {
  jobId: string;
  isQuote: boolean;
  value: JobTabName;
  onChange: (tabName: JobTabName) => void;
}

/** True for a tab whose content a wide window shows in the side panel. */
export function isSidePanelTab(tabName: JobTabName): boolean {
  return tabName === 'details' || tabName === 'activity';
}

export function JobTabs({ jobId, isQuote, value, onChange }: JobTabsProps): ReactElement {
  const isWide = useIsWideWindow();
  const photoCount = useJobPhotoCount(jobId);
  const options = (isQuote ? QUOTE_TAB_OPTIONS : TAB_OPTIONS)
    .filter((option) => !isWide || !isSidePanelTab(option.value))
    .map((option) => (option.value === 'photos' ? { ...option, count: photoCount } : option));
  return <Segments<JobTabName> options={options} value={value} onChange={onChange} />;
}

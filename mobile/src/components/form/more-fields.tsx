import { type ReactElement, type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { colors } from '@/constants/theme';

interface MoreFieldsProps {
  summary: string;
  /** The fields in `children`. An error in one of them expands the section. */
  fieldNames: string[];
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

/** A collapsible section for a form's rarely used fields. */
export function MoreFields({
  summary,
  fieldNames,
  isInitiallyExpanded = false,
  children,
}: MoreFieldsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { errors } = useFormState();
  if (!isExpanded && fieldNames.some((name) => errors[name])) {
    setIsExpanded(true);
  }
  return (
    <>
      <ListRow
        title="More"
        subtitle={summary}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textMuted} />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { DocumentActions, type DocumentActionsProps } from './document-actions';

interface DocumentSheetProps extends DocumentActionsProps {
  subtitle: string;
  /** Shown above the actions. */
  children?: ReactNode;
  onClose: () => void;
}

export function DocumentSheet({
  subtitle,
  children,
  onClose,
  ...actionProps
}: DocumentSheetProps): ReactElement {
  return (
    <BottomSheet title={actionProps.document.title} subtitle={subtitle} onClose={onClose}>
      {children}
      <DocumentActions {...actionProps} />
    </BottomSheet>
  );
}

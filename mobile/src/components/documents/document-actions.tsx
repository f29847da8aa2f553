import { type ReactElement, useState } from 'react';
import type { JobAccess } from '@/api/customer-jobs';
import { type DocumentReference, useDocumentPdf } from '@/api/documents';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { DocumentEmailSheet } from './document-email-sheet';

const SHARE_BUTTON =
  process.env.EXPO_OS === 'web'
    ? ({ label: 'Save', accessibilityLabel: 'Save PDF', icon: 'download' } as const)
    : ({ label: 'Share', accessibilityLabel: 'Share PDF', icon: 'share' } as const);

export interface DocumentActionsProps {
  document: DocumentReference;
  /** A customer's access to the document's job. Absent for staff. */
  access?: JobAccess;
  /** The recipient of the email action, which only staff have. */
  customerId?: string;
}

export function DocumentActions({
  document,
  access,
  customerId,
}: DocumentActionsProps): ReactElement {
  const { shareFile, printFile } = useDocumentPdf(document, access);
  const isNarrowWindow = useIsNarrowWindow();
  const [isEmailSheetOpen, setIsEmailSheetOpen] = useState(false);
  const { kind } = document;
  const canEmail = customerId !== undefined && kind !== 'job_sheet';
  const buttonProps = {
    variant: 'secondary',
    isCompact: true,
    isFlexible: true,
    ...(canEmail && isNarrowWindow && { icon: undefined }),
  } as const;
  return (
    <Row gap="sm">
      <Button
        {...SHARE_BUTTON}
        {...buttonProps}
        label={canEmail ? SHARE_BUTTON.label : SHARE_BUTTON.accessibilityLabel}
        onPress={shareFile}
      />
      <Button label="Print" icon="printer" {...buttonProps} onPress={printFile} />
      {canEmail && (
        <Button
          label="Email"
          icon="mail"
          {...buttonProps}
          onPress={() => setIsEmailSheetOpen(true)}
        />
      )}
      {canEmail && isEmailSheetOpen && (
        <DocumentEmailSheet
          document={{ ...document, kind }}
          customerId={customerId}
          onClose={() => setIsEmailSheetOpen(false)}
        />
      )}
    </Row>
  );
}

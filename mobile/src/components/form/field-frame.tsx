import { Children, type ReactElement, type ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** `label` names the field in the screen reader's announcement. */
export function FieldError({
  label,
  message,
}: {
  label?: string;
  message?: string;
}): ReactElement | null {
  useAnnouncement(label && message ? `${label}: ${message}` : message);
  if (!message) {
    return null;
  }
  return (
    <Text variant="caption" color={colors.danger} role="alert">
      {message}
    </Text>
  );
}

export function FieldFrame({ label, hint, errorMessage, children }: FieldFrameProps): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="captionStrong">{label}</Text>
      {children}
      <FieldError label={label} message={errorMessage} />
      {hint !== undefined && !errorMessage && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}

/** Places short fields side by side, at equal widths. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row align="flex-start">
      {Children.map(children, (child) => child && <Column isFlexible>{child}</Column>)}
    </Row>
  );
}

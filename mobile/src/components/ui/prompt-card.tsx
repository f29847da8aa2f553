import type { ReactElement, ReactNode } from 'react';
import type { SolidIconName } from '@/constants/icon-names';
import { colors } from '@/constants/theme';
import { Card } from './card';
import { Column, Row } from './layout';
import { Text } from './text';
import { IconTile } from './tiles';

interface PromptCardProps {
  icon: SolidIconName;
  color?: string;
  title: string;
  message: string;
  /** Buttons. The main one has `isFlexible`. */
  children: ReactNode;
}

/** A call-to-action card with `title`, `message` and the buttons in `children`. */
export function PromptCard({
  icon,
  color = colors.accent,
  title,
  message,
  children,
}: PromptCardProps): ReactElement {
  return (
    <Card>
      <Row align="flex-start">
        <IconTile icon={icon} color={color} />
        <Column gap="none" isFlexible>
          <Text variant="label">{title}</Text>
          <Text variant="caption">{message}</Text>
        </Column>
      </Row>
      <Row gap="sm">{children}</Row>
    </Card>
  );
}

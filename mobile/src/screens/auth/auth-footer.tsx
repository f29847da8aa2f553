import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';

interface AuthFooterProps extends Pick<ButtonProps, 'label' | 'onPress'> {
  question: string;
}

export function AuthFooter({ question, ...buttonProps }: AuthFooterProps): ReactElement {
  return (
    <Row gap="xs" justify="center" isWrapping>
      <Text color={colors.textMuted}>{question}</Text>
      <Button variant="link" isCompact {...buttonProps} />
    </Row>
  );
}

import type { ReactElement, ReactNode } from 'react';
import type { Stage } from '@/api/schema.generated';
import { StageStepper } from '@/components/jobs/stage-indicators';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';

interface StageCardProps {
  stage: Stage;
  title: string;
  subtitle: string;
  isLive: boolean;
  children?: ReactNode;
}

export function StageCard({
  stage,
  title,
  subtitle,
  isLive,
  children,
}: StageCardProps): ReactElement {
  return (
    <Card>
      <Column gap="xs">
        <Row align="flex-start">
          <Text variant="section" aria-live="polite" isFlexible>
            {title}
          </Text>
          {isLive && <Badge label="Live" icon="circle" color={colors.success} />}
        </Row>
        <Text variant="caption">{subtitle}</Text>
      </Column>
      {stage !== 'cancelled' && <StageStepper stage={stage} />}
      {children}
    </Card>
  );
}

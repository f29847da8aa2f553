import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CustomerJobSummary } from '@/api/schema.generated';
import { StageBar } from '@/components/jobs/stage-indicators';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/layout';
import { LiveRegion } from '@/components/ui/live-region';
import { Text } from '@/components/ui/text';
import { BayScene } from '@/components/vehicles/bay-scene';
import type { DrawableVehicle } from '@/components/vehicles/vehicle-appearance';
import { colors, spacing, type typography } from '@/constants/theme';
import { SceneCard } from './scene-card';

interface StageCardProps {
  job: Pick<CustomerJobSummary, 'stage' | 'isOpen'> & {
    vehicle: DrawableVehicle;
    isWaitingForParts?: boolean;
  };
  /** A caption above `title`. */
  overline?: string;
  title: string;
  titleVariant?: keyof typeof typography;
  subtitle?: string | null;
  trailing?: ReactNode;
  isLive?: boolean;
  isSceneLow?: boolean;
  children?: ReactNode;
  onPress?: () => void;
}

/** The scene, headline and stage bar of `job`. A closed job has no scene. */
export function StageCard({
  job,
  overline,
  title,
  titleVariant = 'headline',
  subtitle,
  ...props
}: StageCardProps): ReactElement {
  const { stage, vehicle, isWaitingForParts } = job;
  const scene = job.isOpen && (
    <View>
      <BayScene
        vehicle={vehicle}
        stage={stage}
        isWaitingForParts={isWaitingForParts}
        isLow={props.isSceneLow}
      />
      {props.isLive && (
        <View style={styles.liveBadge}>
          <Badge label="Live" icon="circle" color={colors.success} />
        </View>
      )}
    </View>
  );
  return (
    <SceneCard scene={scene} onPress={props.onPress}>
      <Row gap="sm">
        <LiveRegion announcement={title} isFlexible>
          {Boolean(overline) && <Text variant="caption">{overline}</Text>}
          <Text variant={titleVariant}>{title}</Text>
          {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
        </LiveRegion>
        {props.trailing}
      </Row>
      {stage !== 'cancelled' && <StageBar stage={stage} />}
      {props.children}
    </SceneCard>
  );
}

const styles = StyleSheet.create({
  liveBadge: { position: 'absolute', top: spacing.md, right: spacing.md },
});

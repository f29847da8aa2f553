import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Option } from '@/components/ui/chips';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, maxFontScales, sizes, spacing } from '@/constants/theme';
import { useJobPhotoCount } from '@/offline/use-pending-photos';

export type JobTabName = 'work' | 'inspection' | 'photos' | 'details' | 'activity';

interface JobTabBarProps {
  jobId: string;
  value: JobTabName;
  onChange: (tabName: JobTabName) => void;
}

/** A segmented control. It scrolls only when a large text size makes it wider than the screen. */
export function JobTabBar({ jobId, value, onChange }: JobTabBarProps): ReactElement {
  const photoCount = useJobPhotoCount(jobId);
  const options: Option<JobTabName>[] = [
    { value: 'work', label: 'Work' },
    { value: 'inspection', label: 'Inspection' },
    { value: 'photos', label: photoCount > 0 ? `Photos ${photoCount}` : 'Photos' },
    { value: 'details', label: 'Details' },
    { value: 'activity', label: 'Activity' },
  ];

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <Row role="radiogroup" aria-label="Job card sections" gap="none" style={styles.content}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <Text
                variant="captionStrong"
                maxFontSizeMultiplier={maxFontScales.tile}
                color={isSelected ? colors.accent : colors.textMuted}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.xs },
  content: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderColor: colors.border,
  },
  selectedSegment: { borderColor: colors.accent },
});

import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FieldRow } from '@/components/form/field-frame';
import { Button } from '@/components/ui/button';
import { DateTimeInput } from '@/components/ui/date-time-input';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';
import { insertBreak, type OpeningPeriod, removeBreak } from './opening-hours-rules';

interface DayPeriodsProps {
  dayName: string;
  periods: OpeningPeriod[];
  onChange: (periods: OpeningPeriod[]) => void;
  /** Absent while copying would change nothing. */
  onCopy?: () => void;
}

/** The opening periods of one weekday, with the breaks between them. */
export function DayPeriods({ dayName, periods, onChange, onCopy }: DayPeriodsProps): ReactElement {
  const splitPeriods = insertBreak(periods);

  function updatePeriod(targetIndex: number, update: Partial<OpeningPeriod>): void {
    onChange(
      periods.map((period, index) => (index === targetIndex ? { ...period, ...update } : period)),
    );
  }

  return (
    <Column gap="none">
      {periods.map((period, index) => {
        const hasBreak = index < periods.length - 1;
        return (
          <Fragment key={index}>
            <FieldRow>
              <DateTimeInput
                label={`${dayName} ${index === 0 ? 'opens' : `break ${index} ends`}`}
                mode="time"
                value={period.opensAt}
                onChange={(opensAt) => updatePeriod(index, { opensAt })}
              />
              <DateTimeInput
                label={`${dayName} ${hasBreak ? `break ${index + 1} starts` : 'closes'}`}
                mode="time"
                value={period.closesAt.replace('24:00', '00:00')}
                onChange={(closesAt) =>
                  updatePeriod(index, { closesAt: closesAt.replace('00:00', '24:00') })
                }
              />
            </FieldRow>
            {hasBreak && (
              <Row gap="sm">
                <Icon name="coffee" size={16} color={colors.textMuted} />
                <Text variant="caption" isFlexible>
                  Break
                </Text>
                <Button
                  label="Remove"
                  accessibilityLabel={`Remove ${dayName} break ${index + 1}`}
                  variant="link"
                  isCompact
                  onPress={() => onChange(removeBreak(periods, index))}
                />
              </Row>
            )}
          </Fragment>
        );
      })}
      <Row gap="none" justify="space-between" isWrapping style={styles.actions}>
        {splitPeriods && (
          <Button
            label="Add break"
            accessibilityLabel={`Add break on ${dayName}`}
            variant="link"
            isCompact
            onPress={() => onChange(splitPeriods)}
          />
        )}
        {onCopy && (
          <Button
            label="Copy to open days"
            accessibilityLabel={`Copy to open days from ${dayName}`}
            variant="link"
            isCompact
            onPress={onCopy}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { minHeight: spacing.md },
});

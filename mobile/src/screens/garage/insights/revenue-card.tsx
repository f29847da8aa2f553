import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Line, Rect } from 'react-native-svg';
import type { Insights, WeeklyRevenue } from '@/api/schema.generated';
import { useCurrentDate } from '@/components/periods/use-current-date';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, fonts, spacing } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { formatCalendarDate } from '@/lib/dates';
import { useReducedMotion } from '@/platform/css-animation';
import { ChangeBadge } from './change-badge';
import { formatWholeMoney } from './insights-messages';

const CHART_HEIGHT = 180;
const PAST_WEEK_OPACITY = 0.5;

const CHART_THEME = {
  background: colors.surface,
  plotBackground: colors.surface,
  grid: colors.border,
  axis: colors.border,
  text: colors.text,
  mutedText: colors.textMuted,
  series: [colors.accent],
  typography: { fontFamily: fonts.regular, axisLabelSize: 12 },
  tooltip: {
    background: colors.background,
    border: colors.textMuted,
    text: colors.text,
    mutedText: colors.textMuted,
    fontSize: 13,
    labelFontSize: 12,
  },
};

function formatWeekLabel(startDate: string): string {
  return formatCalendarDate(startDate, { month: 'short', day: 'numeric' });
}

/** `weeks` is not empty. */
function summarizeWeeks(weeks: WeeklyRevenue[], currency: string): string {
  const maxRevenueWeek = weeks.reduce((maxWeek, week) =>
    week.revenue > maxWeek.revenue ? week : maxWeek,
  );
  return [
    'Revenue by week.',
    `Best: ${formatWholeMoney(maxRevenueWeek.revenue, currency)} in the week of ${formatWeekLabel(maxRevenueWeek.startDate)}.`,
    `This week so far: ${formatWholeMoney(weeks.at(-1)?.revenue ?? 0, currency)}.`,
  ].join(' ');
}

function RevenueChart({ weeks }: Pick<Insights, 'weeks'>): ReactElement {
  const { currency } = useCurrentGarage();
  const isMotionReduced = useReducedMotion();
  const [width, setWidth] = useState(0);

  function renderBar({
    bar,
    fill,
    radius,
    selected,
  }: BarChartRenderBarProps<WeeklyRevenue>): ReactElement {
    const isCurrentWeek = bar.dataIndex === weeks.length - 1;
    const isNegative = (weeks[bar.dataIndex]?.revenue ?? 0) < 0;
    const centerX = bar.x + bar.width / 2;
    return (
      <G>
        {isCurrentWeek && (
          <Line
            x1={centerX}
            x2={centerX}
            y1={spacing.xs}
            y2={bar.y}
            stroke={fill}
            strokeDasharray="2 3"
          />
        )}
        <Rect
          x={bar.x}
          y={bar.y}
          width={bar.width}
          height={bar.height}
          rx={radius}
          fill={isNegative ? colors.danger : fill}
          fillOpacity={selected || isCurrentWeek ? 1 : PAST_WEEK_OPACITY}
        />
      </G>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summarizeWeeks(weeks, currency)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <View aria-hidden>
          <BarChart
            data={weeks}
            xKey="startDate"
            series={[{ yKey: 'revenue', label: 'Revenue' }]}
            width={width}
            height={CHART_HEIGHT}
            theme={CHART_THEME}
            yTickCount={3}
            renderBar={renderBar}
            formatXLabel={(startDate) => formatWeekLabel(String(startDate))}
            formatYLabel={(amount) => formatWholeMoney(amount, currency)}
            interaction={{ mode: 'tap', deselectOnOutsidePress: true }}
            tooltip={{ width: 164, fontFamily: fonts.regular, positionAnimationDuration: 0 }}
            selectionAnimation={!isMotionReduced}
          />
        </View>
      )}
    </View>
  );
}

export function RevenueCard({ revenue, weeks }: Pick<Insights, 'revenue' | 'weeks'>): ReactElement {
  const { currency } = useCurrentGarage();
  const navigation = useNavigation();
  const today = useCurrentDate(useSelectedLocation()?.id);
  const range = { from: weeks[0]?.startDate ?? today, to: today };
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('SalesEntries', range)}>
        <Row>
          <Column gap="none" isFlexible>
            <Text variant="caption">Revenue before tax</Text>
            <Text variant="display">{formatWholeMoney(revenue.value ?? 0, currency)}</Text>
          </Column>
          <ChangeBadge changePct={revenue.changePct} />
          <Icon name="chevron-right" color={colors.textMuted} />
        </Row>
      </Touchable>
      {weeks.some((week) => week.revenue !== 0) ? (
        <Column gap="none">
          <Row gap="sm" justify="flex-end" aria-hidden>
            <View style={styles.swatch} />
            <Text variant="caption">This week so far</Text>
            <Text variant="label" color={colors.accent}>
              {formatWholeMoney(weeks.at(-1)?.revenue ?? 0, currency)}
            </Text>
          </Row>
          <RevenueChart weeks={weeks} />
        </Column>
      ) : (
        <Text variant="caption">Nothing was invoiced in this period.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3, backgroundColor: colors.accent },
  chart: { height: CHART_HEIGHT },
});

import { differenceInDays, format } from 'date-fns';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { fonts, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { HealthScore } from '@/types/api.generated';
import { toWallClock } from '@/utils/dates';
import { formatCount } from '@/utils/formatting';

const CHART_HEIGHT = 180;
const MAX_POINTS_WITH_DOTS = 30;
const MAX_DAYS_WITHOUT_YEAR = 330;

/** `scores` is newest first, and not empty. */
export function ScoreChart({ scores }: { scores: HealthScore[] }): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const points = scores
    .map(({ takenAt, score }) => ({ date: toWallClock(takenAt), score }))
    .reverse();
  const dayCount = differenceInDays(points[points.length - 1].date, points[0].date);
  return (
    <LineChart
      accessibilityLabel={`Chart of ${formatCount(points.length, 'health score')}, from ${points[0].score} to ${scores[0].score}`}
      data={points}
      xKey="date"
      yKey="score"
      yDomain={[0, 100]}
      // Inside the padding of both the screen and the card.
      width={width - 4 * spacing.lg}
      height={CHART_HEIGHT}
      curve="monotone"
      area
      showDots={points.length <= MAX_POINTS_WITH_DOTS}
      showHorizontalGridLines
      labelStrategy="skip"
      labelMinGap={spacing.lg}
      formatXLabel={(date) => format(date, dayCount > MAX_DAYS_WITHOUT_YEAR ? 'MMM yyyy' : 'd MMM')}
      theme={{
        background: colors.card,
        plotBackground: colors.card,
        grid: colors.border,
        axis: colors.border,
        text: colors.textSecondary,
        mutedText: colors.textSecondary,
        series: [colors.primary],
        typography: { fontFamily: fonts.medium },
      }}
    />
  );
}

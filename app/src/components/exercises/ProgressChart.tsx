import {
  countDaysBetween,
  type LocalDate,
  type SetMetric,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../context/ThemeContext';
import { joinDetails } from '../../helpers/workoutFormat.helper';
import { useSetFormat } from '../../hooks/exercises/useSetFormat';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../layout/Stack';

type ProgressPoint = { date: LocalDate; value: number };
/** `points` are oldest first. */
type Props = { metric: SetMetric; points: ProgressPoint[] };

const CHART_HEIGHT = 110;
const INSET = 6;

function ProgressLine({
  points,
  startDate,
  endDate,
}: Pick<Props, 'points'> & {
  startDate: LocalDate;
  endDate: LocalDate;
}): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const values = points.map(point => point.value);
  const maxValue = Math.max(...values);
  // The lowest point stays a fifth above the baseline.
  const valueSpan = (maxValue - Math.min(...values)) * 1.25 || 1;
  const dayCount = countDaysBetween(startDate, endDate) || 1;
  const positions = points.map(({ date, value }) => ({
    x:
      INSET +
      (countDaysBetween(startDate, date) / dayCount) * (width - 2 * INSET),
    y: INSET + ((maxValue - value) / valueSpan) * (CHART_HEIGHT - INSET),
  }));
  const line = positions.map(({ x, y }) => `${x},${y}`).join(' ');

  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width="100%" height={CHART_HEIGHT}>
        <Polygon
          points={`${INSET},${CHART_HEIGHT} ${line} ${width - INSET},${CHART_HEIGHT}`}
          fill={colors.brand}
          fillOpacity={0.12}
        />
        <Polyline
          points={line}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {positions.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={3.5}
            fill={colors.surface}
            stroke={colors.primary}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}

export function ProgressChart({ metric, points }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatRecord } = useSetFormat();
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || firstPoint.date === lastPoint.date) {
    return null;
  }
  const title = t(`exercises.metrics.${metric}`);
  const describePoint = ({ date, value }: ProgressPoint): string =>
    joinDetails(
      formatDate(date, 'dayShortMonth'),
      formatRecord({ metric, value }),
    );

  return (
    <Card
      accessible
      role="img"
      aria-label={t('exercises.progress.chartSummary', {
        title,
        first: describePoint(firstPoint),
        last: describePoint(lastPoint),
      })}
    >
      <AppText variant="caption" color="textMuted">
        {title}
      </AppText>
      <AppText variant="heading">
        {formatRecord({ metric, value: lastPoint.value })}
      </AppText>
      <ProgressLine
        points={points}
        startDate={firstPoint.date}
        endDate={lastPoint.date}
      />
      <Row justify="space-between">
        <AppText variant="caption" color="textMuted">
          {describePoint(firstPoint)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {describePoint(lastPoint)}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, marginVertical: 6 },
});

import type { LocalDate } from '@sorrel/domain';
import { minBy } from 'es-toolkit';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Line, Path } from 'react-native-svg';
import { useFormat } from '../../context/FormatContext';
import { useProfile } from '../../context/ProfileContext';
import { useTheme } from '../../context/ThemeContext';
import { buildDotsPath } from '../../helpers/chart.helper';
import { useToday } from '../../hooks/useClock';
import type { TrendEntry } from '../../storage/weightHistory';
import { AxisLabel, DATE_AXIS_HEIGHT, GridLine } from '../charts/ChartAxis';
import { ChartCanvas } from '../charts/ChartCanvas';
import { ChartLegend, DASH_PATTERN, LegendItem } from '../charts/ChartLegend';
import { TrendLine } from './TrendLine';
import {
  calculateWeightLayout,
  PLOT_HEIGHT,
  type WeightLayout,
  type WeightPoint,
} from './weightChartLayout';

type Props = {
  /** At least one, oldest first. */
  entries: TrendEntry[];
  summary: string;
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate | null) => void;
};

const MAX_LARGE_DOT_COUNT = 90;

// Memoized, so that moving the selection does not rebuild the paths.
const Plot = memo(function Plot({
  layout,
}: {
  layout: WeightLayout;
}): ReactNode {
  const { colors } = useTheme();
  const { formatDate, formatNumber } = useFormat();
  const { width, plotWidth, points, goalY } = layout;
  const isDense = points.length > MAX_LARGE_DOT_COUNT;

  return (
    <>
      {layout.valueTicks.map(({ value, y }) => (
        <GridLine
          key={value}
          y={y}
          label={formatNumber(value)}
          plotWidth={plotWidth}
          width={width}
        />
      ))}
      {layout.dateTicks.map(({ date, x, anchor }) => (
        <AxisLabel
          key={date}
          x={x}
          y={PLOT_HEIGHT + DATE_AXIS_HEIGHT / 2}
          text={formatDate(date, layout.dateStyle)}
          anchor={anchor}
        />
      ))}
      {goalY !== null && (
        <Line
          x1={0}
          x2={plotWidth}
          y1={goalY}
          y2={goalY}
          stroke={colors.textMuted}
          strokeWidth={1.5}
          strokeDasharray={DASH_PATTERN}
        />
      )}
      <Path
        d={buildDotsPath(points.map(({ x, scaleY }) => ({ x, y: scaleY })))}
        stroke={colors.mutedGraphic}
        strokeWidth={isDense ? 2.4 : 5.5}
        strokeOpacity={isDense ? 0.65 : 1}
        strokeLinecap="round"
      />
      <TrendLine
        points={points.map(({ x, trendY }) => ({ x, y: trendY }))}
        bottomY={PLOT_HEIGHT}
        strokeWidth={isDense ? 2 : 3}
      />
    </>
  );
});

function SelectionMarker({ x, scaleY, trendY }: WeightPoint): ReactNode {
  const { colors } = useTheme();
  const circleProps = { cx: x, r: 5.5, stroke: colors.surface, strokeWidth: 2 };
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={0}
        y2={PLOT_HEIGHT}
        stroke={colors.outline}
        strokeWidth={1.5}
      />
      <Circle {...circleProps} cy={scaleY} fill={colors.textMuted} />
      <Circle {...circleProps} cy={trendY} fill={colors.primary} />
    </>
  );
}

export function WeightChart({
  entries,
  summary,
  selectedDate,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { goalWeightKg, units } = useProfile();
  const today = useToday();
  const [width, setWidth] = useState(0);
  const layout = useMemo(
    () =>
      calculateWeightLayout({
        entries,
        goalWeightKg,
        unit: units.weight,
        today,
        width,
      }),
    [entries, goalWeightKg, units.weight, today, width],
  );
  const selectedPoint = layout.points.find(
    point => point.date === selectedDate,
  );

  return (
    <>
      <ChartCanvas
        summary={summary}
        width={width}
        height={PLOT_HEIGHT + DATE_AXIS_HEIGHT}
        onWidthChange={setWidth}
        onInspect={x =>
          onSelect(
            minBy(layout.points, point => Math.abs(point.x - x))?.date ?? null,
          )
        }
      >
        <Plot layout={layout} />
        {selectedPoint && <SelectionMarker {...selectedPoint} />}
      </ChartCanvas>
      <ChartLegend>
        <LegendItem label={t('weight.scale')} mark="dot" color="mutedGraphic" />
        <LegendItem label={t('weight.trend')} mark="line" color="primary" />
        {layout.goalY !== null && (
          <LegendItem
            label={t('weight.goal.legend')}
            mark="dashes"
            color="textMuted"
          />
        )}
      </ChartLegend>
    </>
  );
}

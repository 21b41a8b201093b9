import type { LocalDate } from '@sorrel/domain';
import { minBy } from 'es-toolkit';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../context/ThemeContext';
import { buildDotsPath } from '../../helpers/chart.helper';
import { AxisLabel, DATE_AXIS_HEIGHT, GridLine } from './ChartAxis';
import { ChartCanvas } from './ChartCanvas';
import { DASH_PATTERN } from './ChartLegend';
import {
  calculateLineLayout,
  type LineLayout,
  type LineSeries,
  PLOT_HEIGHT,
  type PlotPoint,
} from './lineChartLayout';
import { TrendLine } from './TrendLine';

type Props = {
  series: LineSeries;
  summary: string;
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate | null) => void;
};

const MAX_LARGE_DOT_COUNT = 90;

// Memoized, so that moving the selection does not rebuild the paths.
const Plot = memo(function Plot({ layout }: { layout: LineLayout }): ReactNode {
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
        d={buildDotsPath(points)}
        stroke={colors.mutedGraphic}
        strokeWidth={isDense ? 2.4 : 5.5}
        strokeOpacity={isDense ? 0.65 : 1}
        strokeLinecap="round"
      />
      <TrendLine
        points={points.map(({ x, lineY }) => ({ x, y: lineY }))}
        bottomY={PLOT_HEIGHT}
        strokeWidth={isDense ? 2 : 3}
      />
    </>
  );
});

function SelectionMarker({ x, y, lineY }: PlotPoint): ReactNode {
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
      <Circle {...circleProps} cy={y} fill={colors.textMuted} />
      <Circle {...circleProps} cy={lineY} fill={colors.primary} />
    </>
  );
}

export function LineChart({
  series,
  summary,
  selectedDate,
  onSelect,
}: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const layout = useMemo(
    () => calculateLineLayout(series, width),
    [series, width],
  );
  const selectedPoint = layout.points.find(
    point => point.date === selectedDate,
  );

  return (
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
  );
}

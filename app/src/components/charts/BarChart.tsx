import { DAYS_PER_WEEK, type LocalDate } from '@sorrel/domain';
import { clamp, sumBy } from 'es-toolkit';
import { memo, type ReactNode, useState } from 'react';
import { Path, Rect } from 'react-native-svg';
import type { ColorName } from '../../constants/colors';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../context/ThemeContext';
import {
  buildLinePath,
  createScale,
  type Scale,
} from '../../helpers/chart.helper';
import { AxisLabel, DATE_AXIS_HEIGHT } from './ChartAxis';
import { ChartCanvas } from './ChartCanvas';

export type ChartBar = {
  date: LocalDate;
  target: number;
  /** Stacked from the bottom up, in the unit of `target`. */
  segments: { color: ColorName; value: number }[];
};

type PlotProps = { bars: ChartBar[]; plotHeight: number; width: number };
type Props = Omit<PlotProps, 'width'> & {
  summary: string;
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate | null) => void;
};
type StackedBarProps = Pick<ChartBar, 'segments'> & {
  x: number;
  width: number;
  getY: Scale;
};

const BAR_WIDTH_RATIO = 0.64;
/** As fractions of a column's width. */
const TARGET_MARK_EDGES = [0.1, 0.9];
const DATE_LABEL_COUNT = 4;
const EMPTY_BAR_HEIGHT = 3;
const TOP_PADDING = 6;

function StackedBar({ segments, x, width, getY }: StackedBarProps): ReactNode {
  const { colors } = useTheme();
  const radius = Math.min(5, width / 4);
  const gap = radius / 3;
  const visibleSegments = segments.filter(segment => segment.value > 0);

  if (visibleSegments.length === 0) {
    return (
      <Rect
        x={x}
        y={getY(0) - EMPTY_BAR_HEIGHT}
        width={width}
        height={EMPTY_BAR_HEIGHT}
        rx={1.5}
        fill={colors.progressTrack}
      />
    );
  }
  return visibleSegments.map(({ color, value }, index) => {
    const startValue = sumBy(
      visibleSegments.slice(0, index),
      segment => segment.value,
    );
    const y = getY(startValue + value);
    return (
      <Rect
        key={color}
        x={x}
        y={y}
        width={width}
        height={Math.max(1, getY(startValue) - y - gap)}
        rx={radius}
        fill={colors[color]}
      />
    );
  });
}

// Memoized, so that moving the selection does not render every bar again.
const Plot = memo(function Plot({
  bars,
  plotHeight,
  width,
}: PlotProps): ReactNode {
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const columnWidth = width / bars.length;
  const max = Math.max(
    ...bars.flatMap(bar => [
      bar.target,
      sumBy(bar.segments, segment => segment.value),
    ]),
  );
  const getY = createScale({ min: 0, max }, plotHeight, TOP_PADDING);
  const isWeek = bars.length <= DAYS_PER_WEEK;
  const labelInterval = isWeek ? 1 : Math.floor(bars.length / DATE_LABEL_COUNT);
  const targetsPath = bars
    .map(({ target }, index) =>
      buildLinePath(
        TARGET_MARK_EDGES.map(edge => ({
          x: (index + edge) * columnWidth,
          y: getY(target),
        })),
      ),
    )
    .join('');

  return (
    <>
      {bars.map(({ date, segments }, index) => (
        <StackedBar
          key={date}
          segments={segments}
          x={(index + (1 - BAR_WIDTH_RATIO) / 2) * columnWidth}
          width={columnWidth * BAR_WIDTH_RATIO}
          getY={getY}
        />
      ))}
      <Path
        d={targetsPath}
        stroke={colors.textMuted}
        strokeWidth={isWeek ? 2 : 1.5}
        strokeLinecap="round"
      />
      {bars.map(
        ({ date }, index) =>
          index % labelInterval === Math.floor(labelInterval / 2) && (
            <AxisLabel
              key={date}
              x={(index + 0.5) * columnWidth}
              y={plotHeight + DATE_AXIS_HEIGHT / 2}
              text={formatDate(date, isWeek ? 'shortWeekday' : 'dayShortMonth')}
              anchor="middle"
            />
          ),
      )}
    </>
  );
});

/** Each bar has its target drawn across it. */
export function BarChart({
  bars,
  plotHeight,
  summary,
  selectedDate,
  onSelect,
}: Props): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const columnWidth = width / bars.length;
  const height = plotHeight + DATE_AXIS_HEIGHT;
  const selectedIndex = bars.findIndex(bar => bar.date === selectedDate);

  return (
    <ChartCanvas
      summary={summary}
      width={width}
      height={height}
      onWidthChange={setWidth}
      onInspect={x =>
        onSelect(
          bars[clamp(Math.floor(x / columnWidth), 0, bars.length - 1)]?.date ??
            null,
        )
      }
    >
      {selectedIndex >= 0 && (
        <Rect
          x={selectedIndex * columnWidth}
          y={0}
          width={columnWidth}
          height={height}
          rx={Math.min(8, columnWidth / 4)}
          fill={colors.outline}
          opacity={0.5}
        />
      )}
      <Plot bars={bars} plotHeight={plotHeight} width={width} />
    </ChartCanvas>
  );
}

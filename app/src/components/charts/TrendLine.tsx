import { type ReactNode, useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { buildLinePath, type Point } from '../../helpers/chart.helper';

type Props = { points: Point[]; bottomY: number; strokeWidth: number };

/** A line over a fading area, with a dot at its end. It belongs inside an `Svg`. */
export function TrendLine({ points, bottomY, strokeWidth }: Props): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) {
    return null;
  }
  const path = buildLinePath(points);

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.brand} stopOpacity={0.26} />
          <Stop offset="1" stopColor={colors.brand} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${path}V${bottomY}H${first.x}Z`} fill={`url(#${gradientId})`} />
      <Path
        d={path}
        fill="none"
        stroke={colors.primary}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={last.x}
        cy={last.y}
        r={strokeWidth + 2}
        fill={colors.primary}
        stroke={colors.surface}
        strokeWidth={1.5}
      />
    </>
  );
}

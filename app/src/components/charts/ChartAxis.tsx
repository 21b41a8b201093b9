import type { ReactNode } from 'react';
import { Line, Text, type TextAnchor } from 'react-native-svg';
import { FONT_FAMILIES } from '../../constants/typography';
import { useTheme } from '../../context/ThemeContext';
import type { Point } from '../../helpers/chart.helper';

type AxisLabelProps = Point & { text: string; anchor: TextAnchor };
type GridLineProps = {
  y: number;
  label: string;
  plotWidth: number;
  width: number;
};

export const DATE_AXIS_HEIGHT = 22;
const FONT_SIZE = 11;

/** `y` is the vertical center of the text. */
export function AxisLabel({ x, y, text, anchor }: AxisLabelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      x={x}
      y={y + FONT_SIZE / 3}
      textAnchor={anchor}
      fill={colors.textMuted}
      fontFamily={FONT_FAMILIES.regular}
      fontSize={FONT_SIZE}
    >
      {text}
    </Text>
  );
}

export function GridLine({
  y,
  label,
  plotWidth,
  width,
}: GridLineProps): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Line x1={0} x2={plotWidth} y1={y} y2={y} stroke={colors.border} />
      <AxisLabel x={width} y={y} text={label} anchor="end" />
    </>
  );
}

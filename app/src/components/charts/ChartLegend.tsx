import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../constants/colors';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Row } from '../layout/Stack';

export const DASH_PATTERN = [3, 4];

const MARKS = {
  dot: { d: 'M13 4h0.01', strokeWidth: 7 },
  line: { d: 'M2 4h14', strokeWidth: 3 },
  dashes: { d: 'M1 4h17', strokeWidth: 1.5, strokeDasharray: DASH_PATTERN },
};

type LegendItemProps = {
  label: string;
  mark: keyof typeof MARKS;
  color: ColorName;
};

export function LegendItem({ label, mark, color }: LegendItemProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={5}>
      <Svg width={18} height={8}>
        <Path {...MARKS[mark]} stroke={colors[color]} strokeLinecap="round" />
      </Svg>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </Row>
  );
}

export function ChartLegend({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row aria-hidden gap={12} justify="center" isWrapping>
      {children}
    </Row>
  );
}

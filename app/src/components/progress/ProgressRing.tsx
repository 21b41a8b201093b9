import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from '../../constants/colors';
import { useTheme } from '../../context/ThemeContext';
import { useAnimatedProgress } from './useAnimatedProgress';

type Props = {
  progress: number;
  size: number;
  strokeWidth: number;
  color?: ColorName;
  children?: ReactNode;
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Decorative: state the figure as text inside or beside it. */
export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color = 'primary',
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const animatedProgress = useAnimatedProgress(progress);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth,
    fill: 'none',
  };

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
    // A round cap would draw a dot at zero.
    strokeOpacity: animatedProgress.get() > 0 ? 1 : 0,
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.progressTrack} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

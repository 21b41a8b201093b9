import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { ColorName } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { useAnimatedProgress } from './useAnimatedProgress';

type Props = {
  progress: number;
  height?: number;
  color?: ColorName;
  trackColor?: ColorName;
  style?: StyleProp<ViewStyle>;
};

/** Decorative: state the figure as text beside it. */
export function ProgressBar({
  progress,
  height = 6,
  color = 'brand',
  trackColor = 'progressTrack',
  style,
}: Props): ReactNode {
  const { colors } = useTheme();
  const animatedProgress = useAnimatedProgress(progress);
  const fillStyle = useAnimatedStyle(() => ({
    width: `${animatedProgress.get() * 100}%`,
  }));

  return (
    <View
      aria-hidden
      style={[
        styles.bar,
        { height, backgroundColor: colors[trackColor] },
        style,
      ]}
    >
      <Animated.View
        style={[
          styles.bar,
          { height, backgroundColor: colors[color] },
          fillStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADII.pill, overflow: 'hidden' },
});

import { clamp } from 'es-toolkit';
import { useEffect } from 'react';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { PROGRESS_ANIMATION_MS } from '../../constants/layout';

/** Eases to `progress`, clamped to 0–1. Reanimated skips the animation under reduced motion. */
export function useAnimatedProgress(progress: number): SharedValue<number> {
  const clampedProgress = Number.isNaN(progress) ? 0 : clamp(progress, 0, 1);
  const animatedProgress = useSharedValue(clampedProgress);
  useEffect(() => {
    animatedProgress.set(
      withTiming(clampedProgress, { duration: PROGRESS_ANIMATION_MS }),
    );
  }, [animatedProgress, clampedProgress]);
  return animatedProgress;
}

import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekRange,
  type LocalDate,
} from '@sorrel/domain';
import { clamp } from 'es-toolkit';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PAGE_PADDING } from '../../constants/layout';
import { useDaySummaries } from '../../hooks/useDaySummaries';
import { WeekDay } from './WeekDay';

type Props = { selectedDate: LocalDate; onSelect: (date: LocalDate) => void };

type WeekPageProps = Props & {
  weekIndex: number;
  position: SharedValue<number>;
  width: number;
  isSwiping: boolean;
};

/** Weeks are numbered from this Monday. */
const FIRST_WEEK_START = '1970-01-05';
const SNAP_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
const SNAP_DISTANCE = 60;
const FLING_DURATION_SECONDS = 0.1;

function getWeekIndex(date: LocalDate): number {
  return Math.floor(countDaysBetween(FIRST_WEEK_START, date) / DAYS_PER_WEEK);
}

function WeekPage({
  weekIndex,
  position,
  width,
  isSwiping,
  selectedDate,
  onSelect,
}: WeekPageProps): ReactNode {
  const summaries = useDaySummaries(
    getWeekRange(addDays(FIRST_WEEK_START, weekIndex * DAYS_PER_WEEK)),
  );
  const isAdjacent = weekIndex !== getWeekIndex(selectedDate);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (weekIndex - position.get()) * width }],
  }));
  return (
    <Animated.View
      aria-hidden={isAdjacent}
      style={[styles.page, isAdjacent && StyleSheet.absoluteFill, slideStyle]}
    >
      {summaries.map(summary => (
        <WeekDay
          key={summary.date}
          summary={summary}
          isDisabled={isAdjacent || isSwiping}
          isSelected={summary.date === selectedDate}
          onPress={() => onSelect(summary.date)}
        />
      ))}
    </Animated.View>
  );
}

/** Monday to Sunday. A swipe snaps to the adjacent week and selects the same weekday in it. */
export function WeekStrip({ selectedDate, onSelect }: Props): ReactNode {
  const { width } = useWindowDimensions();
  const weekIndex = getWeekIndex(selectedDate);
  const position = useSharedValue(weekIndex);
  const [isSwiping, setIsSwiping] = useState(false);

  useEffect(() => {
    // Only the adjacent weeks are rendered, so a jump slides in from one of them.
    position.set(clamp(position.get(), weekIndex - 1, weekIndex + 1));
    position.set(withTiming(weekIndex, SNAP_TIMING));
  }, [position, weekIndex]);

  function finishSwipe(weekOffset: number): void {
    setIsSwiping(false);
    onSelect(addDays(selectedDate, weekOffset * DAYS_PER_WEEK));
  }

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-12, 12])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onChange(event => position.set(weekIndex - event.translationX / width))
    .onEnd(event => {
      const distance =
        event.translationX + event.velocityX * FLING_DURATION_SECONDS;
      const weekOffset =
        Math.abs(distance) > SNAP_DISTANCE ? -Math.sign(distance) : 0;
      position.set(withTiming(weekIndex + weekOffset, SNAP_TIMING));
      scheduleOnRN(finishSwipe, weekOffset);
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View role="radiogroup" collapsable={false} style={styles.strip}>
        {[weekIndex - 1, weekIndex, weekIndex + 1].map(index => (
          <WeekPage
            key={index}
            weekIndex={index}
            position={position}
            width={width}
            isSwiping={isSwiping}
            selectedDate={selectedDate}
            onSelect={onSelect}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { overflow: 'hidden', marginBottom: 6 },

  page: { flexDirection: 'row', gap: 2, paddingHorizontal: PAGE_PADDING - 2 },
});

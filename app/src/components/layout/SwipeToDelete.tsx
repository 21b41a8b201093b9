import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from '../Icon';

type Props = { onDelete: () => void; children: ReactNode };

const DRAG_THRESHOLD = 12;
const DELETE_DISTANCE = 96;

/** A shortcut only: the row must also offer deletion without a gesture. */
export function SwipeToDelete({ onDelete, children }: Props): ReactNode {
  const { colors } = useTheme();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  const swipeGesture = Gesture.Pan()
    .activeOffsetX(-DRAG_THRESHOLD)
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onChange(event => offset.set(Math.min(0, event.translationX)))
    // Android's back gesture from the right edge cancels the swipe.
    .onEnd((event, isCompleted) => {
      if (isCompleted && event.translationX < -DELETE_DISTANCE) {
        scheduleOnRN(onDelete);
      }
      // The row stays mounted when the deletion fails.
      offset.set(withTiming(0, {}, () => scheduleOnRN(setIsSwiping, false)));
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={isSwiping && styles.swipedRow}>
        {isSwiping && (
          <View style={[styles.action, { backgroundColor: colors.danger }]}>
            <Icon name="trash-can-outline" color="onDanger" />
          </View>
        )}
        <Animated.View
          style={[{ backgroundColor: colors.surface }, slideStyle]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  swipedRow: { overflow: 'hidden', pointerEvents: 'box-only' },
  action: {
    position: 'absolute',
    inset: 0,
    paddingRight: 28,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

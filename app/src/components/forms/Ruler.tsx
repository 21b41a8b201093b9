import type { NumberRange } from '@sorrel/domain';
import { range as listIntegers } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import Svg, { G, Line, Text } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { FONT_FAMILIES } from '../../constants/typography';
import { useTheme } from '../../context/ThemeContext';

type Props = {
  selectedTick: number;
  tickRange: NumberRange;
  ticksPerLabel: number;
  formatLabel: (tick: number) => string;
  onSelect: (tick: number) => void;
};

const TICK_SPACING = 11;
const HEIGHT = 104;

function getTickLength(tick: number, ticksPerLabel: number): number {
  if (tick % ticksPerLabel === 0) {
    return 54;
  }
  return tick % (ticksPerLabel / 2) === 0 ? 38 : 26;
}

/** A scale that the user drags or flings. Screen readers use the text field beside it instead. */
export function Ruler({
  selectedTick,
  tickRange: { min, max },
  ticksPerLabel,
  formatLabel,
  onSelect,
}: Props): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const position = useSharedValue(selectedTick);

  useAnimatedReaction(
    () => Math.round(position.get()),
    (tick, previousTick) => {
      if (previousTick !== null && tick !== previousTick) {
        scheduleOnRN(onSelect, tick);
      }
    },
  );

  const panGesture = Gesture.Pan()
    .activeOffsetX([-4, 4])
    .onBegin(() => cancelAnimation(position))
    .onStart(() => position.set(selectedTick))
    .onChange(event =>
      position.set(
        clamp(position.get() - event.changeX / TICK_SPACING, min, max),
      ),
    )
    .onEnd(event =>
      position.set(
        withDecay({
          velocity: -event.velocityX / TICK_SPACING,
          clamp: [min, max],
        }),
      ),
    );

  const sideTickCount = Math.ceil(width / 2 / TICK_SPACING) + 1;
  const ticks = listIntegers(
    Math.max(min, selectedTick - sideTickCount),
    Math.min(max, selectedTick + sideTickCount) + 1,
  );

  return (
    <GestureDetector gesture={panGesture}>
      <View
        aria-hidden
        collapsable={false}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.ruler}
      >
        <Svg width="100%" height={HEIGHT}>
          {ticks.map(tick => {
            const x = width / 2 + (tick - selectedTick) * TICK_SPACING;
            return (
              <G
                key={tick}
                opacity={
                  1 - Math.abs((tick - selectedTick) / sideTickCount) ** 3
                }
              >
                <Line
                  x1={x}
                  x2={x}
                  y1={12}
                  y2={12 + getTickLength(tick, ticksPerLabel)}
                  stroke={colors.mutedGraphic}
                  strokeWidth={1.5}
                />
                {tick % ticksPerLabel === 0 && (
                  <Text
                    x={x}
                    y={98}
                    textAnchor="middle"
                    fontSize={13}
                    fontFamily={FONT_FAMILIES.regular}
                    fill={colors.textMuted}
                  >
                    {formatLabel(tick)}
                  </Text>
                )}
              </G>
            );
          })}
          <Line
            x1={width / 2}
            x2={width / 2}
            y1={2}
            y2={76}
            stroke={colors.primary}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ruler: { height: HEIGHT },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

type Props = {
  /** What a screen reader announces in place of the drawing. */
  summary: string;
  width: number;
  height: number;
  onWidthChange: (width: number) => void;
  /** Receives the horizontal position of a tap or a drag. */
  onInspect: (x: number) => void;
  children: ReactNode;
};

const DRAG_THRESHOLD = 8;

/** An SVG that fills the width of its parent. A vertical drag still scrolls the screen. */
export function ChartCanvas({
  summary,
  width,
  height,
  onWidthChange,
  onInspect,
  children,
}: Props): ReactNode {
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(event => onInspect(event.x)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(event => onInspect(event.x)),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={summary}
        collapsable={false}
        onLayout={event => onWidthChange(event.nativeEvent.layout.width)}
        style={{ height }}
      >
        {width > 0 && (
          <Svg width={width} height={height} style={styles.drawing}>
            {children}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', pointerEvents: 'none' },
});

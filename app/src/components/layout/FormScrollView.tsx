import { type ReactNode, useRef } from 'react';
import { findNodeHandle, ScrollView, type ScrollViewProps } from 'react-native';
import { useReanimatedFocusedInput } from 'react-native-keyboard-controller';

/** Leaves room for the error message below a field. */
const INPUT_BOTTOM_MARGIN = 36;

/** Keeps its focused input visible while the keyboard reduces its height. */
export function FormScrollView(
  props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>,
): ReactNode {
  const { input } = useReanimatedFocusedInput();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  function revealFocusedInput(viewportHeight: number): void {
    const focusedInput = input.get();
    const scrollView = scrollViewRef.current;
    if (
      !focusedInput ||
      focusedInput.parentScrollViewTarget !== findNodeHandle(scrollView)
    ) {
      return;
    }
    const { contentY, height } = focusedInput.layout;
    const minOffset = contentY + height + INPUT_BOTTOM_MARGIN - viewportHeight;
    if (scrollOffsetRef.current < minOffset) {
      scrollView?.scrollTo({
        y: Math.min(minOffset, contentY),
        animated: false,
      });
    }
  }

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => revealFocusedInput(event.nativeEvent.layout.height)}
    />
  );
}

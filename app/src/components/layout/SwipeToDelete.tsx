import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from '../Icon';

type Props = { onDelete: () => void; children: ReactNode };

const ACTION_WIDTH = 96;

/** A shortcut only: the row must also offer deletion without a gesture. */
export function SwipeToDelete({ onDelete, children }: Props): ReactNode {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function handleOpen(): void {
    // The row stays mounted when the deletion fails or a list recycles it.
    swipeableRef.current?.reset();
    setIsSwiping(false);
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH * 0.75}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={handleOpen}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => (
        <View style={[styles.action, { backgroundColor: colors.danger }]}>
          <Icon name="trash-can-outline" color="onDanger" />
        </View>
      )}
    >
      <View style={isSwiping && styles.swipedContent}>{children}</View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swipedContent: { pointerEvents: 'box-only' },
});

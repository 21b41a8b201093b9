import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  FadeIn,
  FadeOut,
  LayoutAnimationConfig,
} from 'react-native-reanimated';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { Card, CARD_PADDING } from '../Card';

type ListCardItemProps = {
  index: number;
  itemCount: number;
  children: ReactNode;
};

function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

/** A card of rows with dividers between them. Rows fade in and out as they are added and removed. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.card}>
      <LayoutAnimationConfig skipEntering skipExiting>
        <View collapsable={false}>
          {Children.toArray(children)
            .filter(isValidElement)
            .map((row, index) => (
              <Animated.View
                key={row.key}
                entering={FadeIn}
                exiting={FadeOut.duration(120)}
              >
                {index > 0 && <Divider />}
                {row}
              </Animated.View>
            ))}
        </View>
      </LayoutAnimationConfig>
    </Card>
  );
}

/** One row of a virtualized list, drawn as its part of a `ListCard`. */
export function ListCardItem({
  index,
  itemCount,
  children,
}: ListCardItemProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.firstItem,
        index === itemCount - 1 && styles.lastItem,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: CARD_PADDING },
  item: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});

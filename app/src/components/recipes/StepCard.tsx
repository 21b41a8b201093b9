import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import {
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  PAGE_PADDING,
} from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { Card, CARD_PADDING } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { StepText } from './StepText';

type Props = { index: number; text: string; onPress: () => void };

/** Dragged by its handle or after a long press. `StepSheet` moves a step without a gesture. */
export function StepCard({ index, text, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const startDrag = useReorderableDrag();
  const isDragging = useIsActive();
  return (
    <Card
      style={[
        styles.card,
        isDragging && {
          borderColor: colors.primary,
          boxShadow: FLOATING_SHADOW,
        },
      ]}
    >
      <Touchable onPress={onPress} onLongPress={startDrag} style={styles.text}>
        <StepText index={index} text={text} />
      </Touchable>
      <Touchable
        aria-label={t('recipes.steps.move', { number: index + 1 })}
        onPressIn={startDrag}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onPress}
        style={styles.handle}
      >
        <Icon name="drag-horizontal-variant" color="textMuted" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    marginHorizontal: PAGE_PADDING,
    marginBottom: 8,
    padding: 0,
  },
  text: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: 10,
    paddingLeft: CARD_PADDING,
  },
  handle: {
    width: 52,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import { getDayOfMonth } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import { useFormat } from '../../context/FormatContext';
import { DarkCardTheme, useTheme } from '../../context/ThemeContext';
import { useToday } from '../../hooks/useClock';
import type { DatedSummary } from '../../hooks/useDaySummaries';
import { AppText } from '../AppText';
import { ProgressRing } from '../progress/ProgressRing';
import { Touchable } from '../Touchable';

type Props = {
  summary: DatedSummary;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function WeekDay({
  summary: { date, eaten, targetKcal },
  isSelected,
  isDisabled,
  onPress,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { formatDate, formatQuantity } = useFormat();
  const isToday = date === useToday();
  const content = (
    <>
      <AppText
        variant="caption"
        weight={isToday ? 'bold' : 'regular'}
        color={isToday ? 'primary' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {formatDate(date, 'shortWeekday')}
      </AppText>
      <ProgressRing
        progress={eaten.kcal / targetKcal}
        size={35}
        strokeWidth={3}
        color="brand"
      >
        <AppText variant="small" weight="semibold" maxFontSizeMultiplier={1.2}>
          {getDayOfMonth(date)}
        </AppText>
      </ProgressRing>
    </>
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'full')}, ${formatQuantity('energy', eaten.kcal)}`}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.day,
        { backgroundColor: isSelected ? colors.darkCard : colors.background },
      ]}
    >
      {isSelected ? <DarkCardTheme>{content}</DarkCardTheme> : content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 7,
    borderRadius: RADII.card,
  },
});

import type { Meal } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, PAGE_PADDING } from '../../constants/layout';
import { useFormat } from '../../context/FormatContext';
import { useToday } from '../../hooks/useClock';
import type { LogTarget } from '../../types/routes/main.type';
import { AppText } from '../AppText';
import { MealChip } from '../food/MealChip';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Column } from '../layout/Stack';

type Props = {
  target: LogTarget;
  onSelectMeal: (meal: Meal) => void;
  children: ReactNode;
};

export function LogFoodHeader({
  target: { date, meal },
  onSelectMeal,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  return (
    <>
      <ScreenHeader leading="close">
        <Column flex={1}>
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {t('logFood.title')}
          </AppText>
          {date !== today && (
            <AppText variant="caption" weight="semibold" color="warning">
              {formatRelativeDate(date, today)}
            </AppText>
          )}
        </Column>
        <MealChip meal={meal} onSelect={onSelectMeal} />
      </ScreenHeader>
      <View style={styles.search}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 4,
    paddingBottom: GAP,
  },
});

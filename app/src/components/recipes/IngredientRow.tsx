import {
  calculateNutrients,
  getIngredientFood,
  type Ingredient,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/layout';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { FoodTile } from '../food/FoodTile';
import { ListRow } from '../layout/ListRow';

type Props = { ingredient: Ingredient; onPress?: () => void };

export function IngredientRow({ ingredient, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatQuantity } = useFormat();
  const food = getIngredientFood(ingredient);
  return (
    <ListRow
      leading={<FoodTile food={food} />}
      title={food.name || t('diary.unnamedFood')}
      subtitle={formatQuantity(
        'energy',
        calculateNutrients(food, ingredient.grams).kcal,
      )}
      hasChevron={false}
      onPress={onPress}
      value={
        <View
          style={
            onPress && [
              styles.amount,
              {
                backgroundColor: colors.background,
                borderColor: colors.border,
              },
            ]
          }
        >
          <AppText variant="label">
            {formatQuantity(food.unit, ingredient.grams)}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  amount: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.tile,
    borderWidth: 1,
  },
});

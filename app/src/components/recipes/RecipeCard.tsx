import {
  calculateServingNutrients,
  type Food,
  getIngredientFood,
  type Recipe,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/layout';
import { useFormat } from '../../context/FormatContext';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FoodTile } from '../food/FoodTile';
import { Column, Row } from '../layout/Stack';
import { MacroLine } from '../nutrition/MacroLine';
import { Touchable } from '../Touchable';

type Props = {
  recipe: Recipe;
  food: Food;
  trailing: ReactNode;
  onPress: () => void;
};

const MAX_PICTURE_COUNT = 5;

function ServingSummary({ recipe }: Pick<Props, 'recipe'>): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const nutrients = calculateServingNutrients(recipe);

  return (
    <>
      <AppText variant="small" color="textMuted">
        {t('recipes.perServing', {
          energy: formatQuantity('energy', nutrients.kcal),
        })}
      </AppText>
      <MacroLine nutrients={nutrients} />
      <Row gap={0} style={styles.ingredients}>
        {recipe.ingredients
          .slice(0, MAX_PICTURE_COUNT)
          .map((ingredient, index) => (
            <FoodTile
              key={index}
              food={getIngredientFood(ingredient)}
              size={30}
              backgroundColor="transparent"
            />
          ))}
      </Row>
    </>
  );
}

export function RecipeCard({
  recipe,
  food,
  trailing,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onPress()} style={styles.content}>
        <FoodTile food={food} size={88} />
        <Column flex={1} gap={1}>
          <AppText variant="button" weight="bold" numberOfLines={2}>
            {recipe.name}
          </AppText>
          {recipe.ingredients.length > 0 ? (
            <ServingSummary recipe={recipe} />
          ) : (
            <AppText variant="small" color="textMuted">
              {t('recipes.ingredients.emptyTitle')}
            </AppText>
          )}
        </Column>
      </Touchable>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: GAP,
    padding: GAP,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP },
  ingredients: { marginLeft: -4, marginBottom: -4 },
});

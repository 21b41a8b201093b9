import { type Food, listStepTexts, type Recipe } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/layout';
import { useFormat } from '../../context/FormatContext';
import { joinDetails } from '../../helpers/joinDetails.helper';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FoodTile } from '../food/FoodTile';
import { ListCard } from '../layout/ListCard';
import { SectionHeader } from '../layout/SectionHeader';
import { Column, Row } from '../layout/Stack';
import { IngredientRow } from './IngredientRow';
import { ServingNutrientsCard } from './ServingNutrientsCard';
import { StepText } from './StepText';

type Props = { recipe: Recipe; food: Food };

export function RecipeOverview({ recipe, food }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const stepTexts = listStepTexts(recipe);
  const details = [
    t('recipes.servings', { count: recipe.servings }),
    food.servingG !== null &&
      t('recipes.servingWeight', {
        amount: formatQuantity('g', food.servingG, { decimalCount: 0 }),
      }),
  ];
  return (
    <>
      <Row gap={GAP}>
        <FoodTile food={food} size={72} />
        <Column flex={1}>
          <AppText role="heading" variant="heading">
            {recipe.name}
          </AppText>
          <AppText color="textMuted">{joinDetails(...details)}</AppText>
        </Column>
      </Row>
      <ServingNutrientsCard
        ingredients={recipe.ingredients}
        servings={recipe.servings}
      />
      {recipe.ingredients.length > 0 && (
        <>
          <SectionHeader title={t('recipes.ingredients.title')} />
          <ListCard>
            {recipe.ingredients.map((ingredient, index) => (
              <IngredientRow key={index} ingredient={ingredient} />
            ))}
          </ListCard>
        </>
      )}
      {stepTexts.length > 0 && (
        <>
          <SectionHeader title={t('recipes.steps.title')} />
          <Card role="list" style={styles.steps}>
            {stepTexts.map((text, index) => (
              <View key={index} role="listitem">
                <StepText index={index} text={text} />
              </View>
            ))}
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ steps: { gap: GAP } });

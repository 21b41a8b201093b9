import { calculateServingNutrients, type Recipe } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { NutrientsCard } from '../nutrition/NutrientsCard';

export function ServingNutrientsCard(
  recipe: Pick<Recipe, 'ingredients' | 'servings'>,
): ReactNode {
  const { t } = useTranslation();
  const { getDisplay } = useFormat();
  return (
    <NutrientsCard
      nutrients={calculateServingNutrients(recipe)}
      energyCaption={t('recipes.perServing', {
        energy: getDisplay('energy').unitLabel,
      })}
    />
  );
}

import { type Food, getRecipeId } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge';

const SOURCE_TONES = {
  eu_official: 'primary',
  us: 'info',
  product: 'neutral',
  user: 'warning',
  recipe: 'warning',
} as const;

export function FoodSourceBadge({
  food,
}: {
  food: Pick<Food, 'id' | 'source'>;
}): ReactNode {
  const { t } = useTranslation();
  const source = getRecipeId(food.id) ? 'recipe' : food.source;
  return (
    <Badge label={t(`portion.sources.${source}`)} tone={SOURCE_TONES[source]} />
  );
}

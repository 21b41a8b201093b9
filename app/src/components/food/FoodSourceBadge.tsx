import { type Food, getFoodKind } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge';

const SOURCE_TONES = {
  eu_official: 'primary',
  us: 'info',
  product: 'neutral',
  user: 'warning',
  recipe: 'warning',
  estimate: 'neutral',
} as const;

export function FoodSourceBadge({
  food,
}: {
  food: Pick<Food, 'id' | 'source'>;
}): ReactNode {
  const { t } = useTranslation();
  const source = getFoodKind(food);
  return (
    <Badge label={t(`portion.sources.${source}`)} tone={SOURCE_TONES[source]} />
  );
}

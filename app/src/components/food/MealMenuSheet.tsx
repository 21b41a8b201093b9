import { type Meal, MEALS } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PictureName } from '../../assets/pictures.data';
import { MenuSheet } from '../overlays/MenuSheet';

type Props = {
  meal: Meal;
  onSelect: (meal: Meal) => void;
  onClose: () => void;
};

export const MEAL_PICTURES: Record<Meal, PictureName> = {
  breakfast: 'croissant',
  lunch: 'sandwich',
  dinner: 'stew',
  snacks: 'apple',
};

export function MealMenuSheet({
  meal: selectedMeal,
  onSelect,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <MenuSheet
      title={t('portion.meal')}
      onClose={onClose}
      items={MEALS.map(meal => ({
        label: t(`common.meals.${meal}`),
        picture: MEAL_PICTURES[meal],
        isSelected: meal === selectedMeal,
        onPress: () => onSelect(meal),
      }))}
    />
  );
}

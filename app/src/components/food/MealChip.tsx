import type { Meal } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../forms/Chip';
import { MealMenuSheet } from './MealMenuSheet';

type Props = { meal: Meal; onSelect: (meal: Meal) => void };

export function MealChip({ meal, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const label = t(`common.meals.${meal}`);
  return (
    <>
      <Chip
        role="button"
        label={label}
        accessibilityLabel={`${t('portion.meal')}: ${label}`}
        trailingIcon="chevron-down"
        isSelected
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MealMenuSheet
          meal={meal}
          onSelect={onSelect}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

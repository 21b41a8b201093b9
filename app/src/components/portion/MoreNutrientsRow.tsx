import {
  calculateMeasuredNutrients,
  calculateOptionalNutrient,
  getTotalAmount,
  type MeasuredFood,
  OPTIONAL_NUTRIENTS,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFoodFormat } from '../../hooks/foods/useFoodFormat';
import { FigureRow } from '../layout/FigureRow';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { NutrientsCard } from '../nutrition/NutrientsCard';
import { Sheet } from '../overlays/Sheet';

export function MoreNutrientsRow({ food, amount }: MeasuredFood): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatOptionalNutrient } = useFoodFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('portion.moreNutrients')}
        value={t('portion.moreNutrientsHint')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('portion.valuesFor', {
            amount: formatAmount({ food, amount }),
          })}
          onClose={() => setIsOpen(false)}
        >
          <NutrientsCard
            nutrients={calculateMeasuredNutrients({ food, amount })}
          />
          <ListCard>
            {OPTIONAL_NUTRIENTS.map(nutrient => (
              <FigureRow
                key={nutrient}
                label={t(`common.nutrients.${nutrient}`)}
                value={formatOptionalNutrient(
                  calculateOptionalNutrient(
                    food,
                    nutrient,
                    getTotalAmount(amount),
                  ),
                )}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

import {
  type DateRange,
  listTopFoods,
  MACROS,
  type Nutrients,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useRecords } from '../../hooks/useRecords';
import { AppText } from '../AppText';
import { FoodTile } from '../food/FoodTile';
import { Chip } from '../forms/Chip';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { SectionHeader } from '../layout/SectionHeader';
import { Row } from '../layout/Stack';

const NUTRIENTS = ['kcal', ...MACROS] as const;

export function TopFoodList({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity, units } = useFormat();
  const [selectedNutrient, setSelectedNutrient] =
    useState<keyof Nutrients>('kcal');
  const foods = listTopFoods(
    useRecords('diary_entry', { range }),
    selectedNutrient,
  );
  const quantity = selectedNutrient === 'kcal' ? 'energy' : 'g';

  return (
    <>
      <SectionHeader title={t('insights.topFoods.title')} />
      <Row
        role="radiogroup"
        aria-label={t('insights.topFoods.title')}
        gap={6}
        isWrapping
      >
        {NUTRIENTS.map(nutrient => (
          <Chip
            key={nutrient}
            label={t(
              nutrient === 'kcal'
                ? `insights.energyTitles.${units.energy}`
                : `common.nutrients.${nutrient}`,
            )}
            isSelected={nutrient === selectedNutrient}
            onPress={() => setSelectedNutrient(nutrient)}
          />
        ))}
      </Row>
      <ListCard key={selectedNutrient}>
        {foods.length === 0 && (
          <ListRow
            title={t('insights.topFoods.empty')}
            titleColor="textMuted"
          />
        )}
        {foods.map(food => (
          <ListRow
            key={food.name}
            leading={<FoodTile food={food} />}
            title={food.name}
            subtitle={t('insights.topFoods.detail', {
              count: food.entryCount,
              amount: formatQuantity(quantity, food.amount, {
                decimalCount: 0,
              }),
            })}
            value={
              <AppText variant="label">{`${formatNumber(food.share * 100)}%`}</AppText>
            }
          />
        ))}
      </ListCard>
    </>
  );
}

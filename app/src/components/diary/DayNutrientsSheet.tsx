import {
  type LocalDate,
  OPTIONAL_NUTRIENTS,
  type OptionalNutrient,
  sumOptionalNutrient,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PictureName } from '../../assets/pictures.data';
import { useDiaryEntries } from '../../hooks/diary/useDiaryEntries';
import { useFoodFormat } from '../../hooks/foods/useFoodFormat';
import { AppText } from '../AppText';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { Sheet } from '../overlays/Sheet';
import { Tile } from '../Picture';
import { DaySummaryCard } from './DaySummaryCard';

type Props = { date: LocalDate; onClose: () => void };

const NUTRIENT_PICTURES: Record<OptionalNutrient, PictureName> = {
  fiber: 'grain',
  sugars: 'candy',
  saturatedFat: 'butter',
  salt: 'salt',
};

export function DayNutrientsSheet({ date, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatOptionalNutrient } = useFoodFormat();
  const entries = useDiaryEntries(date);
  return (
    <Sheet title={t('diary.nutrients.title')} onClose={onClose}>
      <DaySummaryCard date={date} />
      <ListCard>
        {OPTIONAL_NUTRIENTS.map(nutrient => {
          const { totalG, knownEntryCount } = sumOptionalNutrient(
            entries,
            nutrient,
          );
          const amount = formatOptionalNutrient(totalG);
          const isPartial = totalG !== null && knownEntryCount < entries.length;
          return (
            <ListRow
              key={nutrient}
              leading={<Tile picture={NUTRIENT_PICTURES[nutrient]} size={40} />}
              title={t(`common.nutrients.${nutrient}`)}
              subtitle={
                isPartial &&
                t('diary.nutrients.coverage', {
                  knownCount: knownEntryCount,
                  entryCount: entries.length,
                })
              }
              value={
                <AppText variant="label">
                  {isPartial
                    ? t('diary.nutrients.atLeast', { amount })
                    : amount}
                </AppText>
              }
            />
          );
        })}
      </ListCard>
    </Sheet>
  );
}

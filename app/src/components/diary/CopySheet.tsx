import {
  addDays,
  type DiaryEntry,
  type LocalDate,
  type Meal,
  sumNutrients,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopyEntries } from '../../hooks/diary/useCopyEntries';
import { useToday } from '../../hooks/useClock';
import { Button } from '../Button';
import { ListCard } from '../layout/ListCard';
import { NutrientsCard } from '../nutrition/NutrientsCard';
import { Sheet } from '../overlays/Sheet';
import { DayRow, MealRow } from '../portion/LogTargetRows';

type Props = {
  entries: DiaryEntry[];
  sourceDate: LocalDate;
  /** Omitted when a whole day is copied. */
  sourceMeal?: Meal;
  onClose: () => void;
};

export function CopySheet({
  entries,
  sourceDate,
  sourceMeal,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const copyEntries = useCopyEntries();
  const [date, setDate] = useState(
    sourceDate === today ? addDays(today, 1) : today,
  );
  const [meal, setMeal] = useState(sourceMeal);

  function handleCopy(): void {
    if (copyEntries(entries, { date, meal })) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t(meal ? 'diary.copy.meal' : 'diary.copy.day')}
      onClose={onClose}
      footer={
        <Button
          label={t('diary.copy.confirm', { count: entries.length })}
          icon="content-copy"
          onPress={handleCopy}
        />
      }
    >
      <NutrientsCard nutrients={sumNutrients(entries)} />
      <ListCard>
        <DayRow date={date} onSelect={setDate} />
        {meal && <MealRow meal={meal} onSelect={setMeal} />}
      </ListCard>
    </Sheet>
  );
}

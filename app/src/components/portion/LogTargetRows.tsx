import type { DateRange, LocalDate, Meal } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useToday } from '../../hooks/useClock';
import { MealMenuSheet } from '../food/MealMenuSheet';
import { ListRow } from '../layout/ListRow';
import { CalendarSheet } from '../overlays/CalendarSheet';

export function MealRow({
  meal,
  onSelect,
}: {
  meal: Meal;
  onSelect: (meal: Meal) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('portion.meal')}
        value={t(`common.meals.${meal}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MealMenuSheet
          meal={meal}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DayRow({
  date,
  calendarTitle,
  range,
  onSelect,
}: {
  date: LocalDate;
  calendarTitle?: string;
  range?: Partial<DateRange>;
  onSelect: (date: LocalDate) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('portion.day')}
        value={formatRelativeDate(date, today)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CalendarSheet
          title={calendarTitle ?? t('diary.chooseDay')}
          range={range}
          selectedDate={date}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

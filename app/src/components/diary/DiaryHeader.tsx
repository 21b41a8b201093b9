import type { LocalDate } from '@sorrel/domain';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useToday } from '../../hooks/useClock';
import { Button } from '../Button';
import { ScreenHeader } from '../layout/ScreenHeader';
import { CalendarSheet } from '../overlays/CalendarSheet';
import { DayOptions } from './DayOptions';
import { WeekStrip } from './WeekStrip';

type Props = { date: LocalDate; onSelectDate: (date: LocalDate) => void };

function DiaryHeaderContent({ date, onSelectDate }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const month = formatDate(
    date,
    date.slice(0, 4) === today.slice(0, 4) ? 'month' : 'shortMonthYear',
  );

  return (
    <>
      <ScreenHeader leading="none" title={t('diary.title')}>
        <Button
          label={month}
          accessibilityLabel={`${t('diary.chooseDay')}, ${month}`}
          icon="calendar-month-outline"
          variant="outlined"
          isCompact
          onPress={() => setIsCalendarOpen(true)}
        />
        <DayOptions date={date} onSelectDate={onSelectDate} />
      </ScreenHeader>
      <WeekStrip selectedDate={date} onSelect={onSelectDate} />
      {isCalendarOpen && (
        <CalendarSheet
          title={t('diary.chooseDay')}
          selectedDate={date}
          onSelect={onSelectDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}

export const DiaryHeader = memo(DiaryHeaderContent);

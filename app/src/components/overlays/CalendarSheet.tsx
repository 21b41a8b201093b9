import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getWeekRange,
  listDates,
  type LocalDate,
} from '@sorrel/domain';
import { chunk } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/layout';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../context/ThemeContext';
import { useToday } from '../../hooks/useClock';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout/Stack';
import { Touchable } from '../Touchable';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  selectedDate: LocalDate;
  /** Limits the dates that can be chosen. */
  range?: Partial<DateRange>;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
};

type DayCellProps = {
  date: LocalDate;
  isSelected: boolean;
  isToday: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

const GRID_DAY_COUNT = 6 * DAYS_PER_WEEK;

function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

function DayCell({
  date,
  isSelected,
  isToday,
  isDisabled,
  onPress,
}: DayCellProps): ReactNode {
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(date, 'withYear')}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.day,
          {
            backgroundColor: isSelected ? colors.primary : colors.surface,
            borderColor: isToday ? colors.primary : colors.transparent,
          },
        ]}
      >
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {getDayOfMonth(date)}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A month grid whose weeks start on Monday. Choosing a date closes it. */
export function CalendarSheet({
  title,
  selectedDate,
  range = {},
  onSelect,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const firstWeek = getWeekRange(monthStart);
  const weeks = chunk(
    listDates({
      start: firstWeek.start,
      end: addDays(firstWeek.start, GRID_DAY_COUNT - 1),
    }),
    DAYS_PER_WEEK,
  );
  const isOutOfRange = (date: LocalDate): boolean =>
    date < (range.start ?? date) || date > (range.end ?? date);

  function selectDate(date: LocalDate): void {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        !isOutOfRange(today) && (
          <Button
            label={t('common.today')}
            variant="tonal"
            onPress={() => selectDate(today)}
          />
        )
      }
    >
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label={t('common.previousMonth')}
          onPress={() => setMonthStart(getMonthStart(addDays(monthStart, -1)))}
        />
        <AppText aria-live="polite" variant="section">
          {formatDate(monthStart, 'monthYear')}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('common.nextMonth')}
          onPress={() => setMonthStart(getMonthStart(addDays(monthStart, 31)))}
        />
      </Row>
      <Column>
        <Row aria-hidden gap={0}>
          {listDates(firstWeek).map(date => (
            <AppText
              key={date}
              variant="caption"
              color="textMuted"
              align="center"
              style={styles.weekday}
            >
              {formatDate(date, 'shortWeekday')}
            </AppText>
          ))}
        </Row>
        {weeks.map(week => (
          <Row key={week[0]} gap={0}>
            {week.map(date =>
              getMonthStart(date) === monthStart ? (
                <DayCell
                  key={date}
                  date={date}
                  isSelected={date === selectedDate}
                  isToday={date === today}
                  isDisabled={isOutOfRange(date)}
                  onPress={() => selectDate(date)}
                />
              ) : (
                <View key={date} style={styles.cell} />
              ),
            )}
          </Row>
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1 },
  cell: { flex: 1, height: 48, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: 42,
    height: 42,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
});

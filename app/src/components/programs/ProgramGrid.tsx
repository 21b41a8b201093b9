import {
  DAYS_PER_WEEK,
  getSlotDate,
  type ProgramRecord,
  type ProgramSession,
  type ProgramSessionStatus,
} from '@sorrel/domain';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../context/ThemeContext';
import { useToday } from '../../hooks/useClock';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type Props = {
  program: ProgramRecord;
  sessions: ProgramSession[];
  selectedWeek: number;
  onSelectWeek: (week: number) => void;
};

export const DAY_NUMBERS = range(1, DAYS_PER_WEEK + 1);
/** 30% opacity, as the suffix of a hexadecimal color. */
const UPCOMING_ALPHA = '4d';

function DayCell({
  status = 'rest',
  isToday,
}: {
  status?: ProgramSessionStatus | 'rest';
  isToday: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = {
    rest: colors.background,
    upcoming: `${colors.brand}${UPCOMING_ALPHA}`,
    done: colors.primary,
    skipped: colors.progressTrack,
    missed: colors.warningContainer,
  }[status];

  return (
    <View style={styles.column}>
      <View
        style={[
          styles.cell,
          { backgroundColor, borderColor: colors.text },
          isToday && styles.today,
        ]}
      >
        {status === 'done' && <Icon name="check" size={16} color="onPrimary" />}
        {status === 'skipped' && (
          <Icon name="minus" size={14} color="textMuted" />
        )}
        {status === 'missed' && (
          <Icon name="exclamation" size={16} color="warning" />
        )}
      </View>
    </View>
  );
}

function GridHeader({
  startDate,
}: Pick<ProgramRecord, 'startDate'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <View aria-hidden style={styles.row}>
      <AppText variant="caption" color="textMuted" style={styles.weekLabel}>
        {startDate ? '' : t('programs.day')}
      </AppText>
      {DAY_NUMBERS.map(day => (
        <AppText
          key={day}
          variant="caption"
          color="textMuted"
          align="center"
          style={styles.column}
        >
          {startDate
            ? formatDate(
                getSlotDate(startDate, { week: 1, day }),
                'narrowWeekday',
              )
            : day}
        </AppText>
      ))}
    </View>
  );
}

export function ProgramGrid({
  program: { weeks, startDate },
  sessions,
  selectedWeek,
  onSelectWeek,
}: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <Card>
      <GridHeader startDate={startDate} />
      {range(1, weeks + 1).map(week => {
        const weekSessions = sessions.filter(session => session.week === week);
        const doneCount = weekSessions.filter(
          ({ status }) => status === 'done',
        ).length;
        const isSelected = week === selectedWeek;
        const label = t('programs.week', { week });
        return (
          <Touchable
            key={week}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${label}, ${t('programs.doneCount', { doneCount, count: weekSessions.length })}`}
            onPress={() => onSelectWeek(week)}
            style={styles.row}
          >
            <AppText
              variant="caption"
              color={isSelected ? 'primary' : 'textMuted'}
              weight={isSelected ? 'bold' : 'regular'}
              maxFontSizeMultiplier={1.1}
              style={styles.weekLabel}
            >
              {label}
            </AppText>
            {DAY_NUMBERS.map(day => (
              <DayCell
                key={day}
                status={
                  weekSessions.find(session => session.day === day)?.status
                }
                isToday={
                  startDate !== null &&
                  getSlotDate(startDate, { week, day }) === today
                }
              />
            ))}
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 3,
  },
  weekLabel: { width: 60 },
  column: { flex: 1 },
  cell: {
    height: 27,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { borderWidth: 2 },
});

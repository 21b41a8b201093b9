import {
  DAYS_PER_WEEK,
  type ReminderKind,
  type ReminderSchedule,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PictureName } from '../../assets/pictures.data';
import { useFormat } from '../../context/FormatContext';
import { joinDetails } from '../../helpers/joinDetails.helper';
import { useWeekdayNames } from '../../hooks/reminders/useWeekdayNames';
import { Toggle } from '../forms/Toggle';
import { ListRow } from '../layout/ListRow';
import { Tile } from '../Picture';
import { ScheduleSheet } from './ScheduleSheet';

type Props = {
  kind: ReminderKind;
  schedule: ReminderSchedule;
  /** Returns whether `schedule` was stored. */
  onChange: (schedule: ReminderSchedule) => boolean;
};

const PICTURES: Record<ReminderKind, PictureName> = {
  breakfast: 'croissant',
  lunch: 'salad',
  dinner: 'pasta',
  water: 'water',
  weighIn: 'scales',
  workout: 'biceps',
};

function useScheduleText(
  kind: ReminderKind,
  { time, repeat, weekdayIndexes }: ReminderSchedule,
): string {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const weekdays = useWeekdayNames().filter((_, index) =>
    weekdayIndexes.includes(index),
  );
  const weekdayText =
    weekdays.length < DAYS_PER_WEEK
      ? weekdays.map(name => name.short).join(', ')
      : null;
  const parts = repeat
    ? [
        `${formatTime(time)}–${formatTime(repeat.endTime)}`,
        t('reminders.everyHours', { count: repeat.intervalHours }),
        weekdayText,
      ]
    : [
        formatTime(time),
        weekdayText ??
          t(
            kind === 'workout' ? 'reminders.workoutDays' : 'reminders.everyDay',
          ),
      ];
  return joinDetails(...parts);
}

export function ReminderRow({ kind, schedule, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const subtitle = useScheduleText(kind, schedule);
  const name = t(`reminders.kinds.${kind}`);

  return (
    <>
      <ListRow
        leading={<Tile picture={PICTURES[kind]} />}
        title={name}
        subtitle={subtitle}
        onPress={() => setIsSheetOpen(true)}
        trailing={
          <Toggle
            label={t('reminders.named', { name })}
            isOn={schedule.isEnabled}
            onChange={isEnabled => onChange({ ...schedule, isEnabled })}
          />
        }
      />
      {isSheetOpen && (
        <ScheduleSheet
          kind={kind}
          initialSchedule={schedule}
          onSave={edited => setIsSheetOpen(!onChange(edited))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

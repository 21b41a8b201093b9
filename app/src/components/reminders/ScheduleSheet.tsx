import {
  findScheduleIssue,
  type ReminderKind,
  type ReminderSchedule,
} from '@sorrel/domain';
import { isEqual, xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWeekdayNames } from '../../hooks/reminders/useWeekdayNames';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FieldError } from '../forms/FieldError';
import { ListCard } from '../layout/ListCard';
import { Column, Row } from '../layout/Stack';
import { Sheet } from '../overlays/Sheet';
import { GRID_GAP, GridOption } from './GridOption';
import { TimeRow } from './TimeRow';

type Props = {
  kind: ReminderKind;
  initialSchedule: ReminderSchedule;
  onSave: (schedule: ReminderSchedule) => void;
  onClose: () => void;
};
type FieldProps = {
  schedule: ReminderSchedule;
  onChange: (schedule: ReminderSchedule) => void;
};

const INTERVAL_HOUR_COUNTS = [1, 2, 3, 4];

function OptionRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Column role="group" aria-label={label} gap={GRID_GAP}>
      <AppText variant="small" weight="semibold" color="textMuted">
        {label}
      </AppText>
      <Row gap={GRID_GAP}>{children}</Row>
    </Column>
  );
}

function TimeFields({ schedule, onChange }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const { repeat } = schedule;
  return (
    <>
      <ListCard>
        <TimeRow
          title={t(repeat ? 'reminders.from' : 'reminders.time')}
          time={schedule.time}
          onChange={time => onChange({ ...schedule, time })}
        />
        {repeat && (
          <TimeRow
            title={t('reminders.until')}
            time={repeat.endTime}
            onChange={endTime =>
              onChange({ ...schedule, repeat: { ...repeat, endTime } })
            }
          />
        )}
      </ListCard>
      {repeat && (
        <OptionRow label={t('reminders.interval')}>
          {INTERVAL_HOUR_COUNTS.map(count => (
            <GridOption
              key={count}
              role="radio"
              label={t('reminders.hours', { count })}
              accessibilityLabel={t('reminders.everyHours', { count })}
              isSelected={count === repeat.intervalHours}
              onPress={() =>
                onChange({
                  ...schedule,
                  repeat: { ...repeat, intervalHours: count },
                })
              }
            />
          ))}
        </OptionRow>
      )}
    </>
  );
}

function WeekdayField({ schedule, onChange }: FieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionRow label={t('reminders.days')}>
      {useWeekdayNames().map(({ long, short }, index) => (
        <GridOption
          key={long}
          role="checkbox"
          label={short}
          accessibilityLabel={long}
          isSelected={schedule.weekdayIndexes.includes(index)}
          onPress={() =>
            onChange({
              ...schedule,
              weekdayIndexes: xor(schedule.weekdayIndexes, [index]).sort(),
            })
          }
        />
      ))}
    </OptionRow>
  );
}

/** Saving also switches the reminder on. */
export function ScheduleSheet({
  kind,
  initialSchedule,
  onSave,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [schedule, setSchedule] = useState(initialSchedule);
  const issue = findScheduleIssue(schedule);

  return (
    <Sheet
      title={t('reminders.named', { name: t(`reminders.kinds.${kind}`) })}
      isDirty={!isEqual(schedule, initialSchedule)}
      onClose={onClose}
      footer={
        <Button
          label={t(
            schedule.isEnabled ? 'common.save' : 'reminders.saveAndEnable',
          )}
          isDisabled={issue !== null}
          onPress={() => onSave({ ...schedule, isEnabled: true })}
        />
      }
    >
      <TimeFields schedule={schedule} onChange={setSchedule} />
      {kind !== 'workout' && (
        <WeekdayField schedule={schedule} onChange={setSchedule} />
      )}
      {issue && <FieldError message={t(`reminders.issues.${issue}`)} />}
    </Sheet>
  );
}

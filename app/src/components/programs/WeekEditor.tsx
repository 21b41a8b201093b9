import { copyProgramWeek, type ProgramDay } from '@sorrel/domain';
import { range } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import { Button } from '../Button';
import { ListCard } from '../layout/ListCard';
import { type MenuItem, MenuSheet } from '../overlays/MenuSheet';
import { type ChangeDays, ProgramDayRow } from './ProgramDayRow';
import { DAY_NUMBERS } from './ProgramGrid';
import { WeekHeader } from './WeekHeader';

type Props = {
  weekCount: number;
  days: ProgramDay[];
  onChange: (days: ProgramDay[]) => void;
};
type CopyButtonProps = Omit<Props, 'onChange'> & {
  week: number;
  onChange: ChangeDays;
};

function CopyWeekButton({
  week,
  weekCount,
  days,
  onChange,
}: CopyButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const otherWeeks = range(1, weekCount + 1).filter(
    otherWeek => otherWeek !== week,
  );
  const laterWeeks = otherWeeks.filter(otherWeek => otherWeek > week);

  const createItem = (label: string, targetWeeks: number[]): MenuItem => ({
    label,
    onPress: () =>
      onChange(
        copyProgramWeek(days, week, targetWeeks),
        t('programs.editor.weekCopied', { week, count: targetWeeks.length }),
      ),
  });
  const items = [
    ...(laterWeeks.length > 1
      ? [createItem(t('programs.editor.allLaterWeeks'), laterWeeks)]
      : []),
    ...otherWeeks.map(otherWeek =>
      createItem(t('programs.week', { week: otherWeek }), [otherWeek]),
    ),
  ];

  return (
    <>
      <Button
        label={t('programs.editor.copy')}
        accessibilityLabel={t('programs.editor.copyWeek', { week })}
        variant="tonal"
        isCompact
        isDisabled={items.length === 0 || !days.some(day => day.week === week)}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('programs.editor.copyWeekTo', { week })}
          items={items}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

export function WeekEditor({ weekCount, days, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const [selectedWeek, setSelectedWeek] = useState(1);
  const week = Math.min(selectedWeek, weekCount);

  const changeDays: ChangeDays = (nextDays, undoMessage) => {
    onChange(nextDays);
    // Without a new message the toast closes, because an earlier Undo would revert this change too.
    showToast(
      undoMessage
        ? {
            message: undoMessage,
            action: { label: t('common.undo'), onPress: () => onChange(days) },
          }
        : null,
    );
  };

  return (
    <>
      <WeekHeader
        title={t('programs.weekOf', { week, weekCount })}
        week={week}
        weekCount={weekCount}
        onSelectWeek={setSelectedWeek}
      >
        <CopyWeekButton
          week={week}
          weekCount={weekCount}
          days={days}
          onChange={changeDays}
        />
      </WeekHeader>
      <ListCard>
        {DAY_NUMBERS.map(day => (
          <ProgramDayRow
            key={day}
            slot={{ week, day }}
            days={days}
            onChange={changeDays}
          />
        ))}
      </ListCard>
    </>
  );
}

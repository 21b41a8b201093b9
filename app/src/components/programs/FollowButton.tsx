import { addDays, getWeekRange, type ProgramRecord } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useProgramActions } from '../../hooks/programs/useProgramActions';
import { useToday } from '../../hooks/useClock';
import { Button } from '../Button';
import { CalendarSheet } from '../overlays/CalendarSheet';
import { type MenuItem, MenuSheet } from '../overlays/MenuSheet';

export function FollowButton({
  program,
}: {
  program: ProgramRecord;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { followProgram } = useProgramActions(program);
  const [openSheet, setOpenSheet] = useState<'menu' | 'calendar' | null>(null);
  const today = useToday();
  const nextMonday = addDays(getWeekRange(today).end, 1);
  const sheetProps = {
    title: t('programs.follow.title'),
    onClose: () => setOpenSheet(null),
  };

  const items: MenuItem[] = [
    {
      label: t('common.today'),
      description: formatDate(today, 'full'),
      icon: 'play',
      onPress: () => followProgram(today),
    },
    {
      label: t('programs.follow.nextMonday'),
      description: formatDate(nextMonday, 'full'),
      icon: 'calendar-arrow-right',
      onPress: () => followProgram(nextMonday),
    },
    {
      label: t('programs.follow.otherDate'),
      icon: 'calendar-month-outline',
      onPress: () => setOpenSheet('calendar'),
    },
  ];

  return (
    <>
      <Button
        label={t(
          program.startDate ? 'programs.follow.again' : 'programs.follow.label',
        )}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && <MenuSheet {...sheetProps} items={items} />}
      {openSheet === 'calendar' && (
        <CalendarSheet
          {...sheetProps}
          selectedDate={today}
          range={{ start: today }}
          onSelect={followProgram}
        />
      )}
    </>
  );
}

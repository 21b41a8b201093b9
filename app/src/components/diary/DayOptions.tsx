import type { LocalDate } from '@sorrel/domain';
import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useDiaryEntries } from '../../hooks/diary/useDiaryEntries';
import { useToday } from '../../hooks/useClock';
import { IconButton } from '../IconButton';
import { type MenuItem, MenuSheet } from '../overlays/MenuSheet';
import { WaterSheet } from '../water/WaterSheet';
import { CopySheet } from './CopySheet';
import { DayNutrientsSheet } from './DayNutrientsSheet';

type Props = { date: LocalDate; onSelectDate: (date: LocalDate) => void };

export function DayOptions({ date, onSelectDate }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  const entries = useDiaryEntries(date);
  const [openSheet, setOpenSheet] = useState<
    'menu' | 'copy' | 'nutrients' | 'water' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);
  const menuItems = compact<MenuItem | false>([
    date !== today && {
      label: t('diary.goToToday'),
      icon: 'calendar-today',
      onPress: () => onSelectDate(today),
    },
    {
      label: t('diary.nutrients.title'),
      description: t('diary.nutrients.description'),
      icon: 'chart-donut',
      onPress: () => setOpenSheet('nutrients'),
    },
    {
      label: t('water.title'),
      description: t('diary.waterDescription'),
      icon: 'water-outline',
      onPress: () => setOpenSheet('water'),
    },
    entries.length > 0 && {
      label: t('diary.copy.day'),
      description: t('diary.copy.description'),
      icon: 'content-copy',
      onPress: () => setOpenSheet('copy'),
    },
  ]);

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('diary.dayOptions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={formatRelativeDate(date, today)}
          items={menuItems}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'copy' && (
        <CopySheet entries={entries} sourceDate={date} onClose={closeSheet} />
      )}
      {openSheet === 'nutrients' && (
        <DayNutrientsSheet date={date} onClose={closeSheet} />
      )}
      {openSheet === 'water' && <WaterSheet date={date} onClose={closeSheet} />}
    </>
  );
}

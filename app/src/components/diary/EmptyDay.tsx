import { useNavigation } from '@react-navigation/native';
import { addDays, type LocalDate } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopyEntries } from '../../hooks/diary/useCopyEntries';
import { useDiaryEntries } from '../../hooks/diary/useDiaryEntries';
import { useCurrentLogTarget } from '../../hooks/useClock';
import { Button } from '../Button';
import { EmptyState } from '../states/EmptyState';

export function EmptyDay({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date: today, meal } = useCurrentLogTarget();
  const previousEntries = useDiaryEntries(addDays(date, -1));
  const copyEntries = useCopyEntries();
  return (
    <EmptyState
      picture="plate"
      title={t('diary.empty.title')}
      message={t('diary.empty.message')}
    >
      <Button
        label={t('logFood.title')}
        icon="plus"
        onPress={() => navigation.navigate('LogFood', { date, meal })}
      />
      {previousEntries.length > 0 && (
        <Button
          label={t(
            date === today
              ? 'diary.empty.copyYesterday'
              : 'diary.empty.copyPreviousDay',
          )}
          variant="text"
          onPress={() => copyEntries(previousEntries, { date })}
        />
      )}
    </EmptyState>
  );
}

import {
  copyEntryContent,
  type DiaryEntry,
  type LocalDate,
  type Meal,
} from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { useAddEntries } from './useAddEntries';

/** Without `meal`, each copy goes to the meal of its original. */
type CopyEntries = (
  entries: readonly DiaryEntry[],
  target: { date: LocalDate; meal?: Meal },
) => boolean;

export function useCopyEntries(): CopyEntries {
  const { t } = useTranslation();
  const addEntries = useAddEntries();
  return (entries, { date, meal }) =>
    addEntries(
      entries.map(entry => ({
        ...copyEntryContent(entry),
        date,
        meal: meal ?? entry.meal,
      })),
      { undoMessage: t('diary.copy.done', { count: entries.length }) },
    );
}

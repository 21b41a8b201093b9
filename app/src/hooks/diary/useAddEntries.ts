import type { EntryContent } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useDependencies } from '../../context/AppContext';
import type { LogTarget } from '../../types/routes/main.type';
import { useWriteRecords } from '../useWriteRecords';

/** Returns whether the entries were stored. */
type AddEntries = (
  entries: (EntryContent & LogTarget)[],
  options?: { undoMessage?: string },
) => boolean;

export function useAddEntries(): AddEntries {
  const { clock } = useDependencies();
  const writeRecords = useWriteRecords();
  return (entries, options) =>
    writeRecords(
      entries.map((entry, index) => ({
        type: 'diary_entry',
        id: createUuid(),
        // A meal lists its entries by createdAt, so the offset keeps the given order.
        data: {
          ...entry,
          createdAt: new Date(clock.getNowMs() + index).toISOString(),
        },
      })),
      options,
    );
}

/** Adds one entry and offers Undo. */
export function useAddEntry(): (
  content: EntryContent,
  target: LogTarget,
) => boolean {
  const { t } = useTranslation();
  const addEntries = useAddEntries();
  return (content, { date, meal }) =>
    addEntries([{ ...content, date, meal }], {
      undoMessage: t('diary.added', {
        name: content.name ?? t('diary.unnamedEntry'),
        meal: t(`diary.mealsInSentence.${meal}`),
      }),
    });
}

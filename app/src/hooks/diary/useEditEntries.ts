import type { EntryContent } from '@sorrel/domain';
import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { StoredRecord } from '../../storage/RecordStore';
import type { LogTarget } from '../../types/routes/main.type';
import { useWriteRecords } from '../useWriteRecords';

type EntryEdits = {
  updateEntry: (
    entry: StoredRecord<'diary_entry'>,
    changes: Partial<EntryContent & LogTarget>,
  ) => boolean;
  /** `name` describes the entries in the Undo message. */
  deleteEntries: (
    entries: readonly { id: string }[],
    name: string | null,
  ) => boolean;
};

export function useEditEntries(): EntryEdits {
  const { t } = useTranslation();
  const writeRecords = useWriteRecords();
  return {
    updateEntry(entry, changes) {
      const data = { ...entry, ...changes };
      // Saving is also how a rejected entry is sent again.
      const isUnchanged =
        isEqual(data, entry) && entry.syncState !== 'conflict';
      return (
        isUnchanged ||
        writeRecords([{ type: 'diary_entry', id: entry.id, data }])
      );
    },
    deleteEntries: (entries, name) =>
      writeRecords(
        entries.map(({ id }) => ({ type: 'diary_entry', id, data: null })),
        {
          undoMessage: t('diary.deleted', {
            name: name ?? t('diary.unnamedEntry'),
          }),
        },
      ),
  };
}

import type { RecordWrite } from '@sorrel/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../context/AppContext';
import { useUser } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import type { RecordStore } from '../storage/RecordStore';

type WriteOptions = {
  /** Shown in a toast whose Undo restores the previous records. */
  undoMessage?: string;
  /** Skips the haptic, for writes made on every keystroke. */
  isSilent?: boolean;
};

/** Returns whether the writes were stored. After a failure the caller keeps its form open. */
export type WriteRecords = (
  writes: readonly RecordWrite[],
  options?: WriteOptions,
) => boolean;

function buildUndoWrites(
  records: RecordStore,
  writes: readonly RecordWrite[],
): RecordWrite[] {
  // TypeScript cannot correlate `type` with the data that `getRecord` returns for it.
  return writes.map(
    ({ type, id }) =>
      ({ type, id, data: records.getRecord(type, id) }) as RecordWrite,
  );
}

/** How screens save and delete: with a haptic on success and a message on failure. */
export function useWriteRecords(): WriteRecords {
  const { t } = useTranslation();
  const { records } = useUser().storage;
  const { haptics } = useDependencies();
  const showToast = useToast();

  return useCallback<WriteRecords>(
    function writeRecords(writes, { undoMessage, isSilent } = {}) {
      try {
        const undoWrites = undoMessage ? buildUndoWrites(records, writes) : [];
        records.writeRecords(writes);
        if (undoMessage) {
          showToast({
            message: undoMessage,
            action: {
              label: t('common.undo'),
              onPress: () => writeRecords(undoWrites),
            },
          });
        }
      } catch (error) {
        console.warn('writeRecords failed', error);
        showToast({ message: t('common.errors.saveFailed') });
        return false;
      }
      if (!isSilent) {
        haptics.playLightImpact();
      }
      return true;
    },
    [haptics, records, showToast, t],
  );
}

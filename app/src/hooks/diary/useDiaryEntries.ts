import type { LocalDate } from '@sorrel/domain';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { StoredRecord } from '../../storage/RecordStore';
import { useRecords } from '../useRecords';

/** One day's entries in the order that they were logged. */
export function useDiaryEntries(
  date: LocalDate,
): StoredRecord<'diary_entry'>[] {
  const entries = useRecords('diary_entry', {
    range: { start: date, end: date },
  });
  return useMemo(() => sortBy(entries, ['createdAt']), [entries]);
}

import type { LocalDate } from '@sorrel/domain';
import { useState } from 'react';
import { useDependencies } from '../../context/AppContext';
import type { StoredRecord } from '../../storage/RecordStore';
import { useDiaryEntries } from './useDiaryEntries';

/** The entries of `date` that were logged after the calling screen opened. */
export function useAddedEntries(
  date: LocalDate,
): StoredRecord<'diary_entry'>[] {
  const { clock } = useDependencies();
  const entries = useDiaryEntries(date);
  // Both are needed: another phone's entries can arrive later, or carry a later time.
  const [openedAt] = useState(() => new Date(clock.getNowMs()).toISOString());
  const [initialIds] = useState(() => new Set(entries.map(entry => entry.id)));
  return entries.filter(
    entry => entry.createdAt >= openedAt && !initialIds.has(entry.id),
  );
}

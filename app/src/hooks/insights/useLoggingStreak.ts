import { useFocusEffect } from '@react-navigation/native';
import { countDaysBetween } from '@sorrel/domain';
import { useCallback, useState } from 'react';
import { useUser } from '../../context/SessionContext';
import { findStreakStart } from '../../storage/loggingStreak';
import { useToday } from '../useClock';
import { useStorageQuery } from '../useRecords';

/**
 * The number of consecutive logged days. Today extends the streak once logged and
 * does not end it before midnight. A write checks only the streak's two ends; the
 * days between are read again when the screen gains focus.
 */
export function useLoggingStreak(): number {
  const { database } = useUser().storage;
  const today = useToday();
  const [knownStart, setKnownStart] = useState(() =>
    findStreakStart(database, today),
  );

  useFocusEffect(
    useCallback(
      () => setKnownStart(findStreakStart(database, today)),
      [database, today],
    ),
  );

  return useStorageQuery(
    ['diary_entry'],
    useCallback(
      ({ records }) => {
        const start = findStreakStart(database, knownStart);
        const [todayEntry] = records.listRecords('diary_entry', {
          range: { start: today, end: today },
          limit: 1,
        });
        return countDaysBetween(start, today) + (todayEntry ? 1 : 0);
      },
      [database, knownStart, today],
    ),
  );
}

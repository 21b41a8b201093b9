import { type LocalDate, MEALS } from '@sorrel/domain';
import { type ReactNode, useCallback, useState } from 'react';
import { DayNutrientsSheet } from '../../components/diary/DayNutrientsSheet';
import { DaySummaryCard } from '../../components/diary/DaySummaryCard';
import { DiaryHeader } from '../../components/diary/DiaryHeader';
import { EmptyDay } from '../../components/diary/EmptyDay';
import { MealCard } from '../../components/diary/MealCard';
import { Screen } from '../../components/layout/Screen';
import { Column } from '../../components/layout/Stack';
import { EntryEditSheet } from '../../components/portion/EntryEditSheet';
import { SyncBanner } from '../../components/states/SyncBanner';
import { Touchable } from '../../components/Touchable';
import { GAP } from '../../constants/layout';
import { useDiaryEntries } from '../../hooks/diary/useDiaryEntries';
import { useToday } from '../../hooks/useClock';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import type { StoredRecord } from '../../storage/RecordStore';
import type { DiaryScreenProps } from '../../types/routes/main.type';

export function DiaryScreen({
  navigation,
  route,
}: DiaryScreenProps<'Diary'>): ReactNode {
  const today = useToday();
  // Today is stored as no date, so that the diary follows it past midnight.
  const date = route.params?.date ?? today;
  const entries = useDiaryEntries(date);
  const refreshControl = useSyncRefreshControl();
  const [editedEntry, setEditedEntry] =
    useState<StoredRecord<'diary_entry'> | null>(null);
  const [isShowingNutrients, setIsShowingNutrients] = useState(false);

  const selectDate = useCallback(
    (selectedDate: LocalDate) =>
      navigation.setParams({
        date: selectedDate === today ? undefined : selectedDate,
      }),
    [navigation, today],
  );

  return (
    <Screen
      hasTabBar
      refreshControl={refreshControl}
      header={<DiaryHeader date={date} onSelectDate={selectDate} />}
    >
      <SyncBanner />
      {entries.length === 0 ? (
        <EmptyDay date={date} />
      ) : (
        <Column key={date} gap={GAP}>
          <Touchable onPress={() => setIsShowingNutrients(true)}>
            <DaySummaryCard date={date} />
          </Touchable>
          {MEALS.map(meal => (
            <MealCard
              key={meal}
              date={date}
              meal={meal}
              entries={entries.filter(entry => entry.meal === meal)}
              onEditEntry={setEditedEntry}
            />
          ))}
        </Column>
      )}
      {editedEntry && (
        <EntryEditSheet
          entry={editedEntry}
          onClose={() => setEditedEntry(null)}
        />
      )}
      {isShowingNutrients && (
        <DayNutrientsSheet
          date={date}
          onClose={() => setIsShowingNutrients(false)}
        />
      )}
    </Screen>
  );
}

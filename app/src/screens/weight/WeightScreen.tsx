import type { WeightEntry } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Column } from '../../components/layout/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { GoalWeightCard } from '../../components/weight/GoalWeightCard';
import { WeightChartCard } from '../../components/weight/WeightChartCard';
import { WeightEntryList } from '../../components/weight/WeightEntryList';
import { WeightEntrySheet } from '../../components/weight/WeightEntrySheet';
import { GAP } from '../../constants/layout';
import { useWeightStatus } from '../../hooks/weight/useWeightHistory';
import type { HomeScreenProps } from '../../types/routes/main.type';

export function WeightScreen({
  navigation,
  route,
}: HomeScreenProps<'Weight'>): ReactNode {
  const { t } = useTranslation();
  const status = useWeightStatus();
  const [editedEntry, setEditedEntry] = useState<WeightEntry | null>(null);

  return (
    <>
      <Screen
        isScrollable={status === null}
        header={<ScreenHeader title={t('weight.title')} />}
        footer={
          <Button
            label={t('weight.log')}
            icon="plus"
            onPress={() => navigation.setParams({ isLoggingWeight: true })}
          />
        }
      >
        {status ? (
          <WeightEntryList
            onEdit={setEditedEntry}
            header={
              <Column gap={GAP} style={styles.listHeader}>
                <WeightChartCard {...status} />
                <GoalWeightCard {...status} />
                <SectionHeader title={t('weight.entries')} />
              </Column>
            }
          />
        ) : (
          <EmptyState
            picture="scales"
            title={t('weight.empty.title')}
            message={t('weight.empty.message')}
          />
        )}
      </Screen>
      {editedEntry && (
        <WeightEntrySheet
          entry={editedEntry}
          initialKg={editedEntry.kg}
          onClose={() => setEditedEntry(null)}
        />
      )}
      {route.params?.isLoggingWeight && (
        <WeightEntrySheet
          initialKg={status?.latest.kg ?? null}
          onClose={() => navigation.setParams({ isLoggingWeight: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: GAP },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ProgramsSection } from '../../components/programs/ProgramsSection';
import { HistorySection } from '../../components/workouts/HistorySection';
import { NewWorkoutButton } from '../../components/workouts/NewWorkoutButton';
import { PlannedSection } from '../../components/workouts/PlannedSection';
import { PAGE_PADDING } from '../../constants/layout';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import type {
  WorkoutsScreenProps,
  WorkoutsSection,
} from '../../types/routes/workouts.type';

const SECTIONS: WorkoutsSection[] = ['planned', 'history', 'programs'];

export function WorkoutsScreen({
  navigation,
  route,
}: WorkoutsScreenProps<'Workouts'>): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const selectedSection = route.params?.section ?? 'planned';

  return (
    <Screen
      hasTabBar
      isScrollable={selectedSection !== 'history'}
      refreshControl={refreshControl}
      header={
        <>
          <ScreenHeader title={t('workouts.title')} leading="none">
            <IconButton
              icon="book-open-outline"
              size={40}
              label={t('exercises.title')}
              onPress={() => navigation.navigate('Exercises')}
            />
            <NewWorkoutButton />
          </ScreenHeader>
          <SegmentedControl
            label={t('workouts.title')}
            values={SECTIONS}
            selectedValue={selectedSection}
            getLabel={section => t(`workouts.sections.${section}`)}
            onSelect={section => navigation.setParams({ section })}
            style={styles.sections}
          />
        </>
      }
    >
      {selectedSection === 'planned' && <PlannedSection />}
      {selectedSection === 'history' && <HistorySection />}
      {selectedSection === 'programs' && <ProgramsSection />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: PAGE_PADDING, marginBottom: 8 },
});

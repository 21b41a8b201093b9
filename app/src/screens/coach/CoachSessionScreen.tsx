import type { CoachDraft } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Disclaimer } from '../../components/Disclaimer';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Row } from '../../components/layout/Stack';
import { Notice } from '../../components/states/Notice';
import { ExerciseSummaryList } from '../../components/workouts/ExerciseSummaryList';
import { WorkoutHero } from '../../components/workouts/WorkoutHero';
import { useToday } from '../../hooks/useClock';
import { useSaveWorkout } from '../../hooks/workouts/useSaveWorkout';
import type { WorkoutsScreenProps } from '../../types/routes/workouts.type';

function DraftDetails({ draft }: { draft: CoachDraft }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <WorkoutHero
        workout={draft}
        caption={t(
          draft.isStandard
            ? 'coach.session.standard'
            : 'coach.session.personal',
        )}
      >
        <AppText>{draft.reason}</AppText>
      </WorkoutHero>
      {draft.isStandard && (
        <Notice
          tone="neutral"
          icon="information-outline"
          message={t('coach.session.standardNotice')}
        />
      )}
      <Disclaimer />
      <ExerciseSummaryList exercises={draft.exercises} />
    </>
  );
}

export function CoachSessionScreen({
  navigation,
  route,
}: WorkoutsScreenProps<'CoachSession'>): ReactNode {
  const { t } = useTranslation();
  const saveWorkout = useSaveWorkout();
  const { workoutId, draft } = route.params;
  // A draft can be reopened on a later day.
  const workout = { ...draft, date: useToday() };

  function handleSave(): void {
    if (saveWorkout(workoutId, workout)) {
      navigation.popTo('Workouts', { section: 'planned' });
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('coach.session.title')} />}
      footer={
        <Row gap={10}>
          <Button
            label={t('common.edit')}
            icon="pencil-outline"
            variant="outlined"
            onPress={() =>
              navigation.navigate('WorkoutEditor', {
                mode: 'plan',
                workoutId,
                workout,
              })
            }
          />
          <Button
            label={t('coach.session.save')}
            onPress={handleSave}
            style={styles.saveButton}
          />
        </Row>
      }
    >
      <DraftDetails draft={workout} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { flex: 1 },
});

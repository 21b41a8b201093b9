import {
  calculateVolumeKg,
  countSets,
  filterSets,
  hasSetResult,
  type Workout,
  type WorkoutExercise,
} from '@sorrel/domain';
import { compact } from 'es-toolkit';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DarkCard } from '../../components/Card';
import { Toggle } from '../../components/forms/Toggle';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Column, Row } from '../../components/layout/Stack';
import { Picture } from '../../components/Picture';
import { Figures } from '../../components/workouts/Figures';
import { NewRecords } from '../../components/workouts/NewRecords';
import {
  WorkoutNotesField,
  WorkoutTimingFields,
  WorkoutTitleField,
} from '../../components/workouts/WorkoutFields';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRestTimer } from '../../hooks/workouts/useRestTimer';
import { useSaveWorkout } from '../../hooks/workouts/useSaveWorkout';
import { useWorkoutForm } from '../../hooks/workouts/useWorkoutForm';
import { useWorkoutFormat } from '../../hooks/workouts/useWorkoutFormat';
import type { WorkoutFlowScreenProps } from '../../types/routes/workouts.type';

type OpenSetsProps = {
  workout: Workout;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

function ResultCard({
  exercises,
}: {
  exercises: WorkoutExercise[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatVolume } = useWorkoutFormat();
  const volumeKg = calculateVolumeKg(exercises);
  return (
    <DarkCard>
      <Column gap={14}>
        <Row gap={14}>
          <Picture name="party" size={52} />
          <Column flex={1}>
            <AppText role="heading" variant="heading">
              {t('workouts.summary.heading')}
            </AppText>
            <AppText variant="small" color="textMuted">
              {t('workouts.summary.hint')}
            </AppText>
          </Column>
        </Row>
        {exercises.length > 0 && (
          <Figures
            variant="section"
            figures={compact([
              {
                label: t('workouts.figures.exercises', {
                  count: exercises.length,
                }),
                value: String(exercises.length),
              },
              {
                label: t('workouts.figures.sets', {
                  count: countSets(exercises),
                }),
                value: String(countSets(exercises)),
              },
              volumeKg > 0 && {
                label: t('workouts.figures.volume'),
                value: formatVolume(volumeKg),
              },
            ])}
          />
        )}
      </Column>
    </DarkCard>
  );
}

function OpenSetsToggle({ workout, isOn, onChange }: OpenSetsProps): ReactNode {
  const { t } = useTranslation();
  const openSetCount = countSets(
    filterSets(workout.exercises, set => !set.isDone && hasSetResult(set)),
  );
  const includeLabel = t('workouts.summary.includeSets', {
    count: openSetCount,
  });
  return (
    openSetCount > 0 && (
      <ListCard>
        <ListRow
          title={includeLabel}
          subtitle={t('workouts.summary.includeSetsHint')}
          trailing={
            <Toggle label={includeLabel} isOn={isOn} onChange={onChange} />
          }
        />
      </ListCard>
    )
  );
}

export function WorkoutSummaryScreen({
  navigation,
  route,
}: WorkoutFlowScreenProps<'WorkoutSummary'>): ReactNode {
  const { t } = useTranslation();
  const { workoutId, workout } = route.params;
  const { stopRest } = useRestTimer();
  const saveWorkout = useSaveWorkout();
  const [hasAllSets, setHasAllSets] = useState(
    filterSets(workout.exercises, set => set.isDone).length === 0,
  );
  const exercises = useMemo(
    () =>
      filterSets(
        workout.exercises,
        set => set.isDone || (hasAllSets && hasSetResult(set)),
      ),
    [hasAllSets, workout],
  );
  const form = useWorkoutForm(
    { ...workout, state: 'done', exercises },
    workout.kcalBurned > 0 ? workout : undefined,
  );
  const leaveScreen = useLeaveGuard(form.isDirty);

  function handleSave(): void {
    const result = form.validateForm();
    if (result && saveWorkout(workoutId, result)) {
      stopRest();
      leaveScreen(() => navigation.popTo('Tabs'));
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('workouts.summary.title')} />}
      footer={
        <Button label={t('workouts.summary.save')} onPress={handleSave} />
      }
    >
      <ResultCard exercises={exercises} />
      <OpenSetsToggle
        workout={workout}
        isOn={hasAllSets}
        onChange={setHasAllSets}
      />
      <WorkoutTimingFields form={form} />
      <NewRecords workoutId={workoutId} exercises={exercises} />
      <WorkoutTitleField form={form} />
      <WorkoutNotesField form={form} />
    </Screen>
  );
}

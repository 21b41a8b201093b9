import {
  createActivityExercises,
  createPlannedWorkout,
  type Exercise,
  getCatalogExercise,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ActivityGrid } from '../../components/workouts/ActivityGrid';
import {
  WorkoutNotesField,
  WorkoutTimingFields,
  WorkoutTitleField,
} from '../../components/workouts/WorkoutFields';
import { useToday } from '../../hooks/useClock';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSaveWorkout } from '../../hooks/workouts/useSaveWorkout';
import { useWorkoutForm } from '../../hooks/workouts/useWorkoutForm';
import type { WorkoutsScreenProps } from '../../types/routes/workouts.type';

const DEFAULT_DURATION_MIN = 30;

export function LogActivityScreen({
  navigation,
}: WorkoutsScreenProps<'LogActivity'>): ReactNode {
  const { t } = useTranslation();
  const saveWorkout = useSaveWorkout();
  const [workoutId] = useState(() => createUuid());
  const [date] = useState(useToday());
  const [activity, setActivity] = useState<Exercise | null>(
    getCatalogExercise('walking'),
  );
  const template = {
    title: activity?.name ?? t('workouts.activity.strength'),
    exercises: createActivityExercises(activity, DEFAULT_DURATION_MIN),
  };
  const form = useWorkoutForm({
    ...createPlannedWorkout(template, date),
    state: 'done',
    durationMin: DEFAULT_DURATION_MIN,
  });
  const leaveScreen = useLeaveGuard(form.isDirty);

  function handleSave(): void {
    const result = form.validateForm();
    if (result && saveWorkout(workoutId, result)) {
      leaveScreen(() => navigation.popTo('Workouts', { section: 'history' }));
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('workouts.new.log')} leading="close" />}
      footer={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <ActivityGrid activity={activity} onSelect={setActivity} />
      <WorkoutTimingFields form={form} />
      <WorkoutTitleField form={form} />
      <WorkoutNotesField form={form} />
    </Screen>
  );
}

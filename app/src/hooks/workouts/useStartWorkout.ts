import { useNavigation } from '@react-navigation/native';
import {
  createPlannedWorkout,
  startWorkout,
  type Workout,
} from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useDependencies } from '../../context/AppContext';
import { useUser } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { prefillExercise } from '../../helpers/exerciseHistory.helper';
import {
  findRunningWorkout,
  type WorkoutRecord,
} from '../../storage/workoutQueries';
import { useToday } from '../useClock';
import { useWriteRecords } from '../useWriteRecords';

type WorkoutStarter = {
  /** Also resumes `workout` when it is the one in progress. */
  startPlannedWorkout: (workout: WorkoutRecord) => void;
  /** Without `template`, the workout starts empty. */
  startNewWorkout: (template?: Pick<Workout, 'title' | 'exercises'>) => void;
};

/** One workout runs at a time: starting a second opens the first. */
export function useStartWorkout(): WorkoutStarter {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useDependencies();
  const { database } = useUser().storage;
  const today = useToday();
  const showToast = useToast();
  const writeRecords = useWriteRecords();

  function openLog(workoutId: string): void {
    navigation.navigate('WorkoutFlow', {
      screen: 'WorkoutLog',
      params: { workoutId },
    });
  }

  function storeAndOpenWorkout(id: string, workout: Workout): void {
    const runningWorkout = findRunningWorkout(database);
    if (runningWorkout) {
      if (runningWorkout.id !== id) {
        showToast({ message: t('workouts.log.alreadyRunning') });
      }
      openLog(runningWorkout.id);
      return;
    }
    const exercises = workout.exercises.map(exercise =>
      prefillExercise(database, exercise),
    );
    if (
      writeRecords([{ type: 'workout', id, data: { ...workout, exercises } }])
    ) {
      // An earlier Undo would overwrite the workout that has just started.
      showToast(null);
      openLog(id);
    }
  }

  return {
    startPlannedWorkout: workout =>
      storeAndOpenWorkout(
        workout.id,
        startWorkout(workout, clock.getNowMs(), today),
      ),
    startNewWorkout: (
      template = { title: t('workouts.defaultTitle'), exercises: [] },
    ) =>
      storeAndOpenWorkout(createUuid(), {
        ...startWorkout(
          createPlannedWorkout(template, today),
          clock.getNowMs(),
          today,
        ),
        plan: null,
      }),
  };
}

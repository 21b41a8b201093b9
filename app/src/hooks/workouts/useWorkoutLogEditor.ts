import { useMemo } from 'react';
import { useDependencies } from '../../context/AppContext';
import { useUser } from '../../context/SessionContext';
import {
  createExerciseEditor,
  type ExerciseEditor,
} from '../../helpers/exerciseEditor.helper';
import { useWriteRecords } from '../useWriteRecords';
import { useRestTimer } from './useRestTimer';

/** An editor that stores every change to workout `workoutId` at once. */
export function useWorkoutLogEditor(workoutId: string): ExerciseEditor {
  const { records } = useUser().storage;
  const { haptics } = useDependencies();
  const writeRecords = useWriteRecords();
  const restTimer = useRestTimer();

  return useMemo(() => {
    const editor = createExerciseEditor({
      getExercises: () =>
        records.getRecord('workout', workoutId)?.exercises ?? [],
      setExercises(exercises) {
        const workout = records.getRecord('workout', workoutId);
        return (
          workout?.state === 'in_progress' &&
          writeRecords(
            [
              {
                type: 'workout',
                id: workoutId,
                data: { ...workout, exercises },
              },
            ],
            { isSilent: true },
          )
        );
      },
    });

    function onSetCompleted(restSeconds: number): void {
      haptics.playLightImpact();
      if (restSeconds > 0) {
        restTimer.startRest(workoutId, restSeconds);
      } else {
        restTimer.stopRest();
      }
    }

    return { ...editor, log: { workoutId, onSetCompleted } };
  }, [haptics, records, restTimer, workoutId, writeRecords]);
}

import type { WorkoutExercise } from '@sorrel/domain';
import { createContext } from 'react';
import type { ExerciseEditor } from '../helpers/exerciseEditor.helper';
import { useRequiredContext } from './useRequiredContext';

export type ExerciseEditorValue = ExerciseEditor & {
  /** Present only in a workout in progress, whose sets can be completed. */
  log?: {
    workoutId: string;
    onSetCompleted: (exercise: WorkoutExercise) => void;
  };
};

export const ExerciseEditorContext = createContext<ExerciseEditorValue | null>(
  null,
);

export function useExerciseEditor(): ExerciseEditorValue {
  return useRequiredContext(ExerciseEditorContext, 'ExerciseEditorContext');
}

import type { WorkoutExercise } from '@sorrel/domain';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import {
  createExerciseEditor,
  type EditorOptions,
  type ExerciseEditor,
} from '../../helpers/exerciseEditor.helper';

type DraftExercises = {
  exercises: WorkoutExercise[];
  editor: ExerciseEditor;
  isDirty: boolean;
};

function createDraftEditor(
  initialExercises: WorkoutExercise[],
  onChange: (exercises: WorkoutExercise[]) => void,
): ExerciseEditor {
  let currentExercises = initialExercises;
  return createExerciseEditor({
    getExercises: () => currentExercises,
    setExercises(exercises) {
      currentExercises = exercises;
      onChange(exercises);
      return true;
    },
  });
}

/** Exercises that a form edits in memory until it is saved. */
export function useDraftExercises(
  initialExercises: WorkoutExercise[],
  options: EditorOptions,
): DraftExercises {
  const [exercises, setExercises] = useState(initialExercises);
  const [editor] = useState(() => ({
    ...createDraftEditor(initialExercises, setExercises),
    ...options,
  }));
  return { exercises, editor, isDirty: !isEqual(exercises, initialExercises) };
}

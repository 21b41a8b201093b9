import { createContext } from 'react';
import type { ExerciseEditor } from '../helpers/exerciseEditor.helper';
import { useRequiredContext } from './useRequiredContext';

export const ExerciseEditorContext = createContext<ExerciseEditor | null>(null);

export function useExerciseEditor(): ExerciseEditor {
  return useRequiredContext(ExerciseEditorContext, 'ExerciseEditorContext');
}

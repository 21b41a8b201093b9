import {
  type Exercise,
  listMuscleGroups,
  type MuscleGroup,
} from '@sorrel/domain';
import { capitalize } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../helpers/joinDetails.helper';

type ExerciseFormatter = {
  /** "Chest, back, shoulders" */
  formatMuscleGroups: (groups: MuscleGroup[]) => string;
  /** "Barbell · Chest" */
  describeExercise: (exercise: Exercise) => string;
};

export function useExerciseFormat(): ExerciseFormatter {
  const { t } = useTranslation();
  const formatMuscleGroups = (groups: MuscleGroup[]): string =>
    capitalize(
      groups.map(group => t(`exercises.muscleGroups.${group}`)).join(', '),
    );

  return {
    formatMuscleGroups,
    describeExercise: exercise =>
      joinDetails(
        exercise.category === 'strength'
          ? t(`exercises.equipment.${exercise.equipment[0] ?? 'none'}`)
          : t(`exercises.categories.${exercise.category}`),
        formatMuscleGroups(listMuscleGroups([exercise])),
      ),
  };
}

import { deburr, sortBy } from 'es-toolkit';
import {
  type Equipment,
  type Exercise,
  type ExerciseCategory,
  listMuscleGroups,
  type MuscleGroup,
} from './exercise.ts';

export type ExerciseFilters = {
  category?: ExerciseCategory;
  muscleGroup?: MuscleGroup;
  equipment?: Equipment | 'none';
};

const ABBREVIATIONS = new Map([
  ['bb', 'barbell'],
  ['db', 'dumbbell'],
  ['kb', 'kettlebell'],
  ['ohp', 'overhead press'],
  ['rdl', 'romanian deadlift'],
]);

/** Removes separators, so that "pull up", "pull-up" and "pullup" are equal. */
function normalizeText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[\s\-_'’]/g, '');
}

function listQueryTerms(query: string): string[] {
  return query
    .toLowerCase()
    .split(/\s+/)
    .map(word => normalizeText(ABBREVIATIONS.get(word) ?? word))
    .map(term => (term.length > 2 ? term.replace(/e?s$/, '') : term));
}

/** Distinguishes "run" in "Running" from "run" in "Crunch". */
function hasWordPrefixes(name: string, terms: string[]): boolean {
  const words = name.split(' ').map(normalizeText);
  return terms.every(term => words.some(word => word.startsWith(term)));
}

function matchesFilters(
  exercise: Exercise,
  { category, muscleGroup, equipment }: ExerciseFilters,
): boolean {
  const usedEquipment =
    exercise.equipment.length > 0 ? exercise.equipment : ['none'];
  return (
    (!category || exercise.category === category) &&
    (!muscleGroup || listMuscleGroups([exercise]).includes(muscleGroup)) &&
    (!equipment || usedEquipment.includes(equipment))
  );
}

/**
 * Matches every term against the name, muscles and equipment. Name matches come first,
 * in the order of `exercises`; an empty `query` lists alphabetically.
 */
export function searchExercises(
  exercises: readonly Exercise[],
  query: string,
  filters: ExerciseFilters = {},
): Exercise[] {
  const filteredExercises = exercises.filter(exercise =>
    matchesFilters(exercise, filters),
  );
  if (query.trim() === '') {
    return sortBy(filteredExercises, [({ name }) => normalizeText(name)]);
  }

  const terms = listQueryTerms(query);
  const hasAllTerms = (texts: string[]): boolean => {
    const text = normalizeText(texts.join());
    return terms.every(term => text.includes(term));
  };
  const matches = filteredExercises.filter(exercise =>
    hasAllTerms([
      exercise.name,
      ...exercise.equipment,
      ...exercise.primaryMuscles,
      ...listMuscleGroups([exercise]),
    ]),
  );
  return sortBy(matches, [
    ({ name }) => (listQueryTerms(name).join('') === terms.join('') ? 0 : 1),
    ({ name }) => (hasWordPrefixes(name, terms) ? 0 : 1),
    ({ name }) => (hasAllTerms([name]) ? 0 : 1),
  ]);
}

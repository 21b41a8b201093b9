import {
  type Exercise,
  listMuscleGroups,
  type MuscleGroup,
} from '@sorrel/domain';
import type { PictureName } from '../assets/pictures.data';

const PICTURES_BY_MUSCLE_GROUP: Record<MuscleGroup, PictureName> = {
  chest: 'biceps',
  back: 'biceps',
  shoulders: 'biceps',
  arms: 'biceps',
  core: 'target',
  legs: 'leg',
};

const PICTURES_BY_EXERCISE_ID: Record<string, PictureName> = {
  walking: 'walking',
  'warm-up-march': 'walking',
  'leg-swings': 'leg',
  'arm-circles': 'biceps',
  'brisk-walk': 'walking',
  'incline-treadmill-walk': 'walking',
  cycling: 'bicycle',
  'exercise-bike': 'bicycle',
  'bike-sprint': 'bicycle',
  'rowing-machine': 'rowing',
  'rowing-sprint': 'rowing',
  swimming: 'swimming',
  hiking: 'hikingBoot',
  football: 'football',
  tennis: 'tennis',
  dancing: 'dancing',
};

function getCategoryPicture(exercise: Exercise): PictureName {
  if (exercise.category !== 'strength') {
    return exercise.category === 'cardio' ? 'running' : 'yoga';
  }
  const [group] = listMuscleGroups([exercise]);
  return group && !exercise.equipment.includes('barbell')
    ? PICTURES_BY_MUSCLE_GROUP[group]
    : 'lifting';
}

export function getExercisePicture(exercise: Exercise): PictureName {
  return PICTURES_BY_EXERCISE_ID[exercise.id] ?? getCategoryPicture(exercise);
}

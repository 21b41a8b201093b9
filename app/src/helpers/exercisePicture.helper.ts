import type { Exercise, ExerciseCategory } from '@sorrel/domain';
import type { PictureName } from '../assets/pictures.data';

const PICTURES_BY_CATEGORY: Record<ExerciseCategory, PictureName> = {
  strength: 'biceps',
  cardio: 'running',
  mobility: 'yoga',
};

const PICTURES_BY_EXERCISE_ID: Record<string, PictureName> = {
  walking: 'walking',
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

export function getExercisePicture({
  id,
  category,
  equipment,
}: Exercise): PictureName {
  return (
    PICTURES_BY_EXERCISE_ID[id] ??
    (equipment.includes('barbell') ? 'lifting' : PICTURES_BY_CATEGORY[category])
  );
}

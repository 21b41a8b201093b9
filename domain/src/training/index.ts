export * from './customExercise.ts';
export * from './workout.ts';

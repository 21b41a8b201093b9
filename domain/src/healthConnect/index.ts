export * from './healthSync.ts';
export * from './listCountedWorkouts.ts';

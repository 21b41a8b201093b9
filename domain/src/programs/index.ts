export * from './program.ts';
export * from './programEdits.ts';
export * from './programProgress.ts';
export * from './programSchedule.ts';
export * from './starterPrograms.ts';

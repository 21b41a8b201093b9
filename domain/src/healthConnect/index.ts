export * from './exportConversions.ts';
export * from './healthRecord.ts';
export * from './healthSync.ts';
export * from './importConversions.ts';
export * from './importIdentity.ts';
export * from './listCountedWorkouts.ts';

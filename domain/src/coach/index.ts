export * from './coach.ts';
export * from './coachCandidates.ts';
export * from './coachDraft.ts';

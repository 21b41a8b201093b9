export * from './applyProfileChanges.ts';
export * from './profile.ts';

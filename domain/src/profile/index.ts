export * from './applyProfileChanges.ts';
export * from './consent.ts';
export * from './profile.ts';
export * from './weeklyRates.ts';

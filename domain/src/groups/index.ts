export * from './challenge.ts';
export * from './challengeSummary.ts';
export * from './feedItem.ts';
export * from './group.ts';
export * from './inviteCode.ts';
export * from './reactions.ts';
export * from './weeklyTrendChanges.ts';

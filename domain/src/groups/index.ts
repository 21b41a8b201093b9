export * from './challenge.ts';
export * from './feedItem.ts';
export * from './group.ts';
export * from './inviteCode.ts';
export * from './weeklyTrendChanges.ts';

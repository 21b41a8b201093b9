export * from './calculateTargets.ts';
export * from './dailyTarget.ts';
export * from './nutrients.ts';
export * from './per100.ts';
export * from './recalculateTargets.ts';
export * from './resizeTargets.ts';
export * from './summarizeDay.ts';
export * from './targets.ts';

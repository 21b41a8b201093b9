export * from './estimateExpenditure.ts';
export * from './listTopFoods.ts';
export * from './splitEnergy.ts';
export * from './suggestTargets.ts';
export * from './summarizePeriod.ts';

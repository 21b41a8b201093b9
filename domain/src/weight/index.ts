export * from './goalProjection.ts';
export * from './weightEntry.ts';
export * from './weightRate.ts';
export * from './weightTrend.ts';

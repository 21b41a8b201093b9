export * from './parseDecimal.ts';
export * from './roundTo.ts';
export * from './units.ts';

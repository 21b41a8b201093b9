export * from './localDate.ts';
export * from './timeZone.ts';

export * from './localDate.ts';
export * from './searchTimeZones.ts';
export * from './timeZone.ts';

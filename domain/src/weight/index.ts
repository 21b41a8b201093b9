export * from './weightEntry.ts';

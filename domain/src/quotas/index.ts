export * from './quota.ts';

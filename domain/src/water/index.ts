export * from './waterLog.ts';

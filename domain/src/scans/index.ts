export * from './photoScan.ts';

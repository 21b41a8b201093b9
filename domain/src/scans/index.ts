export * from './draftItem.ts';
export * from './photoScan.ts';

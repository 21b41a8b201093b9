export * from './account.ts';
export * from './dataExport.ts';
export * from './deletion.ts';
export * from './privacyNotice.data.ts';

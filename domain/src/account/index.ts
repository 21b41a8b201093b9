export * from './account.ts';
export * from './privacyNotice.data.ts';

export * from './protocol.ts';
export * from './recordTypes.ts';
export * from './validateChange.ts';

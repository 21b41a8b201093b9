export * from './apiError.ts';
export * from './schemas.ts';

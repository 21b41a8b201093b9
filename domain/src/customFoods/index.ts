export * from './customFood.ts';
export * from './userFood.ts';

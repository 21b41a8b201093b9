export * from './customFood.ts';

export * from './food.ts';
export * from './foodPictures.data.ts';

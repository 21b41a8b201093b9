export * from './diaryEntry.ts';
export * from './favoriteFood.ts';
export * from './meal.ts';

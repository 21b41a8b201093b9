export * from './confidenceLevel.ts';
export * from './diaryEntry.ts';
export * from './entryContent.ts';
export * from './favoriteFood.ts';
export * from './foodAmount.ts';
export * from './loggedFoods.ts';
export * from './meal.ts';
export * from './sumOptionalNutrient.ts';

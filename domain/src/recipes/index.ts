export * from './recipe.ts';
export * from './recipeFood.ts';

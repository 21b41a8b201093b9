export * from './matchTypedMeal.ts';
export * from './resolveTypedAmount.ts';

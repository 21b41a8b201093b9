export * from './matchTypedMeal.ts';
export * from './parseTypedItem.ts';
export * from './resolveTypedAmount.ts';

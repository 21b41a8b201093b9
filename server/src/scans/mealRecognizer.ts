export type MealRecognizer = object;
export const MEAL_RECOGNIZER = Symbol('MealRecognizer');

import type { InferenceClient } from '../inference/inferenceClient.ts';
import type { MealRecognizer } from './mealRecognizer.ts';

export function createInferenceMealRecognizer(
  _inferenceClient: InferenceClient,
): MealRecognizer {
  return {};
}

import type { InferenceClient } from '../inference/inferenceClient.ts';
import { type MealRecognizer, recognizedMealSchema } from './mealRecognizer.ts';

const MAX_TOKENS = 2048;

// The schema constrains generation but is not shown to the model, so the prompt describes each field.
const SYSTEM_PROMPT = `You list the foods and drinks in a photo of one person's meal, for a food diary.
Reply with JSON of the form {"items": [...]}, largest item first. If the photo shows no food or drink, reply {"items": []}.
List separately what is served separately, including visible sauces, dressings and spreads. List a mixed dish as one item.
Each item has these fields:
- name: a short generic English name that includes the preparation, such as "Boiled white rice". No brand and no amount.
- alternatives: up to two other foods that the item could be.
- grams: the weight of the edible part as served.
- confidencePercent: from 0 to 100, how likely the name is right and the weight is close.
- kcalPer100, proteinPer100, carbsPer100, fatPer100: kilocalories and grams in 100 g as served.
The user may add a note. It describes the meal and takes precedence over what the photo suggests.`;

export function createInferenceMealRecognizer(
  inferenceClient: InferenceClient,
): MealRecognizer {
  return {
    async recognizeMeal({ jpeg, hint, signal }) {
      const { items } = await inferenceClient.generateObject({
        schemaName: 'meal',
        schema: recognizedMealSchema,
        systemPrompt: SYSTEM_PROMPT,
        userPrompt: hint
          ? `List this meal. Note: ${JSON.stringify(hint)}`
          : 'List this meal.',
        jpeg,
        maxTokens: MAX_TOKENS,
        temperature: 0,
        signal,
      });
      return items;
    },
  };
}

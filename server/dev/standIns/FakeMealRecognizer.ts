import { setTimeout } from 'node:timers/promises';
import { Router } from 'express';
import { z } from 'zod';
import type {
  MealRecognizer,
  RecognitionRequest,
  RecognizedItem,
} from '../../src/scans/mealRecognizer.ts';

const settingsSchema = z.object({
  delayMs: z.int().min(0).default(0),
  result: z
    .enum(['meal', 'lowConfidence', 'noFood', 'failure'])
    .default('meal'),
});

type Settings = z.infer<typeof settingsSchema>;

const SAMPLE_MEAL: RecognizedItem[] = [
  {
    name: 'Chicken breast',
    alternatives: ['Turkey breast'],
    grams: 120,
    confidencePercent: 91,
    kcalPer100: 160,
    proteinPer100: 30,
    carbsPer100: 0,
    fatPer100: 4,
  },
  {
    name: 'White rice',
    alternatives: ['Brown rice', 'Couscous'],
    grams: 180,
    confidencePercent: 68,
    kcalPer100: 130,
    proteinPer100: 3,
    carbsPer100: 28,
    fatPer100: 0,
  },
  {
    name: 'Broccoli',
    alternatives: ['Green beans'],
    grams: 90,
    confidencePercent: 42,
    kcalPer100: 35,
    proteinPer100: 2,
    carbsPer100: 4,
    fatPer100: 0,
  },
];

/** Answers every photo with the same meal. */
export class FakeMealRecognizer implements MealRecognizer {
  private readonly settingsByHint = new Map<string, Settings>();

  /** With `hint`, the settings apply only to scans with that hint, so that parallel tests stay independent. */
  configure(settings: Partial<Settings>, hint = ''): void {
    this.settingsByHint.set(hint, settingsSchema.parse(settings));
  }

  async recognizeMeal({
    hint,
    signal,
  }: RecognitionRequest): Promise<RecognizedItem[]> {
    const { delayMs, result } =
      this.settingsByHint.get(hint) ??
      this.settingsByHint.get('') ??
      settingsSchema.parse({});
    await setTimeout(delayMs, undefined, { signal });
    switch (result) {
      case 'meal':
        return SAMPLE_MEAL;
      case 'lowConfidence':
        return SAMPLE_MEAL.map(item => ({ ...item, confidencePercent: 30 }));
      case 'noFood':
        return [];
      case 'failure':
        throw new Error('result is "failure"');
    }
  }
}

export function createMealRecognizerRouter(
  mealRecognizer: FakeMealRecognizer,
): Router {
  return Router().put('/', (request, response) => {
    const { hint, ...settings } = settingsSchema
      .extend({ hint: z.string().optional() })
      .parse(request.body);
    mealRecognizer.configure(settings, hint);
    response.sendStatus(204);
  });
}

import { Router } from 'express';

export class FakeMealRecognizer {}

export function createMealRecognizerRouter(
  _mealRecognizer: FakeMealRecognizer,
): Router {
  return Router();
}

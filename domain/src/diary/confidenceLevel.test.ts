import { expect, it } from 'vitest';
import { getConfidenceLevel } from './confidenceLevel.ts';

it.each([
  [0.8, 'high'],
  [0.795, 'medium'],
  [0.5, 'medium'],
  [0.499, 'low'],
])('labels a confidence of %d as %s', (confidence, expectedLevel) => {
  expect(getConfidenceLevel(confidence)).toBe(expectedLevel);
});

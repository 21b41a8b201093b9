import { expect, it } from 'vitest';
import { buildWeightEntry } from '../../test/builders.ts';
import { weightEntrySchema } from './weightEntry.ts';

it.each([25, 350])('accepts %d kg', kg => {
  expect(
    weightEntrySchema.safeParse({ ...buildWeightEntry(), kg }).success,
  ).toBe(true);
});

it.each([24.9, 350.1])('rejects %d kg', kg => {
  expect(
    weightEntrySchema.safeParse({ ...buildWeightEntry(), kg }).success,
  ).toBe(false);
});

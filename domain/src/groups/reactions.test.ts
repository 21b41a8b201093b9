import { expect, it } from 'vitest';
import { applyReaction } from './reactions.ts';

const ownReaction = { type: 'fire', count: 1, hasReacted: true };

it('adds the user to the count of other members', () => {
  expect(
    applyReaction([{ type: 'fire', count: 2, hasReacted: false }], {
      type: 'fire',
      hasReacted: true,
    }),
  ).toEqual([{ ...ownReaction, count: 3 }]);
});

it('counts a repeated reaction once', () => {
  expect(
    applyReaction([ownReaction], { type: 'fire', hasReacted: true }),
  ).toEqual([ownReaction]);
});

it('omits a type whose last reaction is removed', () => {
  expect(
    applyReaction([ownReaction], { type: 'fire', hasReacted: false }),
  ).toEqual([]);
});

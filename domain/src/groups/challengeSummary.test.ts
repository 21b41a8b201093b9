import { expect, it } from 'vitest';
import {
  findFeaturedChallenge,
  listPreviewRows,
  listWinners,
  sortChallenges,
} from './challengeSummary.ts';

const endedChallenge = {
  state: 'ended',
  start: '2026-12-01',
  end: '2027-01-01',
};

it('sorts active, upcoming and ended challenges by their nearest date', () => {
  const expectedChallenges = [
    { state: 'active', start: '2027-01-05', end: '2027-01-10' },
    { state: 'active', start: '2027-01-01', end: '2027-01-31' },
    { state: 'upcoming', start: '2027-01-09', end: '2027-03-01' },
    { state: 'upcoming', start: '2027-02-01', end: '2027-02-07' },
    endedChallenge,
    { state: 'ended', start: '2026-12-10', end: '2026-12-20' },
  ];

  expect(sortChallenges([...expectedChallenges].reverse())).toEqual(
    expectedChallenges,
  );
});

it('features an ended challenge for a week', () => {
  expect(findFeaturedChallenge([endedChallenge], '2027-01-08')).toBe(
    endedChallenge,
  );
  expect(findFeaturedChallenge([endedChallenge], '2027-01-09')).toBeUndefined();
});

it.each([
  ['b', ['a', 'b', 'c']],
  ['e', ['a', 'b', 'e']],
])('for user %s, previews the rows of %j', (userId, expectedIds) => {
  const leaderboard = [...'abcde'].map(id => ({ userId: id }));

  expect(listPreviewRows(leaderboard, userId).map(row => row.userId)).toEqual(
    expectedIds,
  );
});

it('lists every member with rank 1 as a winner', () => {
  expect(
    listWinners([
      { rank: 1, count: 4 },
      { rank: 1, count: 4 },
      { rank: 3, count: 2 },
    ]),
  ).toHaveLength(2);
});

it('lists no winner when every count is 0', () => {
  expect(listWinners([{ rank: 1, count: 0 }])).toEqual([]);
});

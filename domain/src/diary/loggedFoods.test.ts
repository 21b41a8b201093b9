import { describe, expect, it } from 'vitest';
import { buildDiaryEntry } from '../../test/builders.ts';
import { listRecentEntries, listUsualEntries } from './loggedFoods.ts';

function buildEntry(name, day, overrides = {}) {
  const date = `2027-01-0${day}`;
  return buildDiaryEntry({
    name,
    date,
    createdAt: `${date}T08:00:00Z`,
    ...overrides,
  });
}

describe('listRecentEntries', () => {
  it('keeps the latest amount of each food', () => {
    const entries = [
      buildEntry('Oats', 1, { grams: 40 }),
      buildEntry('Oats', 2, { grams: 60 }),
    ];

    expect(listRecentEntries(entries)).toMatchObject([{ grams: 60 }]);
  });

  it('omits quick-add entries', () => {
    expect(listRecentEntries([buildEntry('Cake', 1, { grams: null })])).toEqual(
      [],
    );
  });
});

describe('listUsualEntries', () => {
  it('sorts by the number of days', () => {
    const entries = [
      ...[1, 2, 3].map(day => buildEntry('Oats', day)),
      ...[4, 5].map(day => buildEntry('Skyr', day)),
    ];

    expect(listUsualEntries(entries)).toMatchObject([
      { name: 'Oats' },
      { name: 'Skyr' },
    ]);
  });

  it('omits a food that was logged twice on one day only', () => {
    expect(
      listUsualEntries([buildEntry('Cake', 1), buildEntry('Cake', 1)]),
    ).toEqual([]);
  });
});

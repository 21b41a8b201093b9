import { describe, expect, it } from 'vitest';
import {
  buildDiaryEntry,
  buildTargets,
  buildWaterLog,
  buildWorkout,
} from '../../test/builders.ts';
import { summarizeDay } from '../nutrition/summarizeDay.ts';
import {
  listWaterDays,
  summarizePeriod,
  summarizeWater,
} from './summarizePeriod.ts';

const today = '2027-01-08';

function buildDay(date, kcal, { targets, workouts = [] } = {}) {
  const entries = kcal > 0 ? [buildDiaryEntry({ kcal })] : [];
  return { date, ...summarizeDay(buildTargets(targets), entries, workouts) };
}

describe('summarizePeriod', () => {
  it('averages over logged days only', () => {
    const days = [
      buildDay('2027-01-05', 2000),
      buildDay('2027-01-06', 0),
      buildDay('2027-01-07', 2200),
    ];

    expect(summarizePeriod(days, today)).toMatchObject({
      dayCount: 2,
      eaten: { kcal: 2100 },
    });
  });

  it('excludes today from the average', () => {
    const days = [buildDay('2027-01-07', 2200), buildDay(today, 400)];

    expect(summarizePeriod(days, today).eaten.kcal).toBe(2200);
  });

  it('reports today when it is the only logged day', () => {
    expect(summarizePeriod([buildDay(today, 400)], today)).toMatchObject({
      isTodayOnly: true,
      eaten: { kcal: 400 },
    });
  });

  it('returns null when no day is logged', () => {
    expect(summarizePeriod([buildDay(today, 0)], today)).toBeNull();
  });

  it('compares each day with its own target', () => {
    const days = [
      buildDay('2027-01-06', 1800, { targets: { kcal: 2400 } }),
      buildDay('2027-01-07', 1800, { targets: { kcal: 1800 } }),
    ];

    expect(summarizePeriod(days, today)).toMatchObject({
      onTargetDayCount: 1,
      targetKcal: 2100,
    });
  });

  it('includes a finished workout in the target of its day', () => {
    const workouts = [buildWorkout({ state: 'done', kcalBurned: 500 })];

    expect(
      summarizePeriod([buildDay('2027-01-07', 2636, { workouts })], today)
        .onTargetDayCount,
    ).toBe(1);
  });
});

describe('summarizeWater', () => {
  const days = ['2027-01-02', '2027-01-03', '2027-01-07', today].map(date =>
    buildDay(date, 0),
  );

  it('averages the daily totals of finished days with a log', () => {
    const logs = [
      buildWaterLog({ date: '2027-01-02', ml: 1000 }),
      buildWaterLog({ date: '2027-01-02', ml: 1000 }),
      buildWaterLog({ date: '2027-01-07', ml: 1500 }),
      buildWaterLog({ date: today, ml: 250 }),
    ];

    expect(summarizeWater(listWaterDays(days, logs), today).ml).toBe(1750);
  });

  it('returns null for no logs', () => {
    expect(summarizeWater(listWaterDays(days, []), today)).toBeNull();
  });
});

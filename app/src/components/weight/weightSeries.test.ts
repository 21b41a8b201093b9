import { buildProfile, TEST_DATE } from '@sorrel/domain/test';
import { buildWeightSeries } from './weightSeries';

function buildSeries(goalWeightKg) {
  return buildWeightSeries(
    [{ date: TEST_DATE, kg: 80, trendKg: 80 }],
    buildProfile({ goalWeightKg }),
    TEST_DATE,
  );
}

it('extends the axis to a nearby goal', () => {
  expect(buildSeries(77).valueRange.min).toBe(77);
});

it('omits a goal that would flatten the entries', () => {
  expect(buildSeries(60).goalValue).toBeUndefined();
});

import { calculateWeightLayout } from './weightChartLayout';

function calculateLayout(dates, goalWeightKg = null) {
  return calculateWeightLayout({
    entries: dates.map(date => ({ date, kg: 80, trendKg: 80 })),
    goalWeightKg,
    unit: 'kg',
    today: '2027-01-08',
    width: 326,
  });
}

it('centers a single entry of today', () => {
  expect(calculateLayout(['2027-01-08']).points).toMatchObject([
    { x: 150, scaleY: 84 },
  ]);
});

it('labels two consecutive days once each', () => {
  const dates = ['2027-01-07', '2027-01-08'];

  expect(calculateLayout(dates).dateTicks.map(tick => tick.date)).toEqual(
    dates,
  );
});

it('spaces entries by date', () => {
  const { points } = calculateLayout([
    '2027-01-04',
    '2027-01-05',
    '2027-01-08',
  ]);

  expect(points.map(point => point.x)).toEqual([8, 79, 292]);
});

it('omits a goal that would flatten the entries', () => {
  expect(calculateLayout(['2027-01-08'], 60).goalY).toBeNull();
});

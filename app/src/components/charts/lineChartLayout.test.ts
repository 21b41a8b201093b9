import { calculateLineLayout } from './lineChartLayout';

function calculateLayout(dates) {
  const series = {
    points: dates.map(date => ({ date, value: 80, lineValue: 80 })),
    endDate: '2027-01-08',
    valueRange: { min: 78, max: 82 },
  };
  return calculateLineLayout(series, 326);
}

it('centers a single point on the end date', () => {
  expect(calculateLayout(['2027-01-08']).points).toMatchObject([
    { x: 150, y: 84 },
  ]);
});

it('labels two consecutive days once each', () => {
  const dates = ['2027-01-07', '2027-01-08'];

  expect(calculateLayout(dates).dateTicks.map(tick => tick.date)).toEqual(
    dates,
  );
});

it('spaces points by date', () => {
  const { points } = calculateLayout([
    '2027-01-04',
    '2027-01-05',
    '2027-01-08',
  ]);

  expect(points.map(point => point.x)).toEqual([8, 79, 292]);
});

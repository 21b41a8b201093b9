import { expect, test } from './support/test.ts';
import { buildWeightRecords, openWeight } from './support/weight.ts';

test('dragging across the weight chart shows the entry under the pointer', async ({
  page,
}) => {
  await openWeight(page, {
    records: buildWeightRecords([83, 82, 82, 81, 81, 80, 80]),
  });
  const chart = page.getByRole('img', { name: /^Weight chart/ });
  await chart.hover();
  const { x, y, height } = await chart.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + 4, y + height / 2, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText(/^Scale 83\.0/)).toBeVisible();
});

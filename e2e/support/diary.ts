import { expect, fillField, pressControl } from './test.ts';

export const CEREAL_BARCODE = '2000000000015';
export const UNKNOWN_BARCODE = '2000000009995';

/** Call it before the app opens, and await it before relying on the food cache. */
export async function waitForCommonFoods(page) {
  const response = await page.waitForResponse(
    candidate =>
      candidate.url().endsWith('/foods/common') &&
      candidate.request().method() === 'GET',
    { timeout: 60_000 },
  );
  await response.finished();
}

export async function searchFoods(page, query) {
  await pressControl(page, 'Log food');
  await fillField(page, 'Search foods', query);
}

export async function openBarcodeScanner(page) {
  await pressControl(page, 'Log food');
  await pressControl(page, 'Barcode');
}

export async function scanCode(page, value, format = 'ean-13') {
  await page.waitForFunction(
    () => window.standIns.barcodeScanner.camera?.isActive,
  );
  await page.evaluate(
    code => window.standIns.barcodeScanner.scanCode(code.value, code.format),
    { value, format },
  );
}

/** Drags from the center of `locator` with the mouse. */
export async function dragBy(locator, { x = 0, y = 0 }) {
  await expect(locator).toBeVisible();
  await locator.hover();
  const { mouse } = locator.page();
  const box = await locator.boundingBox();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, {
    steps: 30,
  });
  await mouse.up();
}

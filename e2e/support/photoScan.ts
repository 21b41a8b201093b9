import { randomUUID } from 'node:crypto';
import {
  callServer,
  expect,
  fillField,
  openHome,
  pressControl,
} from './test.ts';

export const SLOW_MESSAGE = 'Still recognising… keep waiting or search instead';

export async function openPhotoScan(page) {
  await pressControl(page, 'Log food');
  await pressControl(page, 'Photo');
}

/** Applies `recognizerSettings` to this scan alone, through a unique hint. */
export async function takePhoto(page, recognizerSettings = {}) {
  const hint = randomUUID();
  await callServer('PUT', '/dev/recognizer', {
    body: { ...recognizerSettings, hint },
  });
  await fillField(page, /photo won’t show/, hint);
  await pressControl(page, 'Take photo');
}

export async function exhaustScanQuota(page) {
  for (const remainingCount of [3, 2, 1]) {
    await openPhotoScan(page);
    await expect(
      page.getByText(`${remainingCount} of 3 left today`),
    ).toBeVisible();
    await takePhoto(page);
    await pressControl(page, 'Confirm 3 items');
  }
}

export function configureStandIn(page, name, settings) {
  return page.evaluate(
    ([standInName, values]) =>
      void Object.assign(window.standIns[standInName], values),
    [name, settings],
  );
}

export async function startSlowScan(page, account, delayMs) {
  await page.clock.install();
  await openHome(page, account);
  await openPhotoScan(page);
  await expect(page.getByText('3 of 3 left today')).toBeVisible();
  await page.clock.pauseAt(Date.now() + 60_000);
  const upload = page.waitForResponse('**/scans');
  await takePhoto(page, { delayMs });
  await upload;
  await expect(page.getByText('Recognising your meal…')).toBeVisible();
}

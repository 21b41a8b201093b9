import { isScanRunning } from '@sorrel/domain';
import sharp from 'sharp';
import { vi } from 'vitest';

export const WAIT_OPTIONS = { timeout: 20_000, interval: 10 };

/** A sharp pipeline that produces a plain image. */
export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'tan' } });
}

export const TEST_JPEG = await createImage().jpeg().toBuffer();

export function buildRecognizedItem(overrides = {}) {
  return {
    name: 'White rice',
    alternatives: [],
    grams: 200,
    confidencePercent: 90,
    kcalPer100: 140,
    proteinPer100: 3,
    carbsPer100: 30,
    fatPer100: 1,
    ...overrides,
  };
}

export function postScan(user, image = TEST_JPEG) {
  return user.api.post('/scans').attach('image', image, 'meal.jpg');
}

/** Returns the new scan's id. */
export async function startScan(user, image = TEST_JPEG) {
  const response = await postScan(user, image).expect(201);
  return response.body.id;
}

/** Polls the scan until it has ended, and returns it. */
export function waitForScan(user, scanId) {
  return vi.waitUntil(async () => {
    const { body } = await user.api.get(`/scans/${scanId}`).expect(200);
    return !isScanRunning(body) && body;
  }, WAIT_OPTIONS);
}

export async function runScan(user, image = TEST_JPEG) {
  return waitForScan(user, await startScan(user, image));
}

export async function getRemainingScanCount(user) {
  const response = await user.api.get('/me').expect(200);
  return response.body.remainingQuotas.photoScans;
}

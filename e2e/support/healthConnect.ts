import { getInstantMs } from '@sorrel/domain';
import { TIME_ZONE } from './environment.ts';
import { expect, getToday, openHome, pressControl } from './test.ts';

export const ALL_SAMPLES = ['weight', 'run', 'food'];
export const DAY_MS = 86_400_000;

/** Call it on Home. */
export async function openHealthConnect(page) {
  await pressControl(page, 'Settings');
  await pressControl(page, /Health Connect/);
}

export async function returnToHome(page) {
  await pressControl(page, 'Back');
  await pressControl(page, 'Back');
}

export function configureHealthConnect(page, fakeSettings) {
  return page.evaluate(
    settings => void Object.assign(window.standIns.healthConnect, settings),
    fakeSettings,
  );
}

/** Adds records from other apps. `endMs` defaults to the page's current time. */
export function addSamples(page, names, endMs) {
  return page.evaluate(
    samples =>
      samples.names.forEach(name =>
        window.standIns.healthConnect.addSample(name, samples.endMs),
      ),
    { names, endMs },
  );
}

export function pressMasterSwitch(page) {
  return pressControl(page, 'Sync with Health Connect', 'switch');
}

export async function enableToggles(page, names) {
  for (const name of names) {
    await pressControl(page, name, 'switch');
    await expect(page.getByRole('switch', { name })).toBeChecked();
  }
}

export async function importSampleRecords(page, account, toggleNames) {
  await page.clock.install({
    time: getInstantMs(getToday(), '12:00', TIME_ZONE),
  });
  await openHome(page, account);
  await addSamples(page, ALL_SAMPLES);
  await openHealthConnect(page);
  await pressMasterSwitch(page);
  await enableToggles(page, toggleNames);
}

export function countDataCalls(page) {
  return page.evaluate(() => window.standIns.healthConnect.dataCalls.length);
}

import { captureScreen } from '../support/captureScreen.ts';
import {
  addSamples,
  configureHealthConnect,
  DAY_MS,
  enableToggles,
  openHealthConnect,
  pressMasterSwitch,
  returnToHome,
} from '../support/healthConnect.ts';
import {
  createAccount,
  expect,
  openHome,
  pressControl,
  test,
} from '../support/test.ts';
import { openWorkoutsSection } from '../support/training.ts';

test('Health Connect sync', async ({ page }) => {
  await openHome(page, await createAccount());
  await addSamples(page, ['weight', 'run', 'food']);
  await addSamples(page, ['weight'], Date.now() - DAY_MS);
  await addSamples(page, ['weight', 'run'], Date.now() - 2 * DAY_MS);
  await openHealthConnect(page);
  await captureScreen(page, 'health-connect-off');

  await pressMasterSwitch(page);
  await configureHealthConnect(page, {
    deniedPermissions: ['android.permission.health.READ_NUTRITION'],
  });
  await enableToggles(page, [
    'Read weight',
    'Write weight',
    'Read workouts',
    'Write workouts',
    'Write nutrition',
  ]);
  await pressControl(page, 'Read nutrition', 'switch');
  await expect(page.getByText('Review permissions')).toBeVisible();
  await captureScreen(page, 'health-connect-denied');

  await configureHealthConnect(page, {
    deniedPermissions: [],
    failingTypes: ['exercise'],
  });
  await enableToggles(page, ['Read nutrition']);
  await expect(page.getByText('Try again')).toBeVisible();
  await captureScreen(page, 'health-connect-failed');

  await configureHealthConnect(page, { failingTypes: [], latencyMs: 60_000 });
  await pressControl(page, 'Try again');
  await captureScreen(page, 'health-connect-syncing');

  await returnToHome(page);
  await pressControl(page, /Weight trend/);
  await page
    .getByLabel('Imported from Smart Scale')
    .nth(2)
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'health-connect-source-weight');

  await pressControl(page, 'Back');
  await pressControl(page, 'Diary', 'tab');
  await captureScreen(page, 'health-connect-source-diary');

  await openWorkoutsSection(page, 'History');
  await captureScreen(page, 'health-connect-source-history');
});

for (const [availability, title, fileName] of [
  ['unavailable', 'Not available on this phone', 'health-connect-unavailable'],
  ['updateRequired', 'Get Health Connect', 'health-connect-update-required'],
]) {
  test(`Health Connect ${availability}`, async ({ page }) => {
    await openHome(page, await createAccount());
    await configureHealthConnect(page, { availability });
    await openHealthConnect(page);
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(page, fileName);
  });
}

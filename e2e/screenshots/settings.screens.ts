import { captureScreen } from '../support/captureScreen.ts';
import { openSettings } from '../support/settings.ts';
import {
  createDemoAccount,
  fillField,
  openHome,
  pressControl,
  setOnline,
  test,
} from '../support/test.ts';

test('settings', async ({ page }) => {
  await openSettings(page, await createDemoAccount());
  await captureScreen(page, 'settings');

  await pressControl(page, /^Theme/);
  await captureScreen(page, 'settings-theme');

  await pressControl(page, 'Close');
  await pressControl(page, 'Medical disclaimer');
  await captureScreen(page, 'settings-disclaimer');

  await pressControl(page, 'Done');
  await pressControl(page, 'Sources and licences');
  await captureScreen(page, 'settings-licences');

  await pressControl(page, /^Fluent Emoji/);
  await captureScreen(page, 'settings-licence-text');

  await pressControl(page, 'Close');

  await pressControl(page, 'Back');
  await setOnline(page, false);
  await pressControl(page, /^Units/);
  await pressControl(page, 'lb', 'tab');
  await captureScreen(page, 'settings-units');

  await pressControl(page, 'Back');
  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');

  await pressControl(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out-unsynced');
});

test('profile and targets', async ({ page }) => {
  await openSettings(page, await createDemoAccount());
  await pressControl(page, /^Daily targets/);
  await captureScreen(page, 'settings-targets');

  await pressControl(page, 'Back');
  await pressControl(page, 'Edit profile');
  await captureScreen(page, 'settings-profile');

  await pressControl(page, /^Height/);
  await captureScreen(page, 'settings-profile-height');

  await pressControl(page, 'Done');
  await pressControl(page, /^Activity/);
  await captureScreen(page, 'settings-profile-activity');

  await pressControl(page, /^Active/, 'radio');
  await pressControl(page, 'Save');
  await captureScreen(page, 'settings-profile-new-targets');
});

test('time zone', async ({ page }) => {
  await openHome(page, await createDemoAccount());
  await page.evaluate(() =>
    window.standIns.clock.setTimeZone('America/Los_Angeles'),
  );
  await captureScreen(page, 'settings-time-zone-notice');

  await pressControl(page, 'Settings');
  await pressControl(page, /^Time zone/);
  await captureScreen(page, 'settings-time-zone');

  await fillField(page, 'Search a city or country', 'Atlantis');
  await captureScreen(page, 'settings-time-zone-empty');
});

test('goal', async ({ page }) => {
  await openSettings(page, await createDemoAccount());
  await pressControl(page, 'Edit profile');
  await pressControl(page, /^Goal/);
  await pressControl(page, /^Gain weight/, 'radio');
  await captureScreen(page, 'settings-goal-changed');

  await pressControl(page, /^Pace/);
  await captureScreen(page, 'settings-goal-pace');

  await pressControl(page, 'Close');
  await pressControl(page, /^Born/);
  await fillField(page, 'Year', '2020');
  await captureScreen(page, 'settings-birth-date-invalid');
});

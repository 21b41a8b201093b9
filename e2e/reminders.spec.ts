import { createAccount, expect, pressControl, test } from './support/test.ts';

// A wide window shows the panel beside the app's frame.
test.use({ viewport: { width: 1280, height: 900 } });

async function openWidePreview(page) {
  await page.goto(`/?account=${(await createAccount()).name}`);
  const app = page.frameLocator('iframe');
  await expect(app.getByRole('tab', { name: 'Home' })).toBeVisible();
  return {
    app,
    panel: page.locator('section', { hasText: 'Notifications and shortcuts' }),
  };
}

test('the button of a water reminder adds 250 ml to Home', async ({ page }) => {
  const { app, panel } = await openWidePreview(page);
  await pressControl(app, 'Settings');
  await pressControl(app, /^Reminders/);
  await pressControl(app, 'Water reminder', 'switch');
  await pressControl(app, 'Back');
  await pressControl(app, 'Back');

  await pressControl(panel, 'Advance the clock to it');
  await pressControl(panel, 'Add 250 ml');

  await expect(app.getByText('250 / 2,000 ml')).toBeVisible();
});

test('the Log weight shortcut opens its form from another tab', async ({
  page,
}) => {
  const { app, panel } = await openWidePreview(page);
  await pressControl(app, 'Diary', 'tab');

  await pressControl(panel, 'Log weight');

  await expect(app.getByRole('textbox', { name: 'Weight' })).toBeVisible();
});

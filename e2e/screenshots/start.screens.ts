import { captureScreen } from '../support/captureScreen.ts';
import { answerOnboarding, getLatestCode } from '../support/onboarding.ts';
import {
  createAccount,
  createEmptyAccount,
  expect,
  fillField,
  pressControl,
  setOnline,
  test,
} from '../support/test.ts';

test('sign-in', async ({ page }) => {
  const email = `alex.${Date.now()}@example.test`;
  await page.goto('/');
  await expect(page.getByText('Continue with e-mail')).toBeVisible();
  await captureScreen(page, 'start-welcome');

  await pressControl(page, /privacy notice/, 'link');
  await captureScreen(page, 'start-privacy-notice');

  await pressControl(page, 'Back');
  await pressControl(page, 'Continue with e-mail');
  await fillField(page, 'E-mail address', 'alex@');
  await pressControl(page, 'Send code');
  await captureScreen(page, 'start-email-invalid');

  await fillField(page, 'E-mail address', email);
  await pressControl(page, 'Send code');
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await fillField(
    page,
    '6-digit code',
    (await getLatestCode(email)) === '123456' ? '654321' : '123456',
  );
  await expect(page.getByText(/code isn’t right/)).toBeVisible();
  await captureScreen(page, 'start-code-wrong');
});

test('first sync', async ({ page }) => {
  // The request stays pending.
  await page.route('**/sync', () => {});
  await page.goto(`/?account=${(await createAccount()).name}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'start-first-sync');

  await setOnline(page, false);
  await captureScreen(page, 'start-first-sync-offline');
});

test('consent renewal', async ({ page }) => {
  const account = await createAccount({ profile: { consent: null } });
  await page.goto(`/?account=${account.name}`);
  await expect(page.getByText('Our privacy notice has changed')).toBeVisible();
  await captureScreen(page, 'start-consent-renewal');
});

test('onboarding', async ({ page }) => {
  await page.goto(`/?account=${(await createEmptyAccount()).name}`);
  await answerOnboarding(page, {
    goal: /Lose weight/,
    onAnswered: stepName => captureScreen(page, `onboarding-${stepName}`),
  });
  await captureScreen(page, 'onboarding-rate');

  await pressControl(page, 'Continue');
  await captureScreen(page, 'onboarding-targets');

  await pressControl(page, 'Adjust targets');
  await captureScreen(page, 'onboarding-targets-adjust');

  await pressControl(page, 'Save');
  await pressControl(page, 'Start tracking');
  await captureScreen(page, 'home-first-day');

  await pressControl(page, /^Water/);
  await pressControl(page, 'Add 330 ml');
  await captureScreen(page, 'home-water');
});

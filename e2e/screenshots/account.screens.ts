import { captureScreen } from '../support/captureScreen.ts';
import { SERVER_URL } from '../support/environment.ts';
import { getLatestCode, signInByEmail } from '../support/onboarding.ts';
import { addVirtualAuthenticator, openSettings } from '../support/settings.ts';
import {
  createAccount,
  expect,
  fillField,
  pressControl,
  setOnline,
  test,
} from '../support/test.ts';

test('passkeys', async ({ page }) => {
  const account = await createAccount();
  await addVirtualAuthenticator(page);
  await page.goto('/');
  await pressControl(page, 'Sign in with a passkey');
  await expect(page.getByText(/No passkey was used/)).toBeVisible();
  await captureScreen(page, 'account-passkey-cancelled');

  await expect(page.getByText(/No passkey was used/)).toBeHidden();
  await pressControl(page, 'Back');
  await signInByEmail(page, account.email);
  await expect(page.getByText('Sign in faster next time')).toBeVisible();
  await captureScreen(page, 'account-passkey-offer');

  await pressControl(page, 'Not now');
  await pressControl(page, 'Settings');
  await pressControl(page, 'Passkeys and devices');
  await captureScreen(page, 'account-passkeys-empty');

  await pressControl(page, 'Create a passkey');
  await expect(page.getByText('Add another passkey')).toBeVisible();
  await captureScreen(page, 'account-passkeys');

  await pressControl(page, 'Back');
  await setOnline(page, false);
  await pressControl(page, 'Passkeys and devices');
  await captureScreen(page, 'account-passkeys-offline');
});

test('export and deletion', async ({ page }) => {
  await openSettings(page, await createAccount());
  await pressControl(page, 'Export your data');
  await captureScreen(page, 'account-export');

  // The request stays pending.
  await page.route('**/diary.csv', () => {});
  await pressControl(page, /^Diary CSV/);
  await captureScreen(page, 'account-export-preparing');

  await pressControl(page, 'Back');
  await pressControl(page, 'Delete account');
  await captureScreen(page, 'account-delete');

  await setOnline(page, false);
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await pressControl(page, 'Delete my account');
  await captureScreen(page, 'account-delete-offline');
});

test('public pages', async ({ page }) => {
  const { email } = await createAccount();
  await page.goto(`${SERVER_URL}/privacy`);
  await captureScreen(page, 'web-privacy');

  await pressControl(page, 'Delete your account', 'link');
  await fillField(page, 'E-mail address', email);
  await captureScreen(page, 'web-delete');

  await pressControl(page, 'Send code');
  await fillField(page, '6-digit code', '12345');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await pressControl(page, 'Delete my account');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'web-delete-code-wrong');

  await fillField(page, '6-digit code', await getLatestCode(email));
  await pressControl(page, 'Delete my account');
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await captureScreen(page, 'web-deleted');
});

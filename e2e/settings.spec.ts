import { readFile } from 'node:fs/promises';
import { buildDiaryEntry } from '@sorrel/domain/test';
import { signInByEmail } from './support/onboarding.ts';
import { addVirtualAuthenticator, openSettings } from './support/settings.ts';
import {
  callServer,
  createAccount,
  expect,
  fillField,
  pressControl,
  test,
} from './support/test.ts';

async function registerOfferedPasskey(page, account) {
  await addVirtualAuthenticator(page);
  await page.goto('/');
  await signInByEmail(page, account.email);
  await pressControl(page, 'Create a passkey');
  await expect(page.getByText('Passkey created')).toBeVisible();
}

async function signOut(page) {
  await pressControl(page, 'Sign out');
  await pressControl(page, 'Yes, sign out');
}

async function downloadExport(page, rowName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(page, rowName),
  ]);
  return readFile(await download.path(), 'utf8');
}

test('registers a passkey and signs in with it', async ({ page }) => {
  const account = await createAccount();
  await registerOfferedPasskey(page, account);
  await pressControl(page, 'Settings');
  await signOut(page);

  await pressControl(page, 'Sign in with a passkey');

  await pressControl(page, 'Settings');
  await expect(page.getByText(account.email)).toBeVisible();
});

test('leads back to e-mail when the passkey was removed', async ({ page }) => {
  await registerOfferedPasskey(page, await createAccount());
  await pressControl(page, 'Settings');
  await pressControl(page, 'Passkeys and devices');
  await pressControl(page, /^Remove Passkey/);
  await pressControl(page, 'Remove');
  await expect(page.getByText('No passkey yet')).toBeVisible();
  await pressControl(page, 'Back');
  await signOut(page);

  await pressControl(page, 'Sign in with a passkey');

  await expect(page.getByText(/That passkey was removed/)).toBeVisible();
});

test('signs out other devices', async ({ page }) => {
  const account = await createAccount();
  await openSettings(page, account);
  await pressControl(page, 'Passkeys and devices');

  await pressControl(page, 'Sign out other devices');
  await pressControl(page, 'Sign them out');

  await expect(
    page.getByText('Your other devices are signed out'),
  ).toBeVisible();
  await expect(
    callServer('GET', '/me', { token: account.token }),
  ).rejects.toThrow('401');
});

test('shows Home in the chosen unit', async ({ page }) => {
  await openSettings(page, await createAccount());
  await pressControl(page, /^Units/);

  await pressControl(page, 'kJ', 'tab');
  await pressControl(page, 'Back');
  await pressControl(page, 'Back');

  await expect(page.getByLabel(/8,937\skJ left/)).toBeVisible();
});

test.describe('export', () => {
  test.beforeEach(async ({ page }) => {
    const records = [
      { type: 'diary_entry', data: buildDiaryEntry({ name: '=1+1' }) },
    ];
    await openSettings(page, await createAccount({ records }));
    await pressControl(page, 'Export your data');
  });

  test('keeps a food named =1+1 as text in the CSV file', async ({ page }) => {
    expect(await downloadExport(page, /^Diary CSV/)).toContain(
      ",breakfast,'=1+1,",
    );
  });

  test('keeps the name unchanged in the JSON file', async ({ page }) => {
    const { diaryEntries } = JSON.parse(
      await downloadExport(page, /^All your data/),
    );

    expect(diaryEntries).toMatchObject([{ name: '=1+1' }]);
  });
});

test('starts onboarding again after the account is deleted', async ({
  page,
}) => {
  const account = await createAccount();
  await openSettings(page, account);
  await pressControl(page, 'Delete account');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await pressControl(page, 'Delete my account');
  await expect(page.getByText(/Your account is deleted/)).toBeVisible();

  await signInByEmail(page, account.email);

  await expect(page.getByRole('checkbox', { name: /I agree/ })).toBeVisible();
});

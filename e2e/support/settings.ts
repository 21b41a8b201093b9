import { openHome, pressControl } from './test.ts';

export async function openSettings(page, account) {
  await openHome(page, account);
  await pressControl(page, 'Settings');
}

/** Gives the page a platform authenticator that verifies the user without a prompt. */
export async function addVirtualAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

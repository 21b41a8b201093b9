import { buildProfile, buildTargets } from '@sorrel/domain/test';
import { act, screen } from '@testing-library/react-native';
import {
  acknowledgeChanges,
  buildErrorResponse,
  FakeResponse,
  TEST_SESSION,
} from '../../../test/FakeServer';
import {
  advanceClock,
  fillField,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

async function openSettings(rowName, handlers) {
  const app = await renderApp({ handlers });
  await pressControl('Settings');
  await pressControl(rowName);
  return app;
}

function countStoredRecords(app) {
  return app.storage.database.execute('SELECT id FROM records').length;
}

describe('export', () => {
  it('shares a CSV file that starts with a byte order mark', async () => {
    const app = await openSettings('Export your data', {
      'GET /me/export/weight.csv': () =>
        new FakeResponse(200, 'date,kg\r\n', 'text/csv'),
    });

    await pressControl(/^Weight/);

    expect(app.sharing.sharedFiles).toEqual([
      {
        name: 'sorrel-weight-2027-01-08.csv',
        mimeType: 'text/csv',
        text: '\uFEFFdate,kg\r\n',
      },
    ]);
  });

  it("shows the server's refusal", async () => {
    const { data } = buildErrorResponse(429, 'too_many_requests');
    await openSettings('Export your data', {
      'GET /me/export': () => new FakeResponse(429, JSON.stringify(data)),
    });

    await pressControl(/^All your data/);

    expect(screen.getByText(/too many tries/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  async function confirmDeletion() {
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressControl('Delete my account');
  }

  it('is disabled until the keyword is typed', async () => {
    await openSettings('Delete account');

    await fillField('Type DELETE to confirm', 'DELET');

    expect(
      screen.getByRole('button', { name: 'Delete my account' }),
    ).toBeDisabled();
  });

  it("deletes the phone's meal photos", async () => {
    const app = await openSettings('Delete account', {
      'DELETE /me': () => null,
    });
    await app.photoPicker.pickPhoto('camera');

    await confirmDeletion();

    expect(app.photoPicker.photoUris).toEqual([]);
  });

  it("erases the phone's records", async () => {
    const app = await openSettings('Delete account', {
      'DELETE /me': () => null,
    });

    await confirmDeletion();

    expect(countStoredRecords(app)).toBe(0);
  });

  it('erases unsynced records when a concurrent sync receives its 401 first', async () => {
    const app = await openSettings('Delete account', {
      'POST /sync': () => buildErrorResponse(503, 'unavailable'),
    });
    app.server.handlers['POST /sync'] = () =>
      buildErrorResponse(401, 'unauthorized');
    app.server.handlers['DELETE /me'] = () =>
      new Promise(resolve => setTimeout(resolve, 5000));

    await confirmDeletion();
    await advanceClock({ seconds: 5 });

    expect(countStoredRecords(app)).toBe(0);
  });

  it("keeps the phone's records when the server cannot be reached", async () => {
    const app = await openSettings('Delete account');
    act(() => app.connectivity.setOnline(false));

    await confirmDeletion();

    expect(screen.getByRole('alert')).toHaveTextContent(/Needs a connection/);
    expect(countStoredRecords(app)).toBe(2);
  });
});

describe('passkeys', () => {
  const handlers = {
    'POST /auth/email-codes': () => null,
    'POST /auth/sessions': () => TEST_SESSION,
    'POST /sync': () =>
      acknowledgeChanges({
        cursor: 0,
        changes: [
          {
            type: 'profile',
            id: 'profile',
            updatedAt: 1,
            data: buildProfile(),
          },
          {
            type: 'targets',
            id: '2026-01-01',
            updatedAt: 1,
            data: buildTargets(),
          },
        ],
      }),
    'GET /passkeys': () => [],
    'POST /passkeys/authentication-options': () => ({
      challenge: 'AA',
      rpId: 'localhost',
      userVerification: 'required',
      timeout: 1000,
    }),
  };

  async function signInByEmail() {
    const app = await renderApp({ isSignedIn: false, handlers });
    await pressControl('Continue with e-mail');
    await fillField('E-mail address', TEST_SESSION.email);
    await pressControl('Send code');
    await fillField('6-digit code', '123456');
    return app;
  }

  it.each(['canceled', 'unsupported', 'no_passkey'])(
    'opens e-mail sign-in after the error %s',
    async errorCode => {
      const app = await renderApp({ isSignedIn: false, handlers });
      app.passkeys.errorCode = errorCode;

      await pressControl('Sign in with a passkey');

      expect(screen.getByText('What’s your e-mail?')).toBeOnTheScreen();
    },
  );

  it('does not repeat a declined offer after a restart', async () => {
    const app = await signInByEmail();
    await pressControl('Not now');

    await app.restartApp();

    expect(screen.queryByText('Sign in faster next time')).toBeNull();
  });
});

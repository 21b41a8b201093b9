import { screen } from '@testing-library/react-native';
import {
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

const VALID_CODE = '482913';

async function submitEmail({
  email = TEST_SESSION.email,
  errorCode = 'invalid_code',
} = {}) {
  const app = await renderApp({
    isSignedIn: false,
    handlers: {
      'POST /auth/email-codes': () => new FakeResponse(204),
      'POST /auth/sessions': ({ body }) =>
        body.code === VALID_CODE
          ? TEST_SESSION
          : buildErrorResponse(401, errorCode),
    },
  });
  await pressControl('Continue with e-mail');
  await fillField('E-mail address', email);
  await pressControl('Send code');
  return app;
}

it('explains an incomplete address', async () => {
  await submitEmail({ email: 'alex@' });

  expect(screen.getByText(/Enter an address like/)).toBeOnTheScreen();
});

it('signs in with a pasted code', async () => {
  await submitEmail();

  await fillField('6-digit code', ' 482 913 ');

  expect(await screen.findByText('I agree')).toBeOnTheScreen();
});

it('signs in with a code pasted after a wrong one', async () => {
  await submitEmail();
  await fillField('6-digit code', '111111');

  await fillField('6-digit code', `111111${VALID_CODE}`);

  expect(await screen.findByText('I agree')).toBeOnTheScreen();
});

it.each([
  ['invalid_code', /That code isn’t right/],
  ['expired_code', /That code has expired/],
])('explains the error %s', async (errorCode, expectedText) => {
  await submitEmail({ errorCode });

  await fillField('6-digit code', '111111');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('delays resending for 30 seconds', async () => {
  await submitEmail();

  await advanceClock({ seconds: 29.5 });

  expect(screen.getByText(/new code in 1\ss/)).toBeOnTheScreen();
});

it('resends after 30 seconds in which timers were suspended', async () => {
  const app = await submitEmail();
  jest.setSystemTime(Date.now() + 30_000);
  await advanceClock({ seconds: 1 });

  await pressControl('Send a new code');

  expect(app.server.listRequests('POST /auth/email-codes')).toHaveLength(2);
});

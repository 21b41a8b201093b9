import { randomUUID } from 'node:crypto';
import {
  callServer,
  expect,
  fillField,
  getToday,
  pressControl,
} from './test.ts';

export async function getLatestCode(email) {
  const { code } = await callServer(
    'GET',
    `/dev/email-codes/latest?email=${email}`,
  );
  return code;
}

/** Signs in from Welcome with the code that arrives over SMTP. */
export async function signInByEmail(
  page,
  email = `${randomUUID()}@example.test`,
) {
  await pressControl(page, 'Continue with e-mail');
  await fillField(page, 'E-mail address', email);
  await pressControl(page, 'Send code');
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await fillField(page, '6-digit code', await getLatestCode(email));
}

/** Answers as a sedentary 30-year-old man of 180 cm and 80 kg, up to the proposed targets. */
export async function answerOnboarding(
  page,
  { goal = /Keep weight/, onAnswered } = {},
) {
  const steps = {
    consent: () => pressControl(page, /I agree/, 'checkbox'),
    name: () => fillField(page, 'Your name', 'Alex'),
    sex: () => pressControl(page, 'Male', 'radio'),
    'birth-date': async () => {
      await fillField(page, 'Day', '1');
      await fillField(page, 'Month', '1');
      await fillField(
        page,
        'Year',
        String(Number(getToday().slice(0, 4)) - 30),
      );
    },
    height: () => fillField(page, 'Height', '180'),
    weight: () => fillField(page, 'Weight', '80'),
    activity: () => pressControl(page, /Sedentary/, 'radio'),
    goal: () => pressControl(page, goal, 'radio'),
  };
  for (const [stepName, answerStep] of Object.entries(steps)) {
    await answerStep();
    await onAnswered?.(stepName);
    await pressControl(page, 'Continue');
  }
}

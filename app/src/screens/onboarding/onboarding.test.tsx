import { CONSENT_VERSION } from '@sorrel/domain';
import { TEST_DATE } from '@sorrel/domain/test';
import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

async function fillBirthDate(day, month, year) {
  await fillField('Day', day);
  await fillField('Month', month);
  await fillField('Year', year);
}

const DEFAULT_ANSWERS = {
  consent: () => pressControl(/I agree/, 'checkbox'),
  name: () => fillField('Your name', 'Alex'),
  sex: () => pressControl('Male', 'radio'),
  birthDate: () => fillBirthDate('15', '6', '1996'),
  height: () => fillField('Height', '180'),
  weight: () => fillField('Weight', '80'),
  activityLevel: () => pressControl(/Sedentary/, 'radio'),
  goal: () => pressControl(/Keep weight/, 'radio'),
};
const selectWeightLoss = () => pressControl(/Lose weight/, 'radio');

/** Answers the steps before `stopStep`, or all up to and including the goal. */
async function answerOnboarding({ stopStep, answers, locale } = {}) {
  const app = await renderApp({ profile: null, locale });
  for (const [step, answerStep] of Object.entries({
    ...DEFAULT_ANSWERS,
    ...answers,
  })) {
    if (step === stopStep) {
      break;
    }
    await answerStep();
    await pressControl('Continue');
  }
  return app;
}

describe('birth date', () => {
  it.each([
    ['a day before the 18th birthday', ['9', '1', '2009'], /aged 18–100/],
    ['an age of 101', ['8', '1', '1926'], /aged 18–100/],
    ['a two-digit year', ['9', '1', '85'], /all four digits/],
  ])('rejects %s', async (_title, dateParts, expectedText) => {
    await answerOnboarding({ stopStep: 'birthDate' });

    await fillBirthDate(...dateParts);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('starts with the month in a US locale', async () => {
    await answerOnboarding({ stopStep: 'birthDate', locale: 'en-US' });

    expect(screen.getAllByLabelText(/^(Day|Month)$/)[0]).toHaveAccessibleName(
      'Month',
    );
  });
});

describe('goal', () => {
  it('offers no weight loss below BMI 18.5', async () => {
    await answerOnboarding({
      stopStep: 'goal',
      answers: { weight: () => fillField('Weight', '59.9') },
    });

    expect(screen.queryByText('Lose weight')).toBeNull();
    expect(screen.getByText(/already light for your height/)).toBeOnTheScreen();
  });

  it('shows the rate that the 1200 kcal floor gives', async () => {
    await answerOnboarding({ answers: { goal: selectWeightLoss } });

    await pressControl(/^1\skg a week/, 'radio');

    expect(
      screen.getByText(/you’d lose about 0.85\skg a week/),
    ).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('stores the consent, the targets and the first weight entry', async () => {
    const {
      storage: { records },
    } = await answerOnboarding();

    await pressControl('Start tracking');

    expect(records.getRecord('profile', 'profile').consent).toEqual({
      version: CONSENT_VERSION,
      at: expect.stringContaining(TEST_DATE),
    });
    expect(records.getRecord('targets', TEST_DATE).kcal).toBe(2136);
    expect(records.getRecord('weight_entry', TEST_DATE).kg).toBe(80);
  });

  it('stores imperial answers as unrounded metric values', async () => {
    const {
      storage: { records },
    } = await answerOnboarding({
      answers: {
        async height() {
          await pressControl('ft/in', 'tab');
          await fillField('Inches', '11');
        },
        async weight() {
          await pressControl('lb', 'tab');
          await fillField('Weight', '187');
        },
        goal: selectWeightLoss,
      },
    });
    await pressControl('Continue');

    await pressControl('Start tracking');

    expect(records.getRecord('profile', 'profile')).toMatchObject({
      heightCm: expect.closeTo(180.34),
      weeklyRateKg: expect.closeTo(0.4536, 4),
    });
    expect(records.getRecord('weight_entry', TEST_DATE).kg).toBeCloseTo(
      84.8218,
      4,
    );
  });
});

describe('consent renewal', () => {
  it('opens Home once the user agrees', async () => {
    await renderApp({ profile: { consent: null } });

    await pressControl(/I agree/, 'checkbox');
    await pressControl('Continue');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('exports the data of a user who has not agreed', async () => {
    const app = await renderApp({
      profile: { consent: null },
      handlers: { 'GET /me/export': () => '{}' },
    });
    await pressControl('Export your data');

    await pressControl(/^All your data/);

    expect(app.sharing.sharedFiles).toHaveLength(1);
  });
});

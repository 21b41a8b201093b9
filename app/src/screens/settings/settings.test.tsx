import { buildTargets, buildWeightEntry, TEST_DATE } from '@sorrel/domain/test';
import { act, screen } from '@testing-library/react-native';
import {
  advanceClock,
  fillField,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

const weightRecord = {
  type: 'weight_entry',
  id: TEST_DATE,
  data: buildWeightEntry(),
};

async function openSettings(rowName, options) {
  const app = await renderApp({ records: [weightRecord], ...options });
  await pressControl('Settings');
  await pressControl(rowName);
  return app;
}

function getProfile(app) {
  return app.storage.records.getRecord('profile', 'profile');
}

function listTargets(app) {
  return app.storage.records.listRecords('targets');
}

describe('profile and goal', () => {
  async function saveWeightLossGoal() {
    const app = await openSettings(/^Profile and goal/);
    await pressControl('Goal');
    await pressControl(/Lose weight/, 'radio');
    await pressControl('Save');
    return app;
  }

  it('applies accepted targets from today and keeps the earlier ones', async () => {
    const app = await saveWeightLossGoal();

    await pressControl('Use new targets');

    expect(listTargets(app)).toMatchObject([
      { kcal: 2136 },
      { id: TEST_DATE, kcal: 1586 },
    ]);
  });

  it('saves only the goal when the new targets are declined', async () => {
    const app = await saveWeightLossGoal();

    await pressControl('Keep my current targets');

    expect(getProfile(app).goal).toBe('lose');
    expect(listTargets(app)).toMatchObject([{ kcal: 2136 }]);
  });

  it('saves a new name without proposing targets', async () => {
    const app = await openSettings(/^Profile and goal/, {
      profile: { activityLevel: 'active' },
    });

    await fillField('Your name', 'Robin ');
    await pressControl('Save');

    expect(getProfile(app).displayName).toBe('Robin');
  });

  it('closes untouched without asking when the BMI rules out the goal', async () => {
    await openSettings(/^Profile and goal/, {
      profile: { goal: 'lose', weeklyRateKg: 0.5, heightCm: 210 },
    });

    await pressControl('Back');

    expect(screen.queryByText('Discard changes?')).toBeNull();
  });

  it('asks before discarding an edit', async () => {
    await openSettings(/^Profile and goal/);
    await fillField('Your name', 'Robin');

    await pressControl('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('targets', () => {
  it('replaces targets that are dated after today', async () => {
    const app = await openSettings(/^Daily targets/, {
      records: [
        {
          type: 'targets',
          id: '2027-01-09',
          data: buildTargets({ kcal: 2500 }),
        },
      ],
    });
    await pressControl('Adjust targets');

    await fillField('Energy', '1800');
    await pressControl('Save');

    expect(listTargets(app).at(-1)).toMatchObject({
      id: TEST_DATE,
      kcal: 1800,
    });
  });

  it('fits the macros to a new energy target', async () => {
    const app = await openSettings(/^Daily targets/);
    await pressControl('Adjust targets');

    await fillField('Energy', '1800');
    await pressControl('Save');

    expect(listTargets(app).at(-1)).toMatchObject({
      proteinG: 144,
      carbsG: 194,
      fatG: 50,
    });
  });

  it('keeps a typed macro when the energy changes', async () => {
    const app = await openSettings(/^Daily targets/);
    await pressControl('Adjust targets');
    await fillField('Fat', '70');

    await fillField('Energy', '1800');
    await pressControl('Save');

    expect(listTargets(app).at(-1).fatG).toBe(70);
  });

  it('takes added protein from the carbs', async () => {
    const app = await openSettings(/^Daily targets/);
    await pressControl('Adjust targets');

    await fillField('Protein', '164');
    await pressControl('Save');

    expect(listTargets(app).at(-1).carbsG).toBe(237);
  });

  it('rejects an energy target below 1200 kcal', async () => {
    await openSettings(/^Daily targets/);
    await pressControl('Adjust targets');

    await fillField('Energy', '900');
    await pressControl('Save');

    expect(screen.getByText('Enter 1,200–10,000 kcal')).toBeOnTheScreen();
  });

  it('writes nothing for an untouched form', async () => {
    const app = await openSettings(/^Daily targets/);
    await pressControl('Adjust targets');

    await pressControl('Save');

    expect(listTargets(app)).toHaveLength(1);
  });

  it('switches adjustForActivity off from today', async () => {
    const app = await openSettings(/^Daily targets/);

    await pressControl('Add workouts', 'switch');

    expect(listTargets(app)).toMatchObject([
      { adjustForActivity: true },
      { id: TEST_DATE, adjustForActivity: false },
    ]);
  });
});

describe('time zone', () => {
  async function renderInTokyo() {
    return renderApp({
      beforeRender: app => app.clock.setTimeZone('Asia/Tokyo'),
    });
  }

  it("switches to the device's zone from Home", async () => {
    const app = await renderInTokyo();

    await pressControl('Switch to Tokyo');

    expect(getProfile(app).timeZone).toBe('Asia/Tokyo');
  });

  it('does not repeat a declined offer after a restart', async () => {
    const app = await renderInTokyo();
    await pressControl('Keep Berlin');

    await app.restartApp();

    expect(screen.queryByText('Switch to Tokyo')).toBeNull();
  });

  it('offers again in a third zone', async () => {
    const app = await renderInTokyo();
    await pressControl('Keep Berlin');

    act(() => app.clock.setTimeZone('Europe/Lisbon'));

    expect(screen.getByText('Switch to Lisbon')).toBeOnTheScreen();
  });

  it('selects a zone found by its country', async () => {
    const app = await openSettings(/^Time zone/);

    await fillField('Search a city or country', 'iceland');
    await pressControl(/^Reykjavik/);

    expect(getProfile(app).timeZone).toBe('Atlantic/Reykjavik');
  });
});

describe('sources and licences', () => {
  it('links Open Food Facts to its license', async () => {
    const app = await openSettings('Sources and licences');
    await pressControl(/^Open Food Facts/);

    await pressControl('Open Database License');

    expect(app.links.openedUrls).toEqual([expect.stringContaining('/odbl/')]);
  });
});

describe('sign-out', () => {
  it('returns to Welcome', async () => {
    await openSettings('Sign out');

    await pressControl('Yes, sign out');

    expect(screen.getByText('Continue with e-mail')).toBeOnTheScreen();
  });

  it('warns about an unsynced change', async () => {
    const app = await renderApp();
    act(() => app.connectivity.setOnline(false));
    await pressControl('Add 250 ml');
    await advanceClock({ seconds: 1 });
    await pressControl('Settings');

    await pressControl('Sign out');

    expect(screen.getByText('1 change hasn’t synced')).toBeOnTheScreen();
  });
});

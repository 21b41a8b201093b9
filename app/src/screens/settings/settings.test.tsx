import { buildWeightEntry, TEST_DATE } from '@sorrel/domain/test';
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

describe('links', () => {
  it("links the privacy notice to the server's page", async () => {
    const app = await openSettings('Privacy notice');

    await pressControl(/^Who runs Sorrel/);

    expect(app.links.openedUrls).toEqual(['http://localhost/privacy']);
  });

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

import { screen } from '@testing-library/react-native';
import { buildScaleWeight } from '../../../dev/standIns/healthConnect/sampleRecords';
import { advanceClock, pressControl, renderApp } from '../../../test/renderApp';

const READ_WEIGHT_PERMISSION = 'android.permission.health.READ_WEIGHT';
const DENIED_TEXT =
  'Health Connect didn’t allow reading weight, so we switched it off.';

async function openHealthConnect(fakeSettings = {}) {
  const app = await renderApp();
  Object.assign(app.healthConnect, fakeSettings);
  await pressControl('Settings');
  await pressControl(/Health Connect/);
  return app;
}

async function enableWeightReading() {
  await pressControl('Sync with Health Connect', 'switch');
  await pressControl('Read weight', 'switch');
}

it('starts with every switch off', async () => {
  await openHealthConnect();

  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(7);
});

it('imports on Sync now and shows the count and the time', async () => {
  const { healthConnect } = await openHealthConnect();
  await enableWeightReading();
  healthConnect.datastore.upsertRecord(buildScaleWeight(Date.now()));
  await advanceClock({ minutes: 1 });
  await pressControl('Sync now');

  expect(screen.getByText('1 imported')).toBeOnTheScreen();
  expect(screen.getByText('Last sync today at 16:21')).toBeOnTheScreen();
});

it('shows that a sync is running', async () => {
  await openHealthConnect({ latencyMs: 5000 });
  await enableWeightReading();

  expect(screen.getByRole('button', { name: 'Syncing…' })).toBeBusy();
});

it('leaves a denied toggle off and says so', async () => {
  await openHealthConnect({ deniedPermissions: [READ_WEIGHT_PERMISSION] });
  await enableWeightReading();

  expect(screen.getByRole('switch', { name: 'Read weight' })).not.toBeChecked();
  expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
});

it('links a denial to Health Connect’s settings', async () => {
  const { healthConnect } = await openHealthConnect({
    deniedPermissions: [READ_WEIGHT_PERMISSION],
  });
  await enableWeightReading();
  await pressControl('Review permissions');

  expect(healthConnect.settingsOpenCount).toBe(1);
});

it('switches a revoked toggle off on resume and says so', async () => {
  const app = await openHealthConnect();
  await enableWeightReading();
  app.healthConnect.denyPermissions([READ_WEIGHT_PERMISSION]);
  await app.resumeApp();

  expect(screen.getByRole('switch', { name: 'Read weight' })).not.toBeChecked();
  expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
});

it('shows a failed sync until a retry succeeds', async () => {
  const { healthConnect } = await openHealthConnect({
    failingTypes: ['weight'],
  });
  await enableWeightReading();
  expect(screen.getByText(/problem reading weight/)).toBeOnTheScreen();

  healthConnect.failingTypes = [];
  await pressControl('Try again');

  expect(screen.queryByText(/problem reading weight/)).toBeNull();
});

it('says when Health Connect is not available', async () => {
  await openHealthConnect({ availability: 'unavailable' });

  expect(screen.getByText('Not available on this phone')).toBeOnTheScreen();
});

it('shows the switches after the user returns from a required update', async () => {
  const app = await openHealthConnect({ availability: 'updateRequired' });
  await pressControl('Open Google Play');
  app.healthConnect.availability = 'available';
  await app.resumeApp();

  expect(app.links.openedUrls).toEqual([
    expect.stringContaining('com.google.android.apps.healthdata'),
  ]);
  expect(
    screen.getByRole('switch', { name: 'Sync with Health Connect' }),
  ).toBeOnTheScreen();
});

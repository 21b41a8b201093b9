import { buildWorkout } from '@sorrel/domain/test';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../test/FakeServer';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

const draft = {
  ...buildWorkout({ title: 'Strength session', origin: 'coach' }),
  reason: 'Legs rest today.',
  isStandard: false,
};

async function navigateToCoach() {
  await pressControl('Workouts', 'tab');
  await pressControl(/Ask the coach/);
}

async function openCoach(response = draft) {
  const app = await renderApp({ handlers: { 'POST /coach': () => response } });
  await navigateToCoach();
  return app;
}

it('sends the chosen goal, equipment, minutes and level', async () => {
  const { server } = await openCoach();
  await pressControl('Muscle', 'radio');
  await pressControl('Bands', 'checkbox');
  await fillField('Time', '25');
  await pressControl('Advanced', 'tab');

  await pressControl('Build my session');

  expect(server.listRequests('POST /coach')).toMatchObject([
    {
      body: {
        goal: 'muscle',
        equipment: ['band'],
        minutes: 25,
        level: 'advanced',
      },
    },
  ]);
});

it('sends one request for a double tap', async () => {
  const { server } = await openCoach();
  const button = screen.getByRole('button', { name: 'Build my session' });

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Legs rest today.');

  expect(server.listRequests('POST /coach')).toHaveLength(1);
});

it('shows the reason with the disclaimer', async () => {
  await openCoach();

  await pressControl('Build my session');

  expect(await screen.findByText('Legs rest today.')).toBeOnTheScreen();
  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
});

it('labels a standard session', async () => {
  await openCoach({ ...draft, isStandard: true });

  await pressControl('Build my session');

  expect(await screen.findByText('Standard session')).toBeOnTheScreen();
});

it('saves a session that was built before process death', async () => {
  const app = await openCoach();
  await pressControl('Build my session');
  await app.restartApp();
  await navigateToCoach();

  await pressControl(/Strength session/);
  await pressControl('Save to plan');

  expect(app.storage.records.listRecords('workout')).toMatchObject([
    { state: 'planned', origin: 'coach' },
  ]);
});

it('opens the paywall when the quota is used', async () => {
  await openCoach(buildErrorResponse(402, 'quota_exceeded'));

  await pressControl('Build my session');

  expect(
    await screen.findByText(/used this week’s free coach session/),
  ).toBeOnTheScreen();
});

it('needs a connection while offline', async () => {
  const { connectivity } = await openCoach();

  act(() => connectivity.setOnline(false));

  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
});

it('reports a server error', async () => {
  await openCoach(buildErrorResponse(500, 'internal_error'));

  await pressControl('Build my session');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});

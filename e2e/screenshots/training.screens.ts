import { buildWorkout } from '@sorrel/domain/test';
import { captureScreen } from '../support/captureScreen.ts';
import {
  callServer,
  createAccount,
  createDemoAccount,
  expect,
  fillField,
  getToday,
  openHome,
  pressControl,
  pushRecords,
  setOnline,
  test,
} from '../support/test.ts';
import {
  addExercise,
  completeSet,
  openCoach,
  openWorkoutsSection,
} from '../support/training.ts';

test('workout log', async ({ page }) => {
  await openHome(page, await createDemoAccount());
  await openWorkoutsSection(page, 'Planned');
  await captureScreen(page, 'workouts-planned');

  await pressControl(page, 'Start workout');
  await fillField(page, 'Bench press, set 1, load', '62.5');
  await completeSet(page, 'Bench press', 1);
  await completeSet(page, 'Bench press', 2);
  await captureScreen(page, 'workout-log');

  await fillField(page, 'Bench press, set 3, reps', '8000');
  await captureScreen(page, 'workout-log-invalid');

  await fillField(page, 'Bench press, set 3, reps', '8');
  await pressControl(page, 'Options for One-arm row');
  await captureScreen(page, 'workout-log-menu');

  await pressControl(page, 'Close');
  await pressControl(page, /^Bench press Barbell/);
  await captureScreen(page, 'workout-log-exercise');

  await pressControl(page, 'Close');
  await pressControl(page, 'Minimise');
  await pressControl(page, 'Home', 'tab');
  await captureScreen(page, 'workout-running-bar');

  await pressControl(page, 'Return to Upper body');
  await pressControl(page, 'Discard workout');
  await captureScreen(page, 'workout-discard');

  await pressControl(page, 'Keep training');
  await pressControl(page, 'Finish');
  await fillField(page, 'Duration', '48');
  await captureScreen(page, 'workout-summary');

  await pressControl(page, 'Save workout');
  await captureScreen(page, 'workout-done-on-home');
});

test('history and exercises', async ({ page }) => {
  const account = await createDemoAccount();
  const importedWorkout = buildWorkout({
    state: 'done',
    date: getToday(),
    title: 'Cycling',
    kcalBurned: 380,
    origin: 'health_connect',
    sourceApp: 'Watch app',
  });
  await pushRecords(account, [{ type: 'workout', data: importedWorkout }]);
  await openHome(page, account);
  await openWorkoutsSection(page, 'History');
  await captureScreen(page, 'workouts-history');

  await page
    .getByRole('button', { name: /Lower body/ })
    .first()
    .click();
  await captureScreen(page, 'workouts-detail');

  await pressControl(page, 'Edit');
  await captureScreen(page, 'workouts-edit');

  await pressControl(page, 'Close');
  await pressControl(page, 'Back');
  await pressControl(page, 'Exercises');
  await captureScreen(page, 'exercises-list');

  await pressControl(page, /^Back squat/);
  await captureScreen(page, 'exercises-detail');

  await pressControl(page, 'Back');
  await fillField(page, 'Search exercises', 'Sled push');
  await captureScreen(page, 'exercises-none');

  await pressControl(page, 'Create exercise');
  await captureScreen(page, 'exercises-custom');
});

test('first workout', async ({ page }) => {
  await openHome(page, await createAccount());
  await openWorkoutsSection(page, 'History');
  await captureScreen(page, 'workouts-history-empty');

  await pressControl(page, 'Log an activity');
  await captureScreen(page, 'workouts-log-activity');

  await pressControl(page, 'Close');
  await pressControl(page, 'Planned', 'tab');
  await captureScreen(page, 'workouts-planned-empty');

  await pressControl(page, 'New');
  await captureScreen(page, 'workouts-new');

  await pressControl(page, /^Plan a workout For/);
  await fillField(
    page,
    'Name',
    'Heavy lower body with long pauses, tempo work and everything that was left over from Monday',
  );
  await pressControl(page, 'Add exercises');
  await fillField(page, 'Search exercises', 'squat');
  await pressControl(page, /^Back squat/);
  await pressControl(page, /^Goblet squat/);
  await captureScreen(page, 'exercises-picker');

  await pressControl(page, 'Add 2 exercises');
  await captureScreen(page, 'workouts-plan');

  await pressControl(page, 'Save');
  await captureScreen(page, 'workouts-planned-long-name');
});

test('programs', async ({ page }) => {
  await openHome(page, await createDemoAccount());
  await openWorkoutsSection(page, 'Programs');
  await captureScreen(page, 'programs-list');

  await pressControl(page, /Strength base/);
  await captureScreen(page, 'programs-progress');

  await pressControl(page, 'Back');
  await pressControl(page, /^Home foundations/);
  await captureScreen(page, 'programs-starter');

  await pressControl(page, 'Follow this program');
  await captureScreen(page, 'programs-follow');

  await pressControl(page, 'Close');
  await pressControl(page, 'Back');
  await pressControl(page, 'Create a program');
  await pressControl(page, 'Add a session on day 1');
  await fillField(page, 'Session name', 'Push');
  await addExercise(page, 'Bench press');
  await captureScreen(page, 'programs-session-editor');

  await pressControl(page, 'Done');
  await captureScreen(page, 'programs-editor');
});

test('coach', async ({ page }) => {
  await openHome(page, await createDemoAccount());
  await openCoach(page);
  await pressControl(page, 'Muscle', 'radio');
  await pressControl(page, 'Dumbbells', 'checkbox');
  await pressControl(page, 'Bench', 'checkbox');
  await captureScreen(page, 'coach-request');

  await callServer('PUT', '/dev/coach', { body: { behavior: 'slow' } });
  await pressControl(page, 'Build my session');
  await captureScreen(page, 'coach-loading');

  await expect(page.getByText('Standard session')).toBeVisible({
    timeout: 30_000,
  });
  await captureScreen(page, 'coach-standard-session');

  await callServer('PUT', '/dev/coach', { body: { behavior: 'valid' } });
  await pressControl(page, 'Back');
  await pressControl(page, 'Build my session');
  await expect(page.getByText('Picked by the AI coach')).toBeVisible();
  await captureScreen(page, 'coach-session');

  await pressControl(page, 'Back');
  await expect(page.getByText('None left this week')).toBeVisible();
  await captureScreen(page, 'coach-quota-used');

  await setOnline(page, false);
  await captureScreen(page, 'coach-offline');
});
